import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { ApiError, gradeSchema } from '../../../core/contract';
import type { AnswerToGrade, GradingProgress, ReplyOf, routes } from '../../../core/contract';
import { isGradedByStaff } from '../../../core/grading';
import { asText } from '../../../core/rules/answers';
import { lockAttempt } from '../attempts/attempts';
import { scoreAttempt } from '../results/scoring';
import type { Context } from '../services';
import type { Call, SignedInContext } from '../transport/handler';
import { noSuchTest } from '../authoring/reading';
import { userName } from './queries';

type NumberedQuestion = Omit<GradingProgress, keyof Counts>;
type Counts = Pick<GradingProgress, 'answerCount' | 'gradedCount'>;
type Place = Omit<AnswerToGrade, 'displayName' | 'email' | 'text' | 'grade'>;

const NO_ANSWERS: Counts = { answerCount: 0, gradedCount: 0 };
const counts = sql`count(*) as answer_count, count(*) filter (where graded) as graded_count`;

/** The written answers that count, in a test's closed attempts. */
function writtenAnswers(testId: string, questions: NumberedQuestion[]): RawBuilder<unknown> {
  const revisionId = sql`(results.written_answers ->> asked.id::text)::uuid`;
  return sql`(
    select results.attempt_id, asked.id as question_id, ${revisionId} as revision_id,
      grades.marks is not null as graded
    from results
    join unnest(${questions.map(({ questionId }) => questionId)}::uuid[]) as asked (id)
      on ${revisionId} is not null
    left join grades on (grades.attempt_id, grades.question_id, grades.revision_id)
      = (results.attempt_id, asked.id, ${revisionId})
    where results.test_id = ${testId}
  )`;
}

export async function readProgress(
  call: Call<typeof routes.gradingProgress>,
): Promise<GradingProgress[]> {
  const { testId } = call.params;
  const questions = await listWrittenQuestions(call, testId);
  const { rows } = await sql<Counts & { questionId: string }>`
    select question_id, ${counts} from ${writtenAnswers(testId, questions)} as answers
    group by question_id
  `.execute(call.db);
  return questions.map(question => ({
    ...question,
    ...(rows.find(({ questionId }) => questionId === question.questionId) ?? NO_ANSWERS),
  }));
}

/** Answers come in the order of their attempts' ids, which is stable and favours no name. */
export async function readAnswerToGrade(
  call: Call<typeof routes.answerToGrade>,
): Promise<ReplyOf<typeof routes.answerToGrade>> {
  const { testId, questionId } = call.params;
  const question = await findWrittenQuestion(call, testId, questionId);
  const first = (condition: RawBuilder<unknown>, order: RawBuilder<unknown>): RawBuilder<string> =>
    sql`(select attempt_id from queue where ${condition} order by ${order} limit 1)`;
  const isEarlier = sql`attempt_id < chosen.attempt_id`;
  const { rows } = await sql<Counts & Place>`
    with queue as ${writtenAnswers(testId, [question])}, chosen as (
      select * from queue
      order by attempt_id = ${call.body.attemptId ?? null} desc, graded, attempt_id limit 1
    )
    select chosen.attempt_id, chosen.revision_id, totals.*,
      (select count(*) + 1 from queue where ${isEarlier}) as position,
      ${first(isEarlier, sql`attempt_id desc`)} as previous_id,
      ${first(sql`attempt_id > chosen.attempt_id`, sql`attempt_id`)} as next_id,
      ${first(sql`not graded and attempt_id <> chosen.attempt_id`, sql`${isEarlier}, attempt_id`)}
        as next_ungraded_id
    from chosen, (select ${counts} from queue) as totals
  `.execute(call.db);
  const place = rows.at(0);
  return {
    question: { ...question, ...(place ?? NO_ANSWERS) },
    answer: place ? await readAnswer(call, questionId, place) : null,
  };
}

export async function gradeAnswer(call: Call<typeof routes.gradeAnswer>): Promise<void> {
  const { db, caller, now } = call;
  const { attemptId, questionId } = call.params;
  const { revisionId, marks } = call.body;
  const attempt = await lockAttempt(call, attemptId);
  const question = await findWrittenQuestion(call, attempt.testId, questionId);
  const issue = gradeSchema(question.marks).safeParse(marks).error?.issues[0];
  if (issue) {
    throw new ApiError('invalid_request', issue.message, { field: 'marks' });
  }
  const result = await db
    .selectFrom('results')
    .select('writtenAnswers')
    .where('attemptId', '=', attemptId)
    .executeTakeFirst();
  if (result?.writtenAnswers[questionId] !== revisionId) {
    throw new ApiError('conflict', 'This answer has changed. Read it again before you grade it.');
  }

  const grade = { marks, gradedBy: caller.userId, gradedAt: new Date(now) };
  await db
    .insertInto('grades')
    .values({ attemptId, questionId, revisionId, ...grade })
    .onConflict(conflict =>
      conflict.columns(['attemptId', 'questionId', 'revisionId']).doUpdateSet(grade),
    )
    .execute();
  await scoreAttempt(call, attempt);
}

async function readAnswer(
  { db }: Context,
  questionId: string,
  place: Place,
): Promise<AnswerToGrade> {
  const { attemptId, revisionId } = place;
  const { value, ...candidate } = await db
    .selectFrom('responses')
    .innerJoin('attempts', 'attempts.id', 'responses.attemptId')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .select(['value', 'displayName', 'email'])
    .where(({ and }) => and({ attemptId, questionId, 'responses.id': revisionId }))
    .executeTakeFirstOrThrow();
  const grade = await db
    .selectFrom('grades')
    .leftJoin('users', 'users.id', 'grades.gradedBy')
    .select(['marks', 'gradedAt', userName.as('adminName')])
    .where(({ and }) => and({ attemptId, questionId, revisionId }))
    .executeTakeFirst();
  return {
    ...place,
    ...candidate,
    text: asText(value),
    grade: grade ? { ...grade, at: grade.gradedAt.getTime() } : null,
  };
}

async function listWrittenQuestions(
  { db, caller }: SignedInContext,
  testId: string,
): Promise<NumberedQuestion[]> {
  const { sections } = await db
    .selectFrom('tests')
    .select('sections')
    .where('id', '=', testId)
    .where('institutionId', '=', caller.institutionId)
    .executeTakeFirstOrThrow(noSuchTest);
  return sections
    .flatMap(section => section.questions)
    .map((question, index) => ({ ...question, questionId: question.id, number: index + 1 }))
    .filter(isGradedByStaff);
}

async function findWrittenQuestion(
  context: SignedInContext,
  testId: string,
  questionId: string,
): Promise<NumberedQuestion> {
  const questions = await listWrittenQuestions(context, testId);
  const question = questions.find(written => written.questionId === questionId);
  if (!question) {
    throw new ApiError('not_found', 'Only paragraph and long answers are graded by hand.');
  }
  return question;
}
