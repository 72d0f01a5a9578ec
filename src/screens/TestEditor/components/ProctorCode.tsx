import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { proctorCodeSchema } from '../../../../core/contract';
import { counted } from '../../../../core/text/words';
import { Button } from '../../../components/atoms/Button';
import { CodeField } from '../../../components/molecules/CodeField';
import { Notice } from '../../../components/molecules/Notice';
import { Sheet } from '../../../components/organisms/Sheet';
import { useTestDrafts, type DraftProps } from '../../../hooks/useTestDraft';
import { describeFailure } from '../../../services/api/failures';
import type { DraftState } from '../../../services/drafts/draftState';

export function ProctorCode({
  draft,
  state,
  error,
}: DraftProps & { error?: string }): ReactElement {
  const drafts = useTestDrafts();
  const [open, setOpen] = useState(false);
  const [newCode, setNewCode] = useState('');
  const parsed = proctorCodeSchema.safeParse(newCode);
  const issuing = useMutation({
    mutationFn: (code: string) => draft.issueProctorCode(code),
    onSuccess: () => setOpen(false),
  });

  if (!state.saved.hasProctorCode) {
    return (
      <CodeField
        label="Proctor code"
        value={state.proctorCode}
        onChangeText={code => draft.typeProctorCode(code)}
        hint="Keep this one or type your own. Saving mails it to your proctors."
        error={error}
      />
    );
  }
  return (
    <>
      <CodeNotice issued={state.issued} />
      <Button
        label="Issue a new code"
        variant="outlined"
        icon={RefreshCw}
        onPress={() => {
          issuing.reset();
          setNewCode(drafts.proposeCode());
          setOpen(true);
        }}
      />
      <Sheet
        visible={open}
        title="Issue a new code"
        onClose={() => setOpen(false)}
        footer={
          <Button
            label="Replace the code"
            busy={issuing.isPending}
            disabled={!parsed.success}
            onPress={() => parsed.success && issuing.mutate(parsed.data)}
          />
        }
      >
        <CodeField
          label="New proctor code"
          value={newCode}
          onChangeText={setNewCode}
          hint="The old code stops working at once, and this one is mailed to your proctors."
          error={issuing.error ? describeFailure(issuing.error) : parsed.error?.issues[0]?.message}
        />
      </Sheet>
    </>
  );
}

function CodeNotice({ issued }: Pick<DraftState, 'issued'>): ReactElement {
  if (!issued) {
    return <Notice message="A proctor code is set. It can’t be shown again, only replaced." />;
  }
  const title = `The proctor code is ${issued.code}`;
  return issued.proctorsMailed > 0 ? (
    <Notice
      tone="success"
      title={title}
      message={`Saving it sent it by e-mail to ${counted(issued.proctorsMailed, 'proctor')}.`}
    />
  ) : (
    <Notice
      tone="warning"
      title={title}
      message="Your institution has no proctors to mail it to. Note it now: it can’t be shown again."
    />
  );
}
