import { useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { routes } from '../../core/contract';
import type { Checks } from '../../core/contract';
import { useServices } from '../context/AppContext';
import { queryKeyFor, useApiQuery } from './useApi';

const POLL_MS = 20_000;
const LOCKED_POLL_MS = 5000;

/** Where this device stands. It is watched, since the admin may clear or excuse a check. */
export function useChecks(attemptId: string, enabled: boolean = true): UseQueryResult<Checks> {
  const { deviceId } = useServices();
  return useApiQuery(
    routes.checks,
    { attemptId, body: { deviceId } },
    {
      enabled,
      staleTime: 0,
      refetchInterval: ({ state: { data } }) =>
        data?.proctor.attemptsLeft === 0 || data?.face.attemptsLeft === 0
          ? LOCKED_POLL_MS
          : POLL_MS,
    },
  );
}

/** Shows the standing that a check replied with, without waiting to fetch it again. */
export function useShowChecks(attemptId: string): (checks: Checks) => void {
  const { deviceId } = useServices();
  const queryClient = useQueryClient();
  return checks =>
    queryClient.setQueryData(queryKeyFor(routes.checks, { attemptId, body: { deviceId } }), checks);
}
