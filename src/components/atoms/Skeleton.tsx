import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height = 16,
  radius = radii.chip,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.hairline }, style]}
    />
  );
}
