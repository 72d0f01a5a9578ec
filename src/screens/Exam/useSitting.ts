import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { isAttempted } from '../../../core/rules/answers';
import type { PlacedQuestion } from '../../../core/rules/schedule';
import type { Sitting } from '../../services/attempt/sitting';

export interface SittingProps {
  sitting: Sitting;
}

export function useCurrentQuestion(sitting: Sitting): PlacedQuestion {
  return useStore(sitting.state, () => sitting.current);
}

export function useProgress(
  sitting: Sitting,
): Record<'answered' | 'unanswered' | 'marked', number> {
  return useStore(
    sitting.state,
    useShallow(({ answers }) => {
      const revisions = Object.values(answers).map(({ revision }) => revision);
      const answered = revisions.filter(({ value }) => isAttempted(value)).length;
      const marked = revisions.filter(({ markedForReview }) => markedForReview).length;
      return { answered, marked, unanswered: sitting.questions.length - answered };
    }),
  );
}
