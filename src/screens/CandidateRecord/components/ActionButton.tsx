import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { routes } from '../../../../core/contract';
import type { ActionRequest } from '../../../../core/contract';
import { ACTION_WORDS } from '../../../../core/text/oversightWords';
import { Button } from '../../../components/atoms/Button';
import type { ButtonVariant } from '../../../components/atoms/Button';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useNotify } from '../../../context/ToastContext';
import { useApiMutation } from '../../../hooks/useApi';
import { describeFailure } from '../../../services/api/failures';
import { useStyles } from '../styles';

interface ActionButtonProps {
  attemptId: string;
  request: ActionRequest;
  label: string;
  variant?: ButtonVariant;
  /** Asked first, for an action that cannot be taken back. */
  question?: { title: string; message: string; confirmLabel: string; children?: ReactNode };
}

export function ActionButton({
  attemptId,
  request,
  question,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const notify = useNotify();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending } = useApiMutation(routes.actOnAttempt, {
    onSuccess: () => notify(ACTION_WORDS[request.action]),
    onError: error => notify(describeFailure(error), 'danger'),
  });
  function act(): void {
    setAsking(false);
    mutate({ attemptId, body: request });
  }
  return (
    <>
      <Button
        {...buttonProps}
        busy={isPending}
        style={styles.action}
        onPress={question ? () => setAsking(true) : act}
      />
      {question && (
        <ConfirmDialog
          {...question}
          visible={asking}
          icon={ShieldCheck}
          onConfirm={act}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
