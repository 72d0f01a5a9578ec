import type { Result } from '../../core/contract';
import { gradeAttempt, standingsByScore } from '../../core/grading';
import { outstandingChecks } from '../../core/rules/checks';
import { takeIn } from '../../core/rules/intake';
import { EARLY_AUTO_SUBMIT_MS, FACE_TRIES, PROCTOR_TRIES } from '../../core/rules/limits';
import { outlineOf } from '../../core/rules/outline';
import { countedAnswers, newestByQuestion } from '../../core/rules/revisions';
import { deadlineFor, scheduleOf, testStateAt, windowPhase } from '../../core/rules/schedule';
import { refuse } from './accounts';
import type { FakeAttempt, FakeHandlers, FakeUser, Records } from './records';

const attemptsOf = ({ records, user }: { records: Records; user: FakeUser }) =>
  records.attempts.filter(
    ({ email, test }) => email === user.email && user.emailConfirmed && test.published,
  );

const findAttempt = (call: { records: Records; user: FakeUser; attemptId: string }) =>
  attemptsOf(call).find(({ id }) => id === call.attemptId) ?? refuse('not_found');

const checksOf = ({ passedAt, failures }: FakeAttempt) => ({
  camera: { passedAt: passedAt.camera },
  proctor: { passedAt: passedAt.proctor, attemptsLeft: PROCTOR_TRIES - failures.proctor },
  face: { passedAt: passedAt.face, attemptsLeft: FACE_TRIES - failures.face },
});

function receive(
  attempt: FakeAttempt,
  { deviceId, responses }: { deviceId: string; responses: { id: string }[] },
  now: number,
) {
  const handedIn = attempt.submittedAt !== undefined;
  const times = attempt.times ?? refuse('not_started');
  const { accepted, receipts } = takeIn(responses, {
    ...times,
    paper: attempt.test.content,
    deviceId,
    handedIn,
    receivedAt: now,
  });
  attempt.revisions.push(...accepted);
  return { receipts, handedIn };
}

function summaryOf({ test, revisions }: FakeAttempt) {
  const answers = countedAnswers(revisions, { countLate: true, countAfterHandIn: false });
  return gradeAttempt(test.content, { answers, grades: [], timeSpentSec: {} }).summary;
}

function resultOf(
  { records, now }: { records: Records; now: number },
  attempt: FakeAttempt,
): Result | null {
  const { id: attemptId, test, state, submittedAt } = attempt;
  if (submittedAt === undefined) {
    return null;
  }
  const summary = summaryOf(attempt);
  const rivals = records.attempts.filter(other => other.test === test && other.submittedAt);
  const standing = standingsByScore(rivals.map(rival => ({ ...summaryOf(rival), count: 1 }))).get(
    summary.score,
  )!;
  const withheld = now < test.content.windowEnd && { rank: null, percentile: null };
  return {
    ...test.content,
    ...summary,
    ...standing,
    ...withheld,
    attemptId,
    submittedAt,
    state: state as Result['state'],
    provisional: false,
  };
}

export const attemptHandlers: FakeHandlers = {
  assignedTests: call => ({
    tests: attemptsOf(call).map(attempt => ({
      ...attempt.test.content,
      id: attempt.test.id,
      state: testStateAt(true, attempt.test.content.windowEnd, call.now),
      outline: outlineOf(attempt.test.content),
      attempt: { ...attempt, deadline: attempt.times?.deadline ?? null },
      result: resultOf(call, attempt),
    })),
  }),

  checks: call => checksOf(findAttempt(call)),

  verifyProctor(call) {
    const attempt = findAttempt(call);
    if (attempt.failures.proctor < PROCTOR_TRIES && call.body.code === attempt.test.proctorCode) {
      attempt.passedAt.proctor = call.now;
      return checksOf(attempt);
    }
    attempt.failures.proctor = Math.min(attempt.failures.proctor + 1, PROCTOR_TRIES);
    const { attemptsLeft } = checksOf(attempt).proctor;
    return refuse(attemptsLeft > 0 ? 'wrong_code' : 'proctor_locked', { attemptsLeft });
  },

  /** Only the very same photo matches. */
  verifyFace(call) {
    const attempt = findAttempt(call);
    const passed = call.body.photo === (call.user.photo ?? refuse('photo_required'));
    if (attempt.failures.face === FACE_TRIES) {
      refuse('face_locked');
    }
    attempt.passedAt.face = passed ? call.now : null;
    attempt.failures.face += Number(!passed);
    return { passed, score: Number(passed), checks: checksOf(attempt) };
  },

  start(call) {
    const attempt = findAttempt(call);
    const { content } = attempt.test;
    const phase = windowPhase(content, call.now);
    if (phase !== 'open') {
      refuse(phase === 'upcoming' ? 'window_not_open' : 'window_closed');
    }
    if (!attempt.times) {
      if (outstandingChecks(content, attempt.passedAt, call.now).length > 0) {
        refuse('checks_required');
      }
      attempt.state = 'in_progress';
      attempt.times = { startedAt: call.now, deadline: deadlineFor(content, call.now) };
    }
    return {
      ...attempt.times,
      attemptId: attempt.id,
      paper: content,
      responses: [...newestByQuestion(attempt.revisions).values()],
    };
  },

  saveResponses: call => receive(findAttempt(call), call.body, call.now),
  saveLogs: call => findAttempt(call) && {},
  result: call => resultOf(call, findAttempt(call)) ?? refuse('not_handed_in'),

  submit(call) {
    const attempt = findAttempt(call);
    const { receipts, handedIn } = receive(attempt, call.body, call.now);
    const timeLeft = scheduleOf(attempt.test.content, attempt.times!).endsAt - call.now;
    if (!handedIn && !(call.body.auto && timeLeft > EARLY_AUTO_SUBMIT_MS)) {
      attempt.state = call.body.auto ? 'auto_submitted' : 'submitted';
      attempt.submittedAt = call.now;
    }
    return { receipts, result: resultOf(call, attempt) };
  },
};
