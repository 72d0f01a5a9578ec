import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { InputOf, ReplyOf, Route } from '../../core/contract';
import { useApiQuery } from './useApi';

const REFRESH_EVERY_MS = 5000;

/** Refreshes itself while its screen is on top, and keeps its rows while a new page loads. */
export function useLiveQuery<R extends Route>(
  route: R,
  input: InputOf<R>,
): UseQueryResult<ReplyOf<R>> {
  return useApiQuery(route, input, {
    enabled: useIsFocused(),
    staleTime: 0,
    // Refreshing with no data would keep swapping the error for a skeleton.
    refetchInterval: ({ state }) => state.data !== undefined && REFRESH_EVERY_MS,
    placeholderData: keepPreviousData,
  });
}
