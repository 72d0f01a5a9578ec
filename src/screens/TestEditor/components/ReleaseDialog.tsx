import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { isLockedAt } from '../../../../core/authoring/problems';
import { formatDateAndTime } from '../../../../core/text/localTime';
import { counted } from '../../../../core/text/words';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useServerTime } from '../../../hooks/useServerTime';
import type { DraftState } from '../../../services/drafts/draftState';

interface ReleaseDialogProps {
  visible: boolean;
  state: DraftState;
  onConfirm(): void;
  onCancel(): void;
}

export function ReleaseDialog({
  state: { saved, content },
  ...dialogProps
}: ReleaseDialogProps): ReactElement {
  const locksAtOnce = useServerTime(now => isLockedAt(true, content, now));
  const timing = locksAtOnce
    ? 'Its window is already open, so it locks at once: you won’t be able to edit it again.'
    : `You can edit it until it opens on ${formatDateAndTime(content.windowStart)}.`;
  const audience =
    saved.candidateCount > 0
      ? `${counted(saved.candidateCount, 'candidate')} will see it.`
      : 'Nobody is assigned yet. You can add candidates afterwards.';
  return (
    <ConfirmDialog
      icon={locksAtOnce ? Lock : Send}
      tone={locksAtOnce ? 'warning' : 'success'}
      title={saved.state === 'draft' ? 'Publish this test?' : 'Publish these changes?'}
      message={`${timing} ${audience}`}
      confirmLabel="Publish now"
      confirmVariant="accent"
      {...dialogProps}
    />
  );
}
