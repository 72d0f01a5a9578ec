import { useState } from 'react';
import type { Problem } from '../../../../core/authoring/problems';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import { useRefetchAfter } from '../../../hooks/useTestDraft';
import {
  invalidValues,
  locksWhenSaved,
  problemsForPublishing,
} from '../../../services/drafts/draftState';
import type { TestDraft } from '../../../services/drafts/testDraft';

interface Saving {
  showing: 'problems' | 'confirmation' | null;
  problems: Problem[];
  saveDraft(): void;
  /** Publishes a draft, or saves changes to a published test. */
  release(): void;
  confirmRelease(): void;
  dismiss(): void;
}

export function useSaving(draft: TestDraft): Saving {
  const { clock } = useServices();
  const notify = useNotify();
  const refetchAfter = useRefetchAfter();
  const [showing, setShowing] = useState<Saving['showing']>(null);
  const [problems, setProblems] = useState<Problem[]>([]);
  const isDraft = draft.current.saved.state === 'draft';

  function unlessAny(found: Problem[], proceed: () => void): void {
    if (found.length === 0) {
      return proceed();
    }
    setProblems(found);
    setShowing('problems');
  }

  async function report(write: Promise<boolean>, success: string): Promise<void> {
    setShowing(null);
    if (await refetchAfter(write)) {
      notify(success);
    }
  }

  const confirmRelease = (): Promise<void> =>
    isDraft ? report(draft.publish(), 'Test published') : report(draft.save(), 'Changes saved');

  return {
    showing,
    problems,
    confirmRelease,
    dismiss: () => setShowing(null),
    saveDraft: () =>
      unlessAny(invalidValues(draft.current), () => report(draft.save(), 'Draft saved')),
    release: () =>
      unlessAny(problemsForPublishing(draft.current, clock.now()), () =>
        isDraft || locksWhenSaved(draft.current, clock.now())
          ? setShowing('confirmation')
          : confirmRelease(),
      ),
  };
}
