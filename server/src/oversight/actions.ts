import { ApiError } from '../../../core/contract';
import type { routes } from '../../../core/contract';
import { FACE_TRIES } from '../../../core/rules/limits';
import type { CountingPolicy } from '../../../core/rules/revisions';
import { lockAttempt, timesOf, updateAttempt } from '../attempts/attempts';
import type { Attempt } from '../attempts/attempts';
import { handIn } from '../attempts/handIn';
import { loadRevisions } from '../attempts/responses';
import { passCheck } from '../proctoring/checks';
import { scoreAttempt } from '../results/scoring';
import type { Context } from '../services';
import type { Call } from '../transport/handler';
import { findCapture } from './captures';

type ActionCall = Call<typeof routes.actOnAttempt>;

export async function actOnAttempt(call: ActionCall): Promise<void> {
  const { db, caller, body, now } = call;
  const attempt = await lockAttempt(call, call.params.attemptId);
  await carryOut(call, attempt);
  await db
    .insertInto('adminActions')
    .values({
      attemptId: attempt.id,
      adminId: caller.userId,
      action: body.action,
      at: new Date(now),
    })
    .execute();
}

function carryOut(call: ActionCall, attempt: Attempt): Promise<unknown> {
  switch (call.body.action) {
    case 'reset_proctor':
      return updateAttempt(call, attempt, { proctorFailCount: 0 });
    case 'reset_face':
      return updateAttempt(call, attempt, { faceFailCount: 0 });
    case 'waive_face':
      return updateAttempt(call, attempt, { faceWaivedAt: new Date(call.now) });
    case 'admit_face':
      return admitFace(call, attempt, call.body.captureId);
    case 'confirm_email':
      return confirmEmail(call, attempt);
    case 'count_late':
      return decideCounting(call, attempt, { countLate: true });
    case 'discount_late':
      return decideCounting(call, attempt, { countLate: false });
    case 'count_after_hand_in':
      return countAfterHandIn(call, attempt, call.body.lastArrivedAt);
    case 'discount_after_hand_in':
      return decideCounting(call, attempt, { countAfterHandIn: false });
    case 'hand_in':
      return handInForCandidate(call, attempt);
  }
}

/** Only the phone that took the photo is let in, just as if the photo had matched. */
async function admitFace(context: Context, attempt: Attempt, captureId: number): Promise<void> {
  if (attempt.faceFailCount < FACE_TRIES) {
    throw new ApiError('conflict', 'The face check is not holding this candidate up.');
  }
  const { deviceId } = await findCapture(context, attempt.id, captureId);
  const unlocked = await updateAttempt(context, attempt, { faceFailCount: 0 });
  await passCheck(context, unlocked, deviceId, 'face');
}

/** An address confirmed in advance would give its exams to whoever registered it first. */
async function confirmEmail({ db, now }: Context, { userId }: Attempt): Promise<void> {
  await db
    .updateTable('users')
    .set(row => ({ emailConfirmedAt: row.fn.coalesce('emailConfirmedAt', row.val(new Date(now))) }))
    .where('id', '=', userId)
    .where('passwordHash', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', 'Nobody has registered with this address yet.'),
    );
}

async function countAfterHandIn(
  context: Context,
  attempt: Attempt,
  seenUpTo: number,
): Promise<void> {
  const revisions = await loadRevisions(context, attempt.id);
  if (
    revisions.some(
      ({ arrival, receivedAt }) => arrival === 'after_hand_in' && receivedAt > seenUpTo,
    )
  ) {
    throw new ApiError(
      'conflict',
      'More answers have just arrived. Look at them before you decide.',
    );
  }
  await decideCounting(context, attempt, { countAfterHandIn: true });
}

async function decideCounting(
  context: Context,
  attempt: Attempt,
  decision: Partial<CountingPolicy>,
): Promise<void> {
  if (!attempt.startedAt) {
    throw new ApiError('not_started', 'This candidate has not started the test.');
  }
  const decided = await updateAttempt(context, attempt, decision);
  if (decided.submittedAt) {
    await scoreAttempt(context, decided);
  }
}

async function handInForCandidate(context: Context, attempt: Attempt): Promise<void> {
  const { endsAt } = timesOf(attempt);
  if (attempt.handedInAt) {
    throw new ApiError('already_submitted', 'This attempt has already been handed in.');
  }
  if (context.now < endsAt) {
    throw new ApiError('conflict', 'This candidate still has time. Wait until it runs out.');
  }
  await handIn(context, attempt, { auto: true, submittedAt: endsAt });
}
