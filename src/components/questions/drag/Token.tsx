import Grip from 'lucide-react-native/icons/grip-vertical';
import { useRef, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { radii, spacing, themedStyles, touchTarget } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import type { DragBoard, Finger } from './useDragBoard';

interface TokenProps {
  /** None for an empty slot, which is the same control so that it keeps the focus when filled. */
  token?: { id: string; text: string };
  slotLabel?: string;
  selected: boolean;
  /** A token could land here now. */
  inviting?: boolean;
  disabled?: boolean;
  board: DragBoard;
  onPress(): void;
  onDrop(tokenId: string, slotId: string | undefined): void;
}

export function Token({
  token,
  slotLabel,
  selected,
  inviting,
  disabled,
  board,
  onPress,
  onDrop,
}: TokenProps): ReactElement {
  const styles = useStyles();
  const touch = useRef<{ origin: Finger; dragged: boolean }>(null);
  const pan = usePanGesture({
    enabled: Boolean(token) && !disabled,
    minDistance: 6,
    onBegin({ absoluteX, absoluteY }) {
      touch.current = { origin: { absoluteX, absoluteY }, dragged: false };
    },
    onActivate() {
      if (token && touch.current) {
        touch.current.dragged = true;
        board.lift(token.id, touch.current.origin);
      }
    },
    onUpdate: board.move,
    onDeactivate(event) {
      const slotId = board.release(event);
      if (token && !event.canceled) {
        onDrop(token.id, slotId);
      }
      // Letting go of a mouse button also clicks, straight after this.
      setTimeout(() => (touch.current = null));
    },
  });

  const placed = slotLabel !== undefined;
  const ink = placed ? 'onAccent' : 'onPrimary';
  const lifted = token && board.draggedTokenId === token.id;
  const name = [slotLabel, token?.text ?? 'empty'].filter(Boolean).join(': ');
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[
          styles.frame,
          lifted && [
            styles.lifted,
            { transform: [...board.translation.getTranslateTransform(), { rotate: '-3deg' }] },
          ],
        ]}
      >
        <Touchable
          aria-label={selected ? `${name}, picked up` : name}
          disabled={disabled}
          onPress={() => !touch.current?.dragged && onPress()}
          style={[
            styles.token,
            placed && styles.placed,
            !token && [styles.empty, inviting && styles.inviting],
            selected && styles.selected,
          ]}
        >
          {token && <Icon icon={Grip} size={16} color={ink} />}
          <Text
            variant={token ? 'label' : 'captionStrong'}
            color={token ? ink : 'muted'}
            style={styles.text}
          >
            {token?.text ?? 'Drop here'}
          </Text>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { maxWidth: '100%', borderRadius: radii.field },
  lifted: { zIndex: 1, boxShadow: `0 8px 16px ${colors.raisedShadow}` },
  token: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: 6,
    paddingEnd: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.primary,
  },
  placed: { backgroundColor: colors.accent },
  empty: {
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  inviting: { borderColor: colors.success, backgroundColor: colors.successBg },
  selected: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 5px ${colors.info}` },
  text: { flexShrink: 1 },
}));
