import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeFailure } from '../../services/api/failures';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './SkeletonCards';

/** Stands in for a query's data until there is some: a skeleton, or the failure and a retry. */
export function QueryFallback({
  query,
  label,
}: {
  query: UseQueryResult;
  label: string;
}): ReactElement {
  return query.error ? (
    <ErrorState message={describeFailure(query.error)} onRetry={query.refetch} />
  ) : (
    <SkeletonCards label={label} />
  );
}
