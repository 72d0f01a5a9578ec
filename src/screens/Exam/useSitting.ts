import { useStore } from 'zustand';
import type { PlacedQuestion } from '../../../core/rules/schedule';
import type { Sitting } from '../../services/attempt/sitting';

export interface SittingProps {
  sitting: Sitting;
}

export function useCurrentQuestion(sitting: Sitting): PlacedQuestion {
  return useStore(sitting.state, () => sitting.current);
}

/** The name of the next section that has yet to open. */
export function useUpcomingSection({ state, paper }: Sitting): string | undefined {
  return useStore(
    state,
    ({ sectionPhases }) => paper.sections.find(({ id }) => sectionPhases[id] === 'upcoming')?.name,
  );
}
