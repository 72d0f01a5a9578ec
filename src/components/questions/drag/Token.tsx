import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { Touchable } from '../../atoms/Touchable';
import { EMPTY_SLOT, TokenFace, type TokenFaceProps } from './TokenFace';
import type { DragBoard, Finger } from './useDragBoard';

/** A finger that is gone this soon may only have meant to scroll. */
const FLICK_MS = 250;

interface TokenProps extends Pick<TokenFaceProps, 'selected' | 'inviting'> {
  /** None for an empty slot, which is the same control so that it keeps the focus when filled. */
  token?: { id: string; text: string };
  slotLabel?: string;
  disabled?: boolean;
  board: DragBoard;
  onPress(): void;
  onRelease(tokenId: string, slotId: string | undefined, flickedBy: number | undefined): void;
}

export function Token({
  token,
  slotLabel,
  disabled,
  board,
  onPress,
  onRelease,
  ...face
}: TokenProps): ReactElement {
  const frame = useRef<View>(null);
  const touch = useRef<{ origin: Finger; beganAt: number; dragged: boolean }>(null);
  const pan = usePanGesture({
    enabled: Boolean(token) && !disabled,
    minDistance: 6,
    onBegin({ absoluteX, absoluteY }) {
      touch.current = { origin: { absoluteX, absoluteY }, beganAt: Date.now(), dragged: false };
    },
    onActivate() {
      if (token && touch.current) {
        touch.current.dragged = true;
        board.lift(token.id, frame.current, touch.current.origin);
      }
    },
    onUpdate: board.move,
    onDeactivate(event) {
      const slotId = board.release(event);
      const heldMs = Date.now() - (touch.current?.beganAt ?? 0);
      const flicked = event.pointerType !== PointerType.MOUSE && heldMs < FLICK_MS;
      if (token && !event.canceled) {
        onRelease(token.id, slotId, flicked ? event.translationY : undefined);
      }
      // Letting go of a mouse button can also click, straight after this.
      setTimeout(() => (touch.current = null));
    },
  });

  const name = [slotLabel, token?.text ?? EMPTY_SLOT].filter(Boolean).join(': ');
  return (
    <GestureDetector gesture={pan}>
      <View ref={frame} collapsable={false} style={styles.frame}>
        <Touchable
          aria-label={face.selected ? `${name}, picked up` : name}
          disabled={disabled}
          onPress={() => !touch.current?.dragged && onPress()}
          style={token && board.ghost?.tokenId === token.id && styles.leftBehind}
        >
          <TokenFace text={token?.text} placed={slotLabel !== undefined} {...face} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { maxWidth: '100%' }, leftBehind: { opacity: 0.25 } });
