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
import { useCurrentQuestion, type SittingProps } from '../useSitting';

export function QuestionControls({
  sitting,
  onFinish,
}: SittingProps & { onFinish(): void }): ReactElement {
  const current = useCurrentQuestion(sitting);
  const styles = useStyles();
  const { id } = current.question;
  const phases = useStore(sitting.state, state => state.sectionPhases);
  const marked = useStore(
    sitting.state,
    state => state.answers[id]?.revision.markedForReview ?? false,
  );
  const reachable = sitting.questions.filter(({ section }) => phases[section.id] !== 'upcoming');
  const place = reachable.indexOf(current);
  const [previous, next] = [reachable[place - 1], reachable[place + 1]];
  const markColor = marked ? 'onMarked' : 'markedEdge';

  return (
    <Row wraps spread style={styles.controls}>
      <Button
        label="Previous"
        icon={ChevronLeft}
        variant="outlined"
        capsule
        compact
        disabled={!previous}
        style={styles.step}
        onPress={() => previous && sitting.goTo(previous.question.id)}
      />
      <Touchable
        role="switch"
        aria-checked={marked}
        onPress={() => sitting.setMarkedForReview(id, !marked)}
        style={[styles.mark, marked && styles.marked]}
      >
        <Icon icon={Flag} size={16} color={markColor} />
        <Text variant="captionStrong" color={markColor} style={styles.markLabel}>
          Mark for review
        </Text>
      </Touchable>
      <Button
        label={next ? 'Next' : 'Review'}
        trailingIcon={next && ChevronRight}
        capsule
        compact
        style={styles.step}
        onPress={next ? () => sitting.goTo(next.question.id) : onFinish}
      />
    </Row>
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
