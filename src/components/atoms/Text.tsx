import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, typeScale, type ColorToken, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  heading?: boolean;
  centered?: boolean;
  /** Digits of equal width, so that a timer doesn't jitter. */
  tabular?: boolean;
}

const titleVariants: TextVariant[] = ['title', 'bar', 'cardTitle'];

export function Text({
  variant = 'body',
  color = titleVariants.includes(variant) ? 'heading' : 'text',
  heading,
  centered,
  tabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      style={[
        styles[variant],
        inks[color],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const useInks = themedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
