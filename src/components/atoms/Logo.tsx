import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const SCALLOPS = 14;
const SEAL_RADIUS = 44;

const sealOutline = Array.from({ length: SCALLOPS + 1 }, (_, index) => {
  const angle = (index / SCALLOPS) * 2 * Math.PI;
  const point = [Math.cos(angle), Math.sin(angle)].map(unit =>
    (50 + SEAL_RADIUS * unit).toFixed(2),
  );
  return `${index === 0 ? 'M' : 'A12 12 0 0 1'} ${point.join(' ')}`;
}).join(' ');

const vane =
  'M70 27C52 28 37 39 37.5 60L40 62.5C48 63 55 60 60 54.5L53.5 52.5L63.5 49.5C67.5 43 69.5 35 70 27Z';
const shaft = 'M38 58.5L41.5 62L29 73Z';
const spine = 'M40.5 58C45 50 51 43 59 37.5C52.5 44.5 47 52 42.5 59.5Z';

/** A quill in a scalloped seal. */
export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={sealOutline} fill={colors.seal} />
        <Circle
          cx={50}
          cy={50}
          r={37}
          fill="none"
          stroke={colors.onSeal}
          strokeOpacity={0.28}
          strokeWidth={1.5}
        />
        <Path d={vane} fill={colors.onSeal} />
        <Path d={shaft} fill={colors.onSeal} stroke={colors.onSeal} strokeLinejoin="round" />
        <Path d={spine} fill={colors.seal} />
      </Svg>
    </View>
  );
}
