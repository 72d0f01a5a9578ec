import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  tone: Tone;
}

/** Tiles side by side, wrapping before any word has to break. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

export function StatTile({ value, label, tone }: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: colors[fill] }]}
    >
      <Text variant="bar" color={text} centered>
        {value}
      </Text>
      <Text variant="captionStrong" color={text} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
});
