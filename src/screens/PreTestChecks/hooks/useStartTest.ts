import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../context/AppContext';
import { useExamDesk } from '../../../hooks/useUser';
import { useStack } from '../../../navigation/stack';

interface StartTest {
  start(): void;
  isStarting: boolean;
  failure: Error | null;
}

export function useStartTest(attemptId: string): StartTest {
  const { foregroundService } = useServices().ports;
  const desk = useExamDesk();
  const stack = useStack();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await foregroundService.requestPermission();
      await desk.start(attemptId);
    },
    // A refusal means that a check has lapsed or the test has changed.
    onError() {
      void queryClient.invalidateQueries();
    },
  });
  return {
    start: () => mutate(undefined, { onSuccess: () => stack.replace('Exam', { attemptId }) }),
    isStarting: isPending,
    failure: error,
  };
}
