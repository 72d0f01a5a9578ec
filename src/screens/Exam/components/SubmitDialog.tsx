import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import type { SittingProps } from '../useSitting';
import { Tally } from './Tally';

export function SubmitDialog({
  sitting,
  onCancel,
}: SittingProps & { onCancel(): void }): ReactElement {
  return (
    <ConfirmDialog
      visible
      icon={Send}
      title="Submit your test?"
      message="This ends every section, and your answers can’t be changed afterwards."
      cancelLabel="Keep working"
      confirmLabel="Submit now"
      confirmVariant="accent"
      onConfirm={() => sitting.submit()}
      onCancel={onCancel}
    >
      <Tally sitting={sitting} style={styles.tally} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: 'center' } });
