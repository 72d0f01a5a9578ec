import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import { formatDayAndTime } from '../../../../core/text/time';
import { FailureNotice } from '../../../components/account/FailureNotice';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useServices } from '../../../context/AppContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useUser } from '../../../hooks/useUser';

export function DataDeletion(): ReactElement {
  const { sessions, clock } = useServices();
  const { deletionRequestedAt } = useUser();
  const [asking, setAsking] = useState(false);
  const request = useApiMutation(routes.requestDeletion, {
    async onSuccess(user) {
      await sessions.updateUser(user);
      setAsking(false);
    },
  });

  function ask(): void {
    request.reset();
    setAsking(true);
  }

  return (
    <>
      {deletionRequestedAt === null ? (
        <ListRow
          icon={Trash}
          tone="danger"
          title="Request Data Deletion"
          subtitle="Ask your institution to erase your data"
          onPress={ask}
        />
      ) : (
        <Notice
          tone="warning"
          icon={Hourglass}
          title="Deletion requested"
          message={`${formatDayAndTime(deletionRequestedAt, clock.now())}. Your institution will erase your data once it is no longer needed for marking. Until then your account works as usual.`}
        />
      )}
      <ConfirmDialog
        visible={asking}
        icon={Trash}
        tone="danger"
        title="Request data deletion?"
        message="Your institution will erase your account, photos, answers and session logs once they are no longer needed for marking. You will lose your results. This can’t be undone."
        confirmLabel="Request"
        confirmVariant="destructive"
        busy={request.isPending}
        onConfirm={() => request.mutate({})}
        onCancel={() => setAsking(false)}
      >
        <FailureNotice error={request.error} />
      </ConfirmDialog>
    </>
  );
}
