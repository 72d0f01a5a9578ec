import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, themedStyles } from '../../theme';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer that Back, Escape and a tap on the scrim all close. */
export function Overlay({ visible, label, onClose, style, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.stage, { paddingTop: top + spacing.lg }, style]}
        >
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // First in focus order, yet above the scrim's touch target.
  stage: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
}));
