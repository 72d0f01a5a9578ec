import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, style }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} size={13} color={text} />}
        <Text variant="chip" color={text} tabular style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the fill as wide as its text, in a row and in a column alike.
  hug: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
