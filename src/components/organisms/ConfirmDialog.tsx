import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { radii, spacing, themedStyles, type Tone } from '../../theme';
import { Button, type ButtonVariant } from '../atoms/Button';
import type { IconComponent } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { Overlay } from './Overlay';

const MIN_BUTTON_WIDTH = 130;

interface ConfirmDialogProps {
  visible: boolean;
  icon: IconComponent;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  cancelLabel?: string;
  tone?: Tone;
  confirmVariant?: ButtonVariant;
  busy?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = 'Cancel',
  tone = 'info',
  confirmVariant = tone === 'danger' ? 'destructive' : 'primary',
  busy,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  // The buttons stack on a narrow phone or with large text.
  const buttonStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };

  function cancelUnlessBusy(): void {
    if (!busy) {
      onCancel();
    }
  }

  return (
    <Overlay visible={visible} label={title} onClose={cancelUnlessBusy} style={styles.stage}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={48} round />
        </View>
        <Text heading variant="bar" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
        {children}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="outlined"
            onPress={onCancel}
            disabled={busy}
            style={buttonStyle}
          />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            onPress={onConfirm}
            busy={busy}
            style={buttonStyle}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: 10, padding: 20 },
  icon: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
}));
