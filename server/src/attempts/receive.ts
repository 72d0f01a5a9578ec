import { isDeepStrictEqual } from 'node:util';
import type { FlagKind, LogEntry, Receipt } from '../../../core/contract';
import { takeIn } from '../../../core/rules/intake';
import { newestByQuestion } from '../../../core/rules/revisions';
import type { Arrival, ReceivedRevision } from '../../../core/rules/revisions';
import { scoreAttempt } from '../results/scoring';
import type { Context } from '../services';
import { timesOf, updateAttempt } from './attempts';
import type { Attempt } from './attempts';
import { logEvents, raiseFlag } from './journal';
import { loadRevisions, storeRevisions } from './responses';

const FLAG_BY_ARRIVAL: Partial<Record<Arrival, FlagKind>> = {
  late: 'late_answers',
  after_hand_in: 'answers_after_hand_in',
};

/** Stores a batch in whatever state the attempt is, and flags what came out of time. Needs its lock. */
export async function receiveRevisions(
  context: Context,
  attempt: Attempt,
  { deviceId, responses }: { deviceId: string; responses: { id: string }[] },
): Promise<Receipt[]> {
  const { receipts, accepted, aheadOfSchedule } = takeIn(responses, {
    ...timesOf(attempt),
    paper: await context.papers.ofStartedTest(context.db, attempt.testId),
    deviceId,
    handedIn: attempt.handedInAt !== null,
    receivedAt: context.now,
  });
  const news = await withoutStaleLatecomers(context, attempt, accepted);
  await storeRevisions(context, attempt.id, news);
  if (news.length > 0 && attempt.submittedAt) {
    // The admin's yes covered what had arrived by then. Left standing, it would let answers be tried out.
    await scoreAttempt(context, await updateAttempt(context, attempt, { countAfterHandIn: false }));
  }

  const flags = new Set(news.flatMap(({ arrival }) => FLAG_BY_ARRIVAL[arrival] ?? []));
  if (aheadOfSchedule) {
    flags.add('clock_jump');
  }
  for (const flag of flags) {
    await raiseFlag(context, attempt.id, flag);
  }
  return receipts;
}

export async function receiveLogs(
  context: Context,
  attemptId: string,
  logs: LogEntry[],
): Promise<void> {
  const events = logs.flatMap(({ event, ...entry }) =>
    event === 'clock_jump' ? [] : { ...entry, event },
  );
  await logEvents(context, attemptId, events);
  if (events.length < logs.length) {
    await raiseFlag(context, attemptId, 'clock_jump');
  }
}

/** A repeat, a replaced revision or a mere mark for review is no cause for a flag. */
async function withoutStaleLatecomers(
  context: Context,
  attempt: Attempt,
  arrivals: ReceivedRevision[],
): Promise<ReceivedRevision[]> {
  const isOnTime = (revision: ReceivedRevision): boolean => revision.arrival === 'on_time';
  if (arrivals.every(isOnTime)) {
    return arrivals;
  }
  const stored = await loadRevisions(context, attempt.id);
  const before = newestByQuestion(stored);
  // Of two copies of one revision the earlier in this list wins, which is the stored one.
  const after = newestByQuestion([...stored, ...arrivals]);
  const untouched = { value: null, updatedAt: timesOf(attempt).startedAt };

  function changesAnswer(revision: ReceivedRevision): boolean {
    const { value, updatedAt } = before.get(revision.questionId) ?? untouched;
    const onlyMarks = revision.updatedAt <= updatedAt && isDeepStrictEqual(revision.value, value);
    return after.get(revision.questionId) === revision && !onlyMarks;
  }
  return arrivals.filter(revision => isOnTime(revision) || changesAnswer(revision));
}
