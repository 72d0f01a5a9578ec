import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { describeFailure, isOffline } from '../../services/api/failures';
import { ErrorState } from '../molecules/ErrorState';
import { SkeletonCards } from '../molecules/SkeletonCards';
import { StatusStrip } from '../molecules/StatusStrip';

interface FetchedProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Loading …". */
  what: string;
  children(data: Data): ReactNode;
}

/** A skeleton, then the data or an error with a retry. */
export function Fetched<Data>({ query, what, children }: FetchedProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState message={describeFailure(query.error)} onRetry={() => query.refetch()} />
  ) : (
    <SkeletonCards label={`Loading ${what}`} />
  );
}

/** Says so when what is on screen could not be refreshed. */
export function OutOfDateStrip({ query }: { query: UseQueryResult }): ReactElement | null {
  if (!query.isRefetchError) {
    return null;
  }
  const message = isOffline(query.error)
    ? 'Offline – this may be out of date'
    : describeFailure(query.error);
  return <StatusStrip icon={WifiOff} message={message} />;
}
