import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, touchTarget, useTheme, type ColorToken } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'outlined' | 'destructive' | 'plain';

interface ButtonLook {
  text: ColorToken;
  fill?: ColorToken;
  edge?: ColorToken;
}

const looks: Record<ButtonVariant, ButtonLook> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  accent: { text: 'onAccent', fill: 'accent' },
  outlined: { text: 'heading', fill: 'card', edge: 'outline' },
  destructive: { text: 'danger', fill: 'dangerBg' },
  plain: { text: 'heading' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Replaces the variant's text colour. */
  color?: ColorToken;
  capsule?: boolean;
  compact?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  disabled?: boolean;
  busy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  color = looks[variant].text,
  capsule,
  compact,
  icon,
  trailingIcon,
  disabled,
  busy,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, edge }: ButtonLook = disabled
    ? { text: 'muted', fill: looks[variant].fill && 'inset' }
    : { ...looks[variant], text: color };
  const iconSize = compact ? 16 : 18;
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        capsule && styles.capsule,
        compact && styles.compact,
        fill ? { backgroundColor: colors[fill], borderColor: colors[edge ?? fill] } : styles.plain,
        style,
      ]}
      {...touchableProps}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} size={iconSize} color={text} />
      )}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={text} centered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  capsule: { minHeight: 54, borderRadius: radii.pill },
  compact: { minHeight: touchTarget, minWidth: touchTarget, gap: 6, paddingHorizontal: 14 },
  plain: { borderWidth: 0, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
