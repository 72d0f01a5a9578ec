import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { routes } from '../../core/contract';
import type { ExamDesk } from '../services/attempt/examDesk';
import { queryKeyFor } from './useApi';

/** A hand-in's own reply has the result, so Results opens without another call. */
export function useInstantResults(desk: ExamDesk): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      desk.state.subscribe(({ latestResult }, previous) => {
        if (latestResult && latestResult !== previous.latestResult) {
          const { attemptId } = latestResult;
          queryClient.setQueryData(queryKeyFor(routes.result, { attemptId }), latestResult);
          void queryClient.invalidateQueries({ queryKey: queryKeyFor(routes.assignedTests, {}) });
        }
      }),
    [desk, queryClient],
  );
}
