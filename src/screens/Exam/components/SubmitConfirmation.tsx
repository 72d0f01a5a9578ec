import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import type { SittingProps } from '../useSitting';
import { Tally } from './Tally';

const QUESTION = 'Submit your test?';
const CONSEQUENCE = 'This ends every section, and your answers can’t be changed afterwards.';

export function SubmitDialog({
  sitting,
  onCancel,
}: SittingProps & { onCancel(): void }): ReactElement {
  return (
    <ConfirmDialog
      visible
      icon={Send}
      title={QUESTION}
      message={CONSEQUENCE}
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

/** Asks inside the palette, since iOS cannot dismiss a dialog and the sheet beneath it together. */
export function SubmitFooter({ sitting }: SittingProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {asking && <Notice tone="info" icon={Send} title={QUESTION} message={CONSEQUENCE} />}
      {asking && <Button label="Submit now" variant="accent" onPress={() => sitting.submit()} />}
      {/* A double tap lands on the way out. */}
      <Button
        label={asking ? 'Keep working' : 'Submit test'}
        variant={asking ? 'outlined' : 'accent'}
        onPress={() => setAsking(!asking)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: 'center' } });
