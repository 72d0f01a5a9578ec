import type { ReplyOf, routes } from '../../../core/contract';
import { EARLY_AUTO_SUBMIT_MS, GRACE_MS } from '../../../core/rules/limits';
import { readResult } from '../results/reading';
import { scoreAttempt } from '../results/scoring';
import type { Context } from '../services';
import type { Call } from '../transport/handler';
import { lockAttempt, timesOf, updateAttempt } from './attempts';
import type { Attempt } from './attempts';
import { wasReplaced } from './devices';
import { raiseFlag } from './journal';
import { receiveLogs, receiveRevisions } from './receive';

/** Longer than the app waits for any hand-in to travel. */
const LONGEST_TRANSIT_MS = 45_000;

interface HandIn {
  auto: boolean;
  submittedAt: number;
  timeSpentSec?: Record<string, number>;
}

export async function submitAttempt(
  call: Call<typeof routes.submit>,
): Promise<ReplyOf<typeof routes.submit>> {
  const { admissions, body, now } = call;
  const attempt = await lockAttempt(call, call.params.attemptId);
  const timeLeft = attempt.handedInAt ? 0 : timesOf(attempt).endsAt - now;
  // Once time is up any phone may hand in, but only one that passed the checks may bring answers.
  if (timeLeft > 0 || body.responses.length > 0) {
    await admissions.require(call, attempt.id, body.deviceId);
  }
  const receipts = await receiveRevisions(call, attempt, body);

  const carriesOn = body.auto && timeLeft > EARLY_AUTO_SUBMIT_MS;
  const wouldClose = !carriesOn && !attempt.handedInAt;
  // The phone reports a slow clock too, but only if it is still running when the reply comes.
  if (wouldClose && timeLeft > -GRACE_MS && now - call.sentAt > LONGEST_TRANSIT_MS) {
    await raiseFlag(call, attempt.id, 'clock_jump');
  }
  // A phone left running must not close the door on the one that the candidate moved to.
  const unasked = body.auto && !body.otherDeviceGone;
  const awaitsOtherDevice =
    wouldClose && unasked && (await wasReplaced(call, attempt.id, body.deviceId));
  const closesNow = wouldClose && !awaitsOtherDevice;
  await receiveLogs(
    call,
    attempt.id,
    body.logs.filter(({ event }) => closesNow || event !== 'submit'),
  );
  if (carriesOn) {
    await raiseFlag(call, attempt.id, 'clock_jump');
    return { receipts, result: null };
  }
  if (awaitsOtherDevice) {
    return { receipts, result: null, awaitsOtherDevice };
  }
  return { receipts, result: await readResult(call, await handIn(call, attempt, body)) };
}

/** Closes and scores a locked attempt. Only the first hand-in changes anything. */
export async function handIn(
  context: Context,
  attempt: Attempt,
  { auto, submittedAt, timeSpentSec = {} }: HandIn,
): Promise<Attempt> {
  if (attempt.handedInAt) {
    return attempt;
  }
  const { startedAt, endsAt } = timesOf(attempt);
  const closed = await updateAttempt(context, attempt, {
    state: auto ? 'auto_submitted' : 'submitted',
    submittedAt: new Date(Math.min(Math.max(submittedAt, startedAt), context.now, endsAt)),
    handedInAt: new Date(context.now),
    timeSpentSec: JSON.stringify(timeSpentSec),
  });
  await scoreAttempt(context, closed);
  return closed;
}
