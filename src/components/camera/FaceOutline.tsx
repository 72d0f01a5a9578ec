import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useTheme } from '../../theme';

const OVAL = { cx: 50, cy: 49, rx: 29, ry: 38, fill: 'none' };

export function FaceOutline(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      {/* Keeps the lime visible against a bright wall. */}
      <Ellipse {...OVAL} stroke={colors.scrim} strokeWidth={2.2} />
      <Ellipse
        {...OVAL}
        stroke={colors.seal}
        strokeWidth={1}
        strokeDasharray="3.2 2.67"
        strokeLinecap="round"
      />
    </Svg>
  );
}
