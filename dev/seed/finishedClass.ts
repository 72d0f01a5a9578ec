import { randomUUID } from 'node:crypto';
import type { KeyedQuestion } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { lockAttemptAsServer, updateAttempt } from '../../server/src/attempts/attempts';
import { handIn } from '../../server/src/attempts/handIn';
import { storeRevisions } from '../../server/src/attempts/responses';
import { inTransaction } from '../../server/src/services';
import type { Context } from '../../server/src/services';
import { classmates } from './classmates';
import { imagineSitting } from './imaginedSitting';
import { insertAssignment, insertUser } from './records';

const UNGRADED_EVERY = 16;

/** Has the given users and 200 classmates sit a test. The same seat always earns the same score. */
export async function seedFinishedClass(
  context: Context,
  testId: string,
  userIds: string[],
): Promise<void> {
  const { sections } = await context.papers.ofStartedTest(context.db, testId);
  const questions = sections.flatMap(section => section.questions);
  const others = await Promise.all(classmates.map(classmate => insertUser(context, classmate)));
  await Promise.all(
    [...userIds, ...others.map(({ id }) => id)].map((userId, seat) =>
      inTransaction(context, async transaction =>
        sit(transaction, await insertAssignment(transaction, testId, userId), questions, seat),
      ),
    ),
  );
}

async function sit(
  context: Context,
  attemptId: string,
  questions: KeyedQuestion[],
  seat: number,
): Promise<void> {
  const assigned = await lockAttemptAsServer(context, attemptId);
  const { windowStart, durationMin } = assigned.test;
  const startedAt = windowStart + seat * 3000;
  const deadline = startedAt + durationMin * MINUTE_MS;
  const deviceId = randomUUID();
  const { answers, secondsTaken } = imagineSitting(questions, durationMin * 60, seat);
  const revisions = answers.map((answer, counter) => ({
    ...answer,
    id: randomUUID(),
    deviceId,
    counter,
    arrival: 'on_time' as const,
    markedForReview: false,
    updatedAt: startedAt + answer.atSecond * 1000,
  }));
  const submittedAt = startedAt + secondsTaken * 1000;
  const atHandIn = { ...context, now: submittedAt };

  const started = await updateAttempt(context, assigned, {
    state: 'in_progress',
    assignedAt: new Date(windowStart),
    startedAt: new Date(startedAt),
    deadline: new Date(deadline),
    endsAt: new Date(deadline),
  });
  await storeRevisions(atHandIn, attemptId, revisions);
  for (const { questionId, id: revisionId, staffMarks: marks } of revisions) {
    if (marks !== null && seat % UNGRADED_EVERY !== 1) {
      await context.db
        .insertInto('grades')
        .values({ attemptId, questionId, revisionId, marks, gradedAt: new Date(context.now) })
        .execute();
    }
  }
  await handIn(atHandIn, started, { auto: submittedAt === deadline, submittedAt });
}
