import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { filledShare } from './filledShare';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  max,
  label,
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(filledShare(value, max) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.inset, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.chart },
}));
