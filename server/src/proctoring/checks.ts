import { ApiError } from '../../../core/contract';
import type { Checks } from '../../../core/contract';
import { outstandingChecks, requiredChecks } from '../../../core/rules/checks';
import type { Check } from '../../../core/rules/checks';
import { FACE_TRIES, PROCTOR_TRIES } from '../../../core/rules/limits';
import { requireEnterable, updateAttempt } from '../attempts/attempts';
import type { Attempt } from '../attempts/attempts';
import { deviceStanding } from '../attempts/devices';
import type { DeviceStanding } from '../attempts/devices';
import type { Context } from '../services';

/** Refuses unless the test has this check, and could be started after it. */
export function requireCheckable(attempt: Attempt, check: Check, now: number): void {
  requireEnterable(attempt, now);
  if (!requiredChecks(attempt.test).includes(check)) {
    throw new ApiError('conflict', `This test has no ${check} check.`);
  }
}

export async function readChecks(
  context: Context,
  attempt: Attempt,
  deviceId: string,
): Promise<Checks> {
  return presentChecks(attempt, await deviceStanding(context, attempt, deviceId));
}

/** The caller holds the attempt's lock. */
export async function passCheck(
  context: Context,
  attempt: Attempt,
  deviceId: string,
  check: Check,
): Promise<Checks> {
  const { db, now } = context;
  const pass = { [`${check}PassedAt`]: new Date(now) };
  await db
    .insertInto('attemptDevices')
    .values({ attemptId: attempt.id, deviceId, ...pass })
    .onConflict(conflict => conflict.columns(['attemptId', 'deviceId']).doUpdateSet(pass))
    .execute();

  const standing = await deviceStanding(context, attempt, deviceId);
  const outstanding = outstandingChecks(attempt.test, standing.passedAt, now);
  if (attempt.state === 'not_started' && outstanding.length === 0) {
    await updateAttempt(context, attempt, { state: 'checks_passed' });
  }
  return presentChecks(attempt, standing);
}

function presentChecks(attempt: Attempt, { passedAt }: DeviceStanding): Checks {
  return {
    camera: { passedAt: passedAt.camera },
    proctor: { passedAt: passedAt.proctor, attemptsLeft: PROCTOR_TRIES - attempt.proctorFailCount },
    face: { passedAt: passedAt.face, attemptsLeft: FACE_TRIES - attempt.faceFailCount },
  };
}
