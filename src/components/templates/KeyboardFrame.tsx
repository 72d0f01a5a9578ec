import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, type ColorToken } from '../../theme';

interface KeyboardFrameProps {
  ground: ColorToken;
  children: ReactNode;
}

/**
 * Pads on Android as on iOS, since an edge-to-edge window doesn't resize for the keyboard.
 * The keyboard may cover the bottom inset, which the content keeps clear itself.
 */
export function KeyboardFrame({ ground, children }: KeyboardFrameProps): ReactElement {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.frame,
        { backgroundColor: colors[ground], paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
