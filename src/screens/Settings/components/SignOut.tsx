import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FailureNotice } from '../../../components/account/FailureNotice';
import { ListRow } from '../../../components/molecules/ListRow';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useSignOut } from '../hooks/useSignOut';

export function SignOut(): ReactElement {
  const [asking, setAsking] = useState(false);
  const { warning, confirm, busy, error } = useSignOut();
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title="Sign Out"
        subtitle="On this device only"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        icon={warning ? TriangleAlert : LogOut}
        tone={warning ? 'warning' : 'neutral'}
        title="Sign out?"
        message={warning || 'You will need your password and a connection to sign in again.'}
        confirmLabel="Sign Out"
        confirmVariant={warning ? 'destructive' : 'primary'}
        busy={busy}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        <FailureNotice error={error} />
      </ConfirmDialog>
    </>
  );
}
