import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Problem } from '../../../../core/authoring/problems';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { describeFailure } from '../../../services/api/failures';
import { hasUnsavedWork, needsSaving, type DraftState } from '../../../services/drafts/draftState';
import type { ColorToken } from '../../../theme';
import { useSaving } from '../hooks/useSaving';
import { useStyles } from '../styles';
import { ClashChoice } from './ClashChoice';
import { ProblemsSheet } from './ProblemsSheet';
import { ReleaseDialog } from './ReleaseDialog';

interface SaveBarProps extends DraftProps {
  locked: boolean;
  onProblem(problem: Problem): void;
}

function statusOf(state: DraftState, locked: boolean): [string, ColorToken] {
  const unsaved = hasUnsavedWork(state);
  if (state.failure) {
    const comfort = unsaved && state.keptOnDevice ? ' Your changes are kept on this device.' : '';
    return [describeFailure(state.failure) + comfort, 'danger'];
  }
  if (locked && unsaved) {
    return [
      'The test opened before these changes were saved. Copy it to a new draft to keep them.',
      'danger',
    ];
  }
  if (unsaved && !state.keptOnDevice) {
    return ['This device couldn’t keep a copy. Save before you close the app.', 'danger'];
  }
  if (state.combined) {
    return ['Someone else’s changes have been combined with yours', 'info'];
  }
  if (unsaved) {
    return ['Unsaved changes, kept on this device', 'warning'];
  }
  if (state.issued?.proctorsMailed === 0 && state.content.proctorRequired) {
    return [`Saved. No proctor was mailed, so note the code: ${state.issued.code}`, 'warning'];
  }
  if (locked) {
    return ['Editing locked when the test opened', 'muted'];
  }
  return [needsSaving(state) ? 'Not saved yet' : 'Everything is saved', 'muted'];
}

export function SaveBar({ draft, state, locked, onProblem }: SaveBarProps): ReactElement {
  const styles = useStyles();
  const saving = useSaving(draft);
  const [status, statusColor] = statusOf(state, locked);
  const isDraft = state.saved.state === 'draft';

  if (state.clash) {
    return <ClashChoice clashes={state.clash.clashes} onChoose={side => draft.settleClash(side)} />;
  }
  return (
    <View style={styles.stack}>
      <Text variant="captionStrong" color={statusColor} centered aria-live="polite">
        {status}
      </Text>
      {isDraft && (
        <Row>
          <Button
            label="Save draft"
            variant="outlined"
            busy={state.busy}
            onPress={saving.saveDraft}
            style={styles.fill}
          />
          <Button
            label="Publish"
            variant="accent"
            icon={Send}
            onPress={saving.release}
            style={styles.fill}
          />
        </Row>
      )}
      {!isDraft && !locked && (
        <Button
          label="Save changes"
          busy={state.busy}
          disabled={!needsSaving(state)}
          onPress={saving.release}
        />
      )}
      <ProblemsSheet
        visible={saving.showing === 'problems'}
        problems={saving.problems}
        sections={state.content.sections}
        onClose={saving.dismiss}
        onChoose={problem => {
          saving.dismiss();
          onProblem(problem);
        }}
      />
      <ReleaseDialog
        visible={saving.showing === 'confirmation'}
        state={state}
        onConfirm={saving.confirmRelease}
        onCancel={saving.dismiss}
      />
    </View>
  );
}
