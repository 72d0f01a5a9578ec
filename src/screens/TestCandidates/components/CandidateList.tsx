import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReplyOf, routes } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Pager } from '../../../components/molecules/Pager';
import type { Paging } from '../../../components/molecules/Pager';
import { useStack } from '../../../navigation/stack';
import { styles } from '../styles';
import { CandidateRow } from './CandidateRow';

interface CandidateListProps {
  testId: string;
  roster: ReplyOf<typeof routes.testCandidates>;
  paging: Paging;
}

export function CandidateList({ testId, roster, paging }: CandidateListProps): ReactElement {
  const { test, counts, matchCount, candidates } = roster;
  const stack = useStack();
  const isEmpty = counts.assigned === 0;
  return (
    <>
      {isEmpty && (
        <EmptyState
          icon={Users}
          title="No candidates yet"
          message="Assign them by e-mail address, and follow their progress here."
        />
      )}
      {!isEmpty && matchCount === 0 && (
        <EmptyState
          icon={SearchX}
          title="Nobody matches"
          message="Check the spelling, or assign this candidate to the test."
        />
      )}
      <View style={styles.rows}>
        {candidates.map(candidate => (
          <CandidateRow key={candidate.attemptId} candidate={candidate} test={test} />
        ))}
      </View>
      <Pager total={matchCount} {...paging} />
      {!test.closed && (
        <Button
          label="Assign candidates"
          variant={isEmpty ? 'primary' : 'outlined'}
          icon={UserPlus}
          onPress={() => stack.navigate('AssignCandidates', { testId })}
        />
      )}
    </>
  );
}
