import Activity from 'lucide-react-native/icons/activity';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { GroupLabel } from '../../../components/atoms/GroupLabel';
import { ListRow } from '../../../components/molecules/ListRow';
import { useRefetchAfter, type DraftProps } from '../../../hooks/useTestDraft';
import { useStack } from '../../../navigation/stack';

export function CandidateLinks({ draft, state: { saved } }: DraftProps): ReactElement {
  const navigation = useStack();
  const refetchAfter = useRefetchAfter();
  const params = { testId: draft.id };

  async function assign(): Promise<void> {
    if (saved.version > 0 || (await refetchAfter(draft.save()))) {
      navigation.navigate('AssignCandidates', params);
    }
  }

  return (
    <>
      <GroupLabel>Candidates</GroupLabel>
      {saved.state !== 'closed' && (
        <ListRow
          icon={UserPlus}
          tone="info"
          title="Assign candidates"
          subtitle={`${saved.candidateCount || 'Nobody'} assigned so far`}
          onPress={assign}
        />
      )}
      {saved.state !== 'draft' && (
        <ListRow
          icon={Activity}
          tone="success"
          title="Progress and marks"
          subtitle="Follow candidates, grade and export"
          onPress={() => navigation.navigate('TestCandidates', params, { pop: true })}
        />
      )}
    </>
  );
}
