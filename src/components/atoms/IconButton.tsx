import type { ReactElement } from 'react';
import { radii, themedStyles, touchTarget, type ColorToken } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  filled?: boolean;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.inset },
  disabled: { opacity: 0.35 },
}));
