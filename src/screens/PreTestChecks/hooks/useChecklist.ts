import type { UseQueryResult } from '@tanstack/react-query';
import type { AssignedTest, Checks } from '../../../../core/contract';
import { outstandingChecks, requiredChecks } from '../../../../core/rules/checks';
import type { Check } from '../../../../core/rules/checks';
import { useChecks } from '../../../hooks/useChecks';
import { useFrontCamera } from '../../../hooks/useFrontCamera';
import type { FrontCamera } from '../../../hooks/useFrontCamera';
import { useServerTime } from '../../../hooks/useServerTime';
import { useCameraLog } from './useCameraLog';

export interface Checklist {
  attemptId: string;
  required: Check[];
  outstanding: Check[];
  checks: UseQueryResult<Checks>;
  camera: FrontCamera;
}

/** What the body of each step is given. */
export interface StepBodyProps extends Pick<Checklist, 'attemptId' | 'camera'> {
  checks: Checks;
}

export function useChecklist(test: AssignedTest): Checklist {
  const attemptId = test.attempt.id;
  const required = requiredChecks(test);
  const checks = useChecks(attemptId, required.length > 0);
  const camera = useFrontCamera(useCameraLog(attemptId));

  const passedAt = {
    // Permission taken back after the preview undoes it.
    camera: camera.isPermitted ? (checks.data?.camera.passedAt ?? null) : null,
    proctor: checks.data?.proctor.passedAt ?? null,
    face: checks.data?.face.passedAt ?? null,
  };
  const outstandingNames = useServerTime(now => outstandingChecks(test, passedAt, now).join());
  const outstanding = required.filter(check => outstandingNames.includes(check));
  return { attemptId, required, outstanding, checks, camera };
}
