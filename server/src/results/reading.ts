import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { ApiError } from '../../../core/contract';
import type { AssignedTest, Result } from '../../../core/contract';
import { standingIn } from '../../../core/grading';
import type { Field } from '../../../core/grading';
import type { Attempt } from '../attempts/attempts';
import type { Context } from '../services';
import { fieldAroundResult, foldIfLong } from './ranks';

export async function readResult(context: Context, attempt: Attempt): Promise<Result> {
  const { id, testId, test, state, submittedAt, handedInAt } = attempt;
  if (!handedInAt || !submittedAt) {
    throw new ApiError('not_handed_in', 'Your result appears once this test has been submitted.');
  }
  const closed = context.now >= test.windowEnd;
  const { summary, field, provisional } = await context.db
    .selectFrom('results')
    .select([
      'summary',
      fieldAroundResult.as('field'),
      (closed ? hasWorkOutstanding(testId) : sql.lit(false)).as('provisional'),
    ])
    .where('attemptId', '=', id)
    .executeTakeFirstOrThrow();
  await foldIfLong(context, testId, field);
  return {
    ...summary,
    ...standingOnceClosed(field, closed),
    provisional,
    attemptId: id,
    title: test.title,
    windowEnd: test.windowEnd,
    state: state === 'auto_submitted' ? state : 'submitted',
    submittedAt: submittedAt.getTime(),
  };
}

/** By attempt id, for each attempt that the user has handed in. */
export async function readHeadlines(
  context: Context,
  userId: string,
): Promise<Map<string, AssignedTest['result']>> {
  const rows = await context.db
    .selectFrom('attempts')
    .innerJoin('results', 'results.attemptId', 'attempts.id')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select([
      'attempts.id',
      'attempts.testId',
      'windowEnd',
      'summary',
      fieldAroundResult.as('field'),
    ])
    .where('userId', '=', userId)
    .where('handedInAt', 'is not', null)
    .execute();
  const headlines = new Map<string, AssignedTest['result']>();
  for (const { id, testId, windowEnd, summary, field } of rows) {
    await foldIfLong(context, testId, field);
    const { score, totalMarks, gradingPending } = summary;
    const { rank, rankOf } = standingOnceClosed(field, context.now >= windowEnd.getTime());
    headlines.set(id, { score, totalMarks, gradingPending, rank, rankOf });
  }
  return headlines;
}

function standingOnceClosed(
  field: Field,
  closed: boolean,
): Pick<Result, 'rank' | 'rankOf' | 'percentile'> {
  return closed ? standingIn(field) : { rank: null, percentile: null, rankOf: field.total };
}

function hasWorkOutstanding(testId: string): RawBuilder<boolean> {
  return sql`(
    exists (select from results where test_id = ${testId} and grading_pending)
    or exists (
      select from attempts
      where test_id = ${testId} and started_at is not null and handed_in_at is null
    )
  )`;
}
