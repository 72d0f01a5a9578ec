import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, spacing, themedStyles, useTheme } from '../../theme';
import { Text } from '../atoms/Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const CODE_LENGTH = 6;

interface CodeFieldProps
  extends Pick<TextInputProps, 'autoFocus' | 'editable' | 'onSubmitEditing'>, FieldMessageProps {
  label: string;
  value: string;
  onChangeText(code: string): void;
  numeric?: boolean;
  masked?: boolean;
  ref?: Ref<TextInput>;
}

export function CodeField({
  label,
  value,
  onChangeText,
  numeric,
  masked,
  error,
  hint,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const activeIndex = focused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  // `maxLength` would cut a pasted "123 456" before its space is dropped.
  function keepCode(text: string): void {
    onChangeText(
      text
        .toUpperCase()
        .replace(numeric ? /\D/g : /[^A-Z\d]/g, '')
        .slice(0, CODE_LENGTH),
    );
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {masked && value[index] ? '•' : value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={keepCode}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode={numeric ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoComplete={masked ? 'off' : 'one-time-code'}
          autoCorrect={false}
          secureTextEntry={masked}
          keyboardAppearance={scheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { width: '100%', maxWidth: 310, alignSelf: 'center', gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 55,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a fully transparent view, and Paste needs them.
  input: { opacity: 0.02, color: colors.card, fontSize: 16 },
}));
