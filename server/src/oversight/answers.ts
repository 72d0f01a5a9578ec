import { ADMIN_PAGE_SIZE } from '../../../core/contract';
import type { ReplyOf, ReviewedAnswer, routes } from '../../../core/contract';
import { roundedSum } from '../../../core/grading/exact';
import { markAnswer } from '../../../core/grading/markAnswer';
import { countedAnswers } from '../../../core/rules/revisions';
import { findAttempt } from '../attempts/attempts';
import { loadRevisions } from '../attempts/responses';
import type { Call } from '../transport/handler';

export async function readAnswers(
  call: Call<typeof routes.candidateAnswers>,
): Promise<ReplyOf<typeof routes.candidateAnswers>> {
  const { db, papers, params, body } = call;
  const attempt = await findAttempt(call, params.attemptId);
  if (!attempt.startedAt) {
    return { total: 0, answers: [] };
  }
  const { sections } = await papers.ofStartedTest(db, attempt.testId);
  const questions = sections.flatMap(section => section.questions);
  const revisions = await loadRevisions(call, attempt.id);
  const counted = countedAnswers(revisions, attempt);
  const grades = await db
    .selectFrom('grades')
    .select(['questionId', 'revisionId', 'marks'])
    .where('attemptId', '=', attempt.id)
    .execute();

  const offset = body.page * ADMIN_PAGE_SIZE;
  const page = questions.slice(offset, offset + ADMIN_PAGE_SIZE);
  const answers = page.map((question, index): ReviewedAnswer => {
    const answer = counted.get(question.id);
    const value = answer?.value ?? null;
    const grade = grades.find(
      ({ questionId, revisionId }) => questionId === question.id && revisionId === answer?.id,
    );
    const { verdict, earned } = markAnswer(question, value, grade?.marks);
    return {
      number: offset + index + 1,
      question,
      value,
      marks: verdict === 'ungraded' ? null : roundedSum([earned]),
      latecomers: revisions.flatMap(({ questionId, arrival, ...revision }) =>
        questionId === question.id && arrival !== 'on_time'
          ? { arrival, value: revision.value, counted: revision.id === answer?.id }
          : [],
      ),
    };
  });
  return { total: questions.length, answers };
}
