import type { UseQueryResult } from '@tanstack/react-query';
import { routes } from '../../../../core/contract';
import type { Result } from '../../../../core/contract';
import { MINUTE_MS } from '../../../../core/rules/limits';
import { useServices } from '../../../context/AppContext';
import { useApiQuery } from '../../../hooks/useApi';

const SOONEST_MS = 2000;

/** Asks again when the window closes, and for as long as the result can still move. */
export function useResult(attemptId: string): UseQueryResult<Result> {
  const { clock } = useServices();

  function nextLookIn(result?: Result): number | false {
    if (result?.rank === null) {
      return Math.min(Math.max(result.windowEnd - clock.now(), SOONEST_MS), MINUTE_MS);
    }
    return result?.provisional ? MINUTE_MS : false;
  }

  return useApiQuery(
    routes.result,
    { attemptId },
    { refetchInterval: ({ state }) => nextLookIn(state.data) },
  );
}
