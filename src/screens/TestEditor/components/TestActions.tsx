import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { GroupLabel } from '../../../components/atoms/GroupLabel';
import { ListRow } from '../../../components/molecules/ListRow';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useNotify } from '../../../context/ToastContext';
import { useRefetchAfter, useTestDrafts, type DraftProps } from '../../../hooks/useTestDraft';
import { useStack } from '../../../navigation/stack';
import { hasUnsavedWork } from '../../../services/drafts/draftState';

export function TestActions({ draft, state }: DraftProps): ReactElement {
  const navigation = useStack();
  const notify = useNotify();
  const drafts = useTestDrafts();
  const refetchAfter = useRefetchAfter();
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(null);
  const isOnServer = state.saved.version > 0;
  const dangerous = {
    tone: 'danger',
    confirmVariant: 'destructive',
    onCancel: () => setAsking(null),
  } as const;

  function copy(): void {
    navigation.replace('TestEditor', { testId: drafts.begin(state.content).id });
    notify('This is your copy. Set its schedule and save it.');
  }

  async function deleteTest(): Promise<void> {
    setAsking(null);
    if (await refetchAfter(draft.delete())) {
      navigation.popTo('AdminTests');
      notify('Test deleted');
    }
  }

  return (
    <>
      <GroupLabel>This test</GroupLabel>
      {isOnServer && <ListRow icon={Copy} title="Copy to a new draft" onPress={copy} />}
      {isOnServer && hasUnsavedWork(state) && (
        <ListRow icon={Undo} title="Discard unsaved changes" onPress={() => setAsking('discard')} />
      )}
      {state.saved.startedCount > 0 ? (
        <ListRow icon={Trash} title="Can’t be deleted" subtitle="Candidates have started it" />
      ) : (
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete test"
          onPress={() => setAsking('delete')}
        />
      )}
      <ConfirmDialog
        visible={asking === 'discard'}
        icon={Undo}
        title="Discard your changes?"
        message="The test goes back to how it was last saved."
        confirmLabel="Discard"
        onConfirm={() => {
          setAsking(null);
          void draft.discard();
        }}
        {...dangerous}
      />
      <ConfirmDialog
        visible={asking === 'delete'}
        icon={Trash}
        title="Delete this test?"
        message="Its questions and its list of candidates go with it. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={deleteTest}
        {...dangerous}
      />
    </>
  );
}
