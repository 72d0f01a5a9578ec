import { useEffect } from 'react';
import { useNotify } from '../../context/ToastContext';
import type { Sitting } from '../../services/attempt/sitting';

/** Says why the question has just changed by itself. */
export function useSectionNotices(sitting: Sitting): void {
  const notify = useNotify();
  useEffect(
    () =>
      sitting.state.subscribe(({ sectionPhases }, previous) => {
        const ended = sitting.paper.sections.find(
          ({ id }) => previous.sectionPhases[id] === 'open' && sectionPhases[id] === 'closed',
        );
        if (ended && Object.values(sectionPhases).includes('open')) {
          notify(`Time is up for ${ended.name}. Your answers are kept.`, 'info');
        }
      }),
    [sitting, notify],
  );
}
