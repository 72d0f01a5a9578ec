import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import { filledShare } from './filledShare';

interface ScoreRingProps {
  value: number;
  max: number;
  label: string;
  size?: number;
  children?: ReactNode;
}

export function ScoreRing({
  value,
  max,
  label,
  size = 110,
  children,
}: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 11);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arc = filledShare(value, max) * circumference;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.inset} />
          {arc > 0 && (
            <Circle
              {...circle}
              stroke={colors.chart}
              strokeLinecap="round"
              strokeDasharray={`${arc} ${circumference}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
