import type { ReplyOf, routes } from '../../../core/contract';
import { takeIn } from '../../../core/rules/intake';
import { inTransaction } from '../services';
import { requireLiveSession } from '../sessions/authenticate';
import type { Call } from '../transport/handler';
import { lockAttempt, updateAttempt } from './attempts';
import { receiveRevisions } from './receive';
import { loadNewestRevisions } from './responses';

type SaveCall = Call<typeof routes.saveResponses>;
type Saved = ReplyOf<typeof routes.saveResponses>;

export async function saveResponses(call: SaveCall): Promise<Saved> {
  const saved = await storeBatch(call);
  if (!call.body.heldIds) {
    return saved;
  }
  const held = new Set(call.body.heldIds);
  const newest = await loadNewestRevisions(call, call.params.attemptId);
  return { ...saved, missing: newest.filter(({ id }) => !held.has(id)) };
}

async function storeBatch(call: SaveCall): Promise<Saved> {
  const { admissions, papers, routineSaves, db, caller, params, body, now } = call;
  const { deviceId } = body;
  const { testId, ...times } = await admissions.require(call, params.attemptId, deviceId);
  const paper = await papers.ofStartedTest(db, testId);
  const { receipts, accepted, aheadOfSchedule } = takeIn(body.responses, {
    ...times,
    paper,
    deviceId,
    handedIn: false,
    receivedAt: now,
  });

  const isRoutine = !aheadOfSchedule && accepted.every(({ arrival }) => arrival === 'on_time');
  const save = {
    ...params,
    sessionId: caller.sessionId,
    receivedAt: new Date(now),
    revisions: accepted,
  };
  if (isRoutine && (await routineSaves.storeIfRunning(save))) {
    return { receipts, handedIn: false };
  }
  return inTransaction(call, saveUnderLock);
}

async function saveUnderLock(call: SaveCall): Promise<Saved> {
  await requireLiveSession(call, call.caller);
  const attempt = await lockAttempt(call, call.params.attemptId);
  const receipts = await receiveRevisions(call, attempt, call.body);
  await updateAttempt(call, attempt, { lastContactAt: new Date(call.now) });
  return { receipts, handedIn: attempt.handedInAt !== null };
}
