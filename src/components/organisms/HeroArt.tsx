import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { radii, spacing, themedStyles, useTheme } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Logo } from '../atoms/Logo';
import { Text } from '../atoms/Text';

/** The height at which the measures below are drawn. */
const DRAWN_HEIGHT = 300;
const TILE_SIZE = 44;
const SHORTEST_WITH_TILES = 180;

const tiles = [
  { icon: Timer, across: -118, down: -56 },
  { icon: ShieldCheck, across: 114, down: -70 },
  { icon: WifiOff, across: -130, down: 62 },
  { icon: ChartColumn, across: 128, down: 52 },
];

export function HeroArt({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const skyId = useId();
  const glowId = useId();
  const scale = height / DRAWN_HEIGHT;
  const centre = { cx: '50%', cy: height * 0.45 };
  return (
    <View style={[styles.hero, { height: height + radii.hero }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.heroTop} />
              <Stop offset="1" stopColor={colors.heroBottom} />
            </LinearGradient>
            <RadialGradient id={glowId}>
              <Stop offset="0.4" stopColor={colors.seal} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors.seal} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
          {[210, 150, 98].map(radius => (
            <Circle
              key={radius}
              {...centre}
              r={radius * scale}
              fill={colors.heroDisc}
              fillOpacity={0.17}
            />
          ))}
          <Circle {...centre} r={88 * scale} fill={`url(#${glowId})`} />
        </Svg>
      </View>
      <View style={[styles.orbit, { height: centre.cy * 2, transform: [{ scale }] }]}>
        <Logo size={104} />
        {height >= SHORTEST_WITH_TILES &&
          tiles.map(({ icon, across, down }) => (
            <View
              key={across}
              style={[styles.tile, { transform: [{ translateX: across }, { translateY: down }] }]}
            >
              <Icon icon={icon} color="heroAccent" />
            </View>
          ))}
      </View>
      <Text variant="title" color="onHero" centered allowFontScaling={false}>
        Quillseal
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hero: {
    justifyContent: 'flex-end',
    paddingBottom: radii.hero + spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.heroTop,
  },
  orbit: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.heroTile,
  },
}));
