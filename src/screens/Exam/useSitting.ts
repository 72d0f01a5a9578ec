import { useStore } from 'zustand';
import type { PlacedQuestion } from '../../../core/rules/schedule';
import type { Sitting } from '../../services/attempt/sitting';

export interface SittingProps {
  sitting: Sitting;
}

export function useCurrentQuestion(sitting: Sitting): PlacedQuestion {
  return useStore(sitting.state, () => sitting.current);
}

/** The name of the next section to open. The deadline can leave one no turn at all. */
export function useUpcomingSection({ state, schedule }: Sitting): string | undefined {
  return useStore(state, ({ sectionPhases }) =>
    schedule.sections.find(
      ({ sectionId, opensAt }) =>
        sectionPhases[sectionId] === 'upcoming' && opensAt < schedule.endsAt,
    ),
  )?.name;
}
