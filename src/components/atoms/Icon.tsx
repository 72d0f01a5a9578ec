import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../../theme';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** Memoised, since an SVG is the dearest thing that most controls draw. */
export const Icon = memo(DrawnIcon);

function DrawnIcon({
  icon: Glyph,
  size = 20,
  color = 'heading',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
