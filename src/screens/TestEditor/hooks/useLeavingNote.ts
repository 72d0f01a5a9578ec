import { useEffect } from 'react';
import { useNotify } from '../../../context/ToastContext';
import { useStack } from '../../../navigation/stack';
import { hasUnsavedWork } from '../../../services/drafts/draftState';
import type { TestDraft } from '../../../services/drafts/testDraft';

/** Leaving loses nothing, but the admin has to know that the server lacks the changes. */
export function useLeavingNote(draft: TestDraft): void {
  const navigation = useStack();
  const notify = useNotify();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasUnsavedWork(draft.current)) {
          notify('Your changes are only on this device until you save them', 'warning');
        }
      }),
    [draft, navigation, notify],
  );
}
