import { ApiError, PROCTOR_LOCKED_MESSAGE } from '../../../core/contract';
import type { Checks, routes } from '../../../core/contract';
import { PROCTOR_TRIES } from '../../../core/rules/limits';
import { lockAttempt, updateAttempt } from '../attempts/attempts';
import { logEvents } from '../attempts/journal';
import { isSameSecret } from '../secrets';
import type { Call } from '../transport/handler';
import { passCheck, requireCheckable } from './checks';
import { hashProctorCode } from './proctorCode';

type ProctorCall = Call<typeof routes.verifyProctor>;

export async function verifyProctor(call: ProctorCall): Promise<Checks | ApiError> {
  const { params, body, now } = call;
  const attempt = await lockAttempt(call, params.attemptId);
  requireCheckable(attempt, 'proctor', now);
  if (attempt.proctorFailCount >= PROCTOR_TRIES) {
    throw locked();
  }

  const isRight = await isCodeOf(call, attempt.testId);
  await logEvents(call, attempt.id, [{ event: isRight ? 'proctor_ok' : 'proctor_fail', at: now }]);
  if (isRight) {
    return passCheck(call, attempt, body.deviceId, 'proctor');
  }

  const proctorFailCount = attempt.proctorFailCount + 1;
  await updateAttempt(call, attempt, { proctorFailCount });
  const attemptsLeft = PROCTOR_TRIES - proctorFailCount;
  return attemptsLeft > 0
    ? new ApiError('wrong_code', 'That code is not right.', { attemptsLeft })
    : locked();
}

async function isCodeOf({ db, secrets, body }: ProctorCall, testId: string): Promise<boolean> {
  const { proctorCodeHash } = await db
    .selectFrom('tests')
    .select('proctorCodeHash')
    .where('id', '=', testId)
    .executeTakeFirstOrThrow();
  return (
    proctorCodeHash !== null &&
    isSameSecret(proctorCodeHash, hashProctorCode(secrets, testId, body.code))
  );
}

function locked(): ApiError {
  return new ApiError('proctor_locked', PROCTOR_LOCKED_MESSAGE, { attemptsLeft: 0 });
}
