import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { fonts, radii, spacing, themedStyles, useTheme } from '../../theme';
import { Icon, type IconComponent } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldMessageProps {
  label: string;
  icon?: IconComponent;
  /** The rounded form, whose label shows as its placeholder. */
  pill?: boolean;
  secure?: boolean;
  /** For long writing, which then scrolls inside the field and so stays above the keyboard. */
  height?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  pill,
  secure,
  height,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!pill && (
        <Text variant="label" color="heading">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          pill && styles.pill,
          inputProps.editable === false && styles.readOnly,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={pill ? label : undefined}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          {...(secure && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { height }]}
          {...inputProps}
        />
        {secure && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pill: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.pill },
  readOnly: { backgroundColor: colors.inset },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { marginStart: 12 },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: 12, lineHeight: 23, textAlignVertical: 'top' },
}));
