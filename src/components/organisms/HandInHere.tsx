import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { describeFailure } from '../../services/api/failures';
import { Button } from '../atoms/Button';
import { Notice } from '../molecules/Notice';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks first, since the device that was used last may hold answers that would then not count. */
export function HandInHere({ handIn }: { handIn(): Promise<void> }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: handIn,
    onSuccess: () => setAsking(false),
  });
  return (
    <>
      <Button label="Hand in from this device" variant="outlined" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        icon={Smartphone}
        tone="warning"
        title="Is the other device gone?"
        message="It may hold answers that were never sent. If you can, connect it and open Quillseal there. Hand in here, and they count only if the admin agrees."
        confirmLabel="Hand in here"
        busy={isPending}
        onConfirm={mutate}
        onCancel={() => setAsking(false)}
      >
        {error && <Notice tone="danger" message={describeFailure(error)} />}
      </ConfirmDialog>
    </>
  );
}
