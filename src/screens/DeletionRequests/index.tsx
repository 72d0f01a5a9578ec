import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { Text } from '../../components/atoms/Text';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Pager } from '../../components/molecules/Pager';
import { Fetched, OutOfDateStrip } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePaging } from '../../hooks/usePaging';
import type { ScreenProps } from '../../navigation/stack';
import { RequestCard } from './components/RequestCard';

export function DeletionRequestsScreen({
  navigation,
}: ScreenProps<'DeletionRequests'>): ReactElement {
  const { paging, scrollRef } = usePaging();
  const query = useLiveQuery(routes.deletionRequests, { body: { page: paging.page } });
  return (
    <Screen
      scrollRef={scrollRef}
      header={<InnerHeader title="Deletion Requests" onBack={navigation.goBack} />}
      banner={<OutOfDateStrip query={query} />}
    >
      <Fetched query={query} what="deletion requests">
        {({ total, requests }) =>
          total === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title="No deletion requests"
              message="When someone asks in Settings for their data to be deleted, it appears here."
            />
          ) : (
            <>
              <Text color="muted">
                Complete a request once the records are no longer needed for evaluation. Export any
                marks that you have to keep first.
              </Text>
              {requests.map(request => (
                <RequestCard key={request.userId} request={request} />
              ))}
              <Pager total={total} {...paging} />
            </>
          )
        }
      </Fetched>
    </Screen>
  );
}
