import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactElement } from 'react';
import type { AssignedTest } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useExamDesk } from '../../../hooks/useUser';
import { useStack } from '../../../navigation/stack';
import { describeFailure } from '../../../services/api/failures';

/** An attempt whose time ran out on another phone, which has not handed it in. */
export function HandInCard({ test }: { test: AssignedTest }): ReactElement {
  const stack = useStack();
  const desk = useExamDesk();
  const [asking, setAsking] = useState(false);
  const handIn = useMutation({
    mutationFn: () => desk.handInWithoutCopy(test.attempt.id),
    onSuccess({ attemptId }) {
      setAsking(false);
      stack.navigate('Results', { attemptId });
    },
  });
  return (
    <Card role="group" aria-label={test.title}>
      <ListRow
        bare
        icon={TimerOff}
        tone="warning"
        title={test.title}
        subtitle="Time is up, but the device you used has not handed it in."
      />
      <Button label="Hand in from this device" variant="outlined" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        icon={Smartphone}
        tone="warning"
        title="Is the other device gone?"
        message="It may hold answers that were never sent. If you can, connect it and open Quillseal there. Hand in here, and they count only if the admin agrees."
        confirmLabel="Hand in here"
        busy={handIn.isPending}
        onConfirm={handIn.mutate}
        onCancel={() => setAsking(false)}
      >
        {handIn.error && <Notice tone="danger" message={describeFailure(handIn.error)} />}
      </ConfirmDialog>
    </Card>
  );
}
