import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { radii, spacing, themedStyles, touchTarget } from '../../../theme';
import type { SittingProps } from '../useSitting';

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
  const color = marked ? 'onMarked' : 'markedEdge';
  return (
    <Touchable
      role="switch"
      aria-checked={marked}
      onPress={() => sitting.setMarkedForReview(sitting.current.question.id, !marked)}
      style={[styles.mark, marked && styles.marked]}
    >
      <Icon icon={Flag} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.markLabel}>
        Mark for review
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  controls: { gap: 6 },
  step: { gap: 2, paddingHorizontal: 12 },
  mark: {
    flexGrow: 1,
    flexBasis: 80,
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
