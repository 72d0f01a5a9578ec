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

/** The name of the next section that has yet to open. */
export function useUpcomingSection({ state, paper }: Sitting): string | undefined {
  return useStore(
    state,
    ({ sectionPhases }) => paper.sections.find(({ id }) => sectionPhases[id] === 'upcoming')?.name,
  );
}
