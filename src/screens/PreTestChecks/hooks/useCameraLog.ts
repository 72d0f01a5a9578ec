import { useMutation } from '@tanstack/react-query';
import { routes } from '../../../../core/contract';
import type { LogEntry } from '../../../../core/contract';
import { useServices } from '../../../context/AppContext';

const RETRIES = 8;

/** Logs the camera's use before Start. No check waits for it, or fails with it. */
export function useCameraLog(attemptId: string): (on: boolean) => void {
  const { api, clock, newId } = useServices();
  const { mutate } = useMutation({
    mutationFn: (entry: LogEntry) =>
      api.call(routes.saveLogs, { attemptId, body: { logs: [entry] } }),
    retry: RETRIES,
  });
  return on => mutate({ id: newId(), at: clock.now(), event: on ? 'camera_on' : 'camera_off' });
}
