import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useUpcomingSection, type SittingProps } from '../useSitting';
import { Tally } from './Tally';

const QUESTION = 'Submit your test?';
const CONSEQUENCE = 'Your answers can’t be changed afterwards.';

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
      <SectionsToCome sitting={sitting} />
    </ConfirmDialog>
  );
}

/** Asks inside the palette, since iOS cannot dismiss a dialog and the sheet beneath it together. */
export function SubmitFooter({ sitting }: SittingProps): ReactElement {
  const upcoming = useUpcomingSection(sitting);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SectionsToCome sitting={sitting} />
      {asking && <Notice tone="info" icon={Send} title={QUESTION} message={CONSEQUENCE} />}
      {asking && <Button label="Submit now" variant="accent" onPress={() => sitting.submit()} />}
      {/* A double tap lands on the way out. */}
      <Button
        label={asking ? 'Keep working' : 'Submit test'}
        variant={asking || upcoming !== undefined ? 'outlined' : 'accent'}
        onPress={() => setAsking(!asking)}
      />
    </>
  );
}

function SectionsToCome({ sitting }: SittingProps): ReactNode {
  const upcoming = useUpcomingSection(sitting);
  return (
    upcoming !== undefined && (
      <Notice
        tone="warning"
        message={`${upcoming} opens by itself when this section’s time is up. If you submit before then, you won’t get to answer it.`}
      />
    )
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: 'center' } });
