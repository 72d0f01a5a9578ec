import { ApiError } from '../../../core/contract';
import type { CandidateRecord, Latecomers, routes } from '../../../core/contract';
import { CHECK_LIFETIME_MS, FACE_TRIES } from '../../../core/rules/limits';
import { scheduleOf } from '../../../core/rules/schedule';
import { findAttempt, timesOf } from '../attempts/attempts';
import type { Attempt } from '../attempts/attempts';
import { loadRevisions } from '../attempts/responses';
import type { StoredRevision } from '../attempts/responses';
import { toInstant } from '../database/columns';
import { scoreUnder } from '../results/scoring';
import type { Context } from '../services';
import type { Call } from '../transport/handler';
import { readCandidates } from './candidates';
import { findOverseenTest } from './queries';

const DECISION_BY_ARRIVAL = { late: 'countLate', after_hand_in: 'countAfterHandIn' } as const;

export async function readRecord(
  call: Call<typeof routes.candidateRecord>,
): Promise<CandidateRecord> {
  const { db } = call;
  const attempt = await findAttempt(call, call.params.attemptId);
  const test = await findOverseenTest(call, attempt.testId);
  const [candidate] = await readCandidates(call, test, [attempt.id]);
  if (!candidate) {
    throw new ApiError('not_found', 'This candidate has been removed from the test.');
  }
  const { lastCaptureId } = await db
    .selectFrom('faceCaptures')
    .select(db.fn.max<number | null>('id').as('lastCaptureId'))
    .where('attemptId', '=', attempt.id)
    .executeTakeFirstOrThrow();

  const revisions = await loadRevisions(call, attempt.id);
  const latecomers: Latecomers[] = [];
  for (const arrival of ['late', 'after_hand_in'] as const) {
    const arrivals = revisions.filter(revision => revision.arrival === arrival);
    if (arrivals.length > 0) {
      latecomers.push(await weighLatecomers(call, attempt, arrival, arrivals));
    }
  }
  const isWaived = call.now - (toInstant(attempt.faceWaivedAt) ?? 0) <= CHECK_LIFETIME_MS;
  return {
    ...candidate,
    test,
    startedAt: toInstant(attempt.startedAt),
    deadline: toInstant(attempt.endsAt),
    proctorFailCount: attempt.proctorFailCount,
    faceFailCount: attempt.faceFailCount,
    lastCaptureId,
    mayWaiveFace:
      attempt.test.faceCheckRequired &&
      !attempt.submittedAt &&
      call.now < attempt.test.windowEnd &&
      attempt.faceFailCount < FACE_TRIES &&
      !isWaived,
    latecomers,
  };
}

async function weighLatecomers(
  context: Context,
  attempt: Attempt,
  arrival: Latecomers['arrival'],
  arrivals: StoredRevision[],
): Promise<Latecomers> {
  const paper = await context.papers.ofStartedTest(context.db, attempt.testId);
  const { questions } = scheduleOf(paper, timesOf(attempt));
  const handedInAt = arrival === 'after_hand_in' ? toInstant(attempt.handedInAt) : null;
  const placed = [...questions.values()].flatMap(({ question, number, span }) =>
    arrivals
      .filter(({ questionId }) => questionId === question.id)
      .map(({ receivedAt }) => ({ number, delayMs: receivedAt - (handedInAt ?? span.closesAt) })),
  );
  const decision = DECISION_BY_ARRIVAL[arrival];
  return {
    arrival,
    questionNumbers: [...new Set(placed.map(({ number }) => number))],
    delayMs: Math.max(...placed.map(({ delayMs }) => delayMs)),
    lastArrivedAt: Math.max(...arrivals.map(({ receivedAt }) => receivedAt)),
    counted: attempt[decision],
    scoreWith: await scoreUnder(context, attempt, { ...attempt, [decision]: true }),
    scoreWithout: await scoreUnder(context, attempt, { ...attempt, [decision]: false }),
  };
}
