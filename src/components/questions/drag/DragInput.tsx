import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Animated, PixelRatio, View } from 'react-native';
import { asPlacements } from '../../../../core/rules/answers';
import { radii, spacing, themedStyles } from '../../../theme';
import { Button } from '../../atoms/Button';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';
import { useAnnouncement } from '../../molecules/useAnnouncement';
import type { InputProps } from '../inputProps';
import type { Scroller } from '../useScroller';
import { placeToken, slotOf } from './placeToken';
import { Token } from './Token';
import { TokenFace } from './TokenFace';
import { useDragBoard } from './useDragBoard';

/** With large text, a slot drops beneath its label. */
const HALF_WIDTH = 120;

export function DragInput({
  question,
  value,
  onChange,
  readOnly,
  scroller,
}: InputProps<'drag'> & { scroller: Scroller }): ReactElement {
  const styles = useStyles();
  const board = useDragBoard(scroller);
  const [pickedId, setPickedId] = useState<string>();
  const placements = asPlacements(value);
  const spare = question.tokens.filter(({ id }) => !slotOf(placements, id));
  const picked = question.tokens.find(({ id }) => id === pickedId);
  const prompt = picked && `Now choose a slot for “${picked.text}”.`;
  useAnnouncement(prompt);

  function drop(tokenId: string, slotId: string | undefined): void {
    setPickedId(undefined);
    if (slotId !== slotOf(placements, tokenId)) {
      onChange(placeToken(placements, tokenId, slotId));
    }
  }

  /** A flick is too quick to notice, so it never undoes what has been placed. */
  function release(tokenId: string, slotId: string | undefined, flickedBy?: number): void {
    const disturbs = slotOf(placements, tokenId) ?? placements[slotId ?? ''];
    if (flickedBy !== undefined && disturbs) {
      scroller.scrollBy(-flickedBy);
    } else {
      drop(tokenId, slotId);
    }
  }

  const shared = { board, disabled: readOnly, onRelease: release };
  const { ghost, translation } = board;

  return (
    <View ref={board.frame} collapsable={false} style={styles.board}>
      {question.slots.map(slot => {
        const token = question.tokens.find(({ id }) => id === placements[slot.id]);
        const hovered = board.hoveredSlotId === slot.id;
        return (
          <View
            key={slot.id}
            ref={view => board.registerSlot(slot.id, view)}
            style={[styles.slot, hovered && styles.hovered]}
          >
            <Text style={styles.half}>{slot.label}</Text>
            <View style={styles.half}>
              <Token
                {...shared}
                token={token}
                slotLabel={slot.label}
                selected={picked !== undefined && token === picked}
                inviting={hovered || picked !== undefined}
                onPress={() => (picked ? drop(picked.id, slot.id) : setPickedId(token?.id))}
              />
            </View>
          </View>
        );
      })}
      <Row wraps role="group" aria-label="Tokens" style={styles.tray}>
        {spare.map(token => (
          <Token
            {...shared}
            key={token.id}
            token={token}
            selected={token === picked}
            onPress={() => setPickedId(token === picked ? undefined : token.id)}
          />
        ))}
        {picked && !spare.includes(picked) && (
          <Button
            label="Take it out"
            icon={Undo}
            variant="outlined"
            compact
            onPress={() => drop(picked.id, undefined)}
          />
        )}
        {spare.length === 0 && !picked && (
          <Text variant="caption" color="muted">
            Drag a token here to take it out.
          </Text>
        )}
      </Row>
      <Text aria-live="polite" variant="captionStrong" color="info">
        {prompt}
      </Text>
      {ghost && (
        <Animated.View
          aria-hidden
          style={[
            styles.ghost,
            ghost.box,
            { transform: [...translation.getTranslateTransform(), { rotate: '-3deg' }] },
          ]}
        >
          <TokenFace text={question.tokens.find(({ id }) => id === ghost.tokenId)?.text} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  board: { zIndex: 1, gap: spacing.sm },
  slot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingStart: 14,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  hovered: { borderColor: colors.success },
  ghost: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.field,
    boxShadow: `0 8px 16px ${colors.raisedShadow}`,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: HALF_WIDTH * PixelRatio.getFontScale() },
  tray: {
    minHeight: 68,
    alignContent: 'center',
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
}));
