import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing, themedStyles } from '../../theme';
import { Text } from './Text';

export function DateTile({ instant }: { instant: number }): ReactElement {
  const styles = useStyles();
  const day = dayjs(instant);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="chip" color="muted">
        {day.format('MMM').toUpperCase()}
      </Text>
      <Text variant="bar">{day.date()}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
}));
