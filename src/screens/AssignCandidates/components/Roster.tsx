import { keepPreviousData } from '@tanstack/react-query';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { routes, type Assignment } from '../../../../core/contract';
import { testTitle } from '../../../../core/text/authoringWords';
import { Chip } from '../../../components/atoms/Chip';
import { GroupLabel } from '../../../components/atoms/GroupLabel';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ListRow } from '../../../components/molecules/ListRow';
import { SearchField } from '../../../components/molecules/SearchField';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { Fetched } from '../../../components/organisms/Fetched';
import { useNotify } from '../../../context/ToastContext';
import { useApiMutation, useApiQuery } from '../../../hooks/useApi';
import { describeFailure } from '../../../services/api/failures';

export function Roster({ testId }: { testId: string }): ReactElement {
  const notify = useNotify();
  const [search, setSearch] = useState('');
  const [leaver, setLeaver] = useState<Assignment>();
  const query = useApiQuery(
    routes.listAssignments,
    { testId, body: { search: search.slice(0, 100) } },
    { placeholderData: keepPreviousData },
  );
  const removing = useApiMutation(routes.removeAssignment, {
    onSuccess: () => notify('Candidate removed'),
    onError: failure => notify(describeFailure(failure), 'danger'),
  });

  const { data } = query;
  if (!data) {
    return (
      <Fetched query={query} what="the candidates">
        {() => null}
      </Fetched>
    );
  }
  const { total, matching, assignments } = data;
  if (total === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Nobody assigned yet"
        message={`Add everyone who will sit ${testTitle(data)}.`}
      />
    );
  }
  return (
    <>
      <GroupLabel>{total} assigned</GroupLabel>
      <SearchField label="Search by name or e-mail" value={search} onChangeText={setSearch} />
      {assignments.map(assignment => (
        <ListRow
          key={assignment.attemptId}
          title={assignment.email}
          subtitle={
            assignment.registered ? assignment.displayName || 'Registered' : 'Not registered yet'
          }
          trailing={
            assignment.started ? (
              <Chip label="Started" tone="info" />
            ) : (
              <IconButton
                icon={UserMinus}
                color="muted"
                label={`Remove ${assignment.email}`}
                onPress={() => setLeaver(assignment)}
              />
            )
          }
        />
      ))}
      {(matching === 0 || matching > assignments.length) && (
        <Text color="muted" centered>
          {matching === 0
            ? 'Nobody matches that search.'
            : `Search to find the other ${matching - assignments.length}.`}
        </Text>
      )}
      {leaver && (
        <ConfirmDialog
          visible
          icon={UserMinus}
          tone="danger"
          title="Remove this candidate?"
          message={`${leaver.email} will no longer see ${testTitle(data)}.`}
          confirmLabel="Remove"
          confirmVariant="destructive"
          onCancel={() => setLeaver(undefined)}
          onConfirm={() => {
            removing.mutate({ testId, attemptId: leaver.attemptId });
            setLeaver(undefined);
          }}
        />
      )}
    </>
  );
}
