import { gradeAttempt, isGradedByStaff } from '../../../core/grading';
import type { GradedAttempt } from '../../../core/grading';
import { countedAnswers } from '../../../core/rules/revisions';
import type { CountingPolicy } from '../../../core/rules/revisions';
import type { Attempt } from '../attempts/attempts';
import { loadRevisions } from '../attempts/responses';
import type { Context } from '../services';

/** Scores a closed attempt from what is stored, replacing any earlier result. Needs its lock. */
export async function scoreAttempt(context: Context, attempt: Attempt): Promise<void> {
  const { summary, writtenAnswers } = await gradeStored(context, attempt, attempt);
  await context.db
    .insertInto('results')
    .values({
      attemptId: attempt.id,
      testId: attempt.testId,
      score: summary.score,
      gradingPending: summary.gradingPending,
      writtenAnswers: JSON.stringify(writtenAnswers),
      summary: JSON.stringify(summary),
    })
    .onConflict(conflict =>
      conflict.column('attemptId').doUpdateSet(({ ref }) => ({
        score: ref('excluded.score'),
        gradingPending: ref('excluded.gradingPending'),
        writtenAnswers: ref('excluded.writtenAnswers'),
        summary: ref('excluded.summary'),
      })),
    )
    .execute();
}

/** What the attempt would score under another policy. Stores nothing. */
export async function scoreUnder(
  context: Context,
  attempt: Attempt,
  policy: CountingPolicy,
): Promise<number> {
  return (await gradeStored(context, attempt, policy)).summary.score;
}

async function gradeStored(
  context: Context,
  { id, testId, timeSpentSec }: Attempt,
  policy: CountingPolicy,
): Promise<GradedAttempt> {
  const { db, papers } = context;
  const revisions = await loadRevisions(context, id);
  // A phone that was replaced may have spent longer on a question than the one that handed in.
  const longestSec = { ...timeSpentSec };
  for (const { questionId, timeSpentSec: seconds } of revisions) {
    longestSec[questionId] = Math.max(longestSec[questionId] ?? 0, seconds);
  }
  const paper = await papers.ofStartedTest(db, testId);
  const hasEssays = paper.sections.some(({ questions }) => questions.some(isGradedByStaff));
  return gradeAttempt(paper, {
    answers: countedAnswers(revisions, policy),
    grades: hasEssays
      ? await db
          .selectFrom('grades')
          .select(['questionId', 'revisionId', 'marks'])
          .where('attemptId', '=', id)
          .execute()
      : [],
    timeSpentSec: longestSec,
  });
}
