import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { radii, spacing, themedStyles, touchTarget } from '../../../theme';
import type { SittingProps } from '../useSitting';

/** With less room than this, as large text leaves, the flag stands alone. */
const LABELLED_MARK_WIDTH = 90;

export function QuestionControls({
  sitting,
  onFinish,
}: SittingProps & { onFinish(): void }): ReactElement {
  const styles = useStyles();
  const hasPrevious = useStore(sitting.state, () => sitting.neighbour(-1) !== undefined);
  const hasNext = useStore(sitting.state, () => sitting.neighbour(1) !== undefined);
  const onward = hasNext
    ? { label: 'Next', trailingIcon: ChevronRight, onPress: () => sitting.step(1) }
    : { label: 'Review', onPress: onFinish };
  return (
    <Row wraps spread style={styles.controls}>
      <Button
        label="Previous"
        icon={ChevronLeft}
        variant="outlined"
        capsule
        compact
        disabled={!hasPrevious}
        style={styles.step}
        onPress={() => sitting.step(-1)}
      />
      <ReviewMark sitting={sitting} />
      <Button capsule compact style={styles.step} {...onward} />
    </Row>
  );
}

function ReviewMark({ sitting }: SittingProps): ReactElement {
  const styles = useStyles();
  const marked = useStore(
    sitting.state,
    ({ answers }) => answers[sitting.current.question.id]?.revision.markedForReview ?? false,
  );
  const [labelled, setLabelled] = useState(true);
  const color = marked ? 'onMarked' : 'markedEdge';
  return (
    <Touchable
      role="switch"
      aria-label="Mark for review"
      aria-checked={marked}
      onLayout={({ nativeEvent: { layout } }) =>
        setLabelled(layout.width >= LABELLED_MARK_WIDTH * PixelRatio.getFontScale())
      }
      onPress={() => sitting.setMarkedForReview(sitting.current.question.id, !marked)}
      style={[styles.mark, marked && styles.marked]}
    >
      <Icon icon={Flag} size={labelled ? 16 : 28} color={color} />
      {labelled && (
        <Text variant="captionStrong" color={color} style={styles.markLabel}>
          Mark for review
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  controls: { gap: 6 },
  step: { gap: 2, paddingHorizontal: 12 },
  mark: {
    flexGrow: 1,
    flexBasis: touchTarget,
    maxWidth: 180,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  marked: { backgroundColor: colors.marked },
  markLabel: { flexShrink: 1 },
}));
