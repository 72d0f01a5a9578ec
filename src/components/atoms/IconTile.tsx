import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 36,
  round,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  const borderRadius = round ? radii.pill : radii.field;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
