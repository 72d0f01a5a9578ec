import { routes } from '../../../core/contract';
import type { Revision } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { seedFinishedClass } from '../../../dev/seed/finishedClass';
import { calculusQuiz } from '../../../dev/seed/sampleTests';
import { countStanding } from '../../../test/support/countStanding';
import { revisionOf, sampleExam } from '../../../test/support/sampleExam';
import { wrongOption } from '../../../test/support/scripts';
import { worldForFile } from '../../../test/support/worldForFile';
import { closeAbandonedAttempts } from '../attempts/abandoned';
import { lockAttemptAsServer } from '../attempts/attempts';
import { inTransaction } from '../services';
import { readStandings } from './ranks';
import { readResult } from './reading';
import { scoreAttempt } from './scoring';

const world = worldForFile();
const { questions, sections } = sampleExam();

const answer = (...[question, value]: Parameters<typeof revisionOf>) =>
  revisionOf(question, value, { updatedAt: world.clock.now() });
const right = () => answer(questions.mcq, questions.mcq.answerKey);
const wrong = () => answer(questions.mcq, wrongOption(questions.mcq));
const closeWindow = () => world.clock.advance(120 * MINUTE_MS);

async function start(testId: string) {
  const { user, call, attemptId, deviceId } = await world.enrol(testId);
  await call(routes.start, { attemptId, body: { deviceId } });
  return {
    user,
    attemptId,
    result: () => call(routes.result, { attemptId }),
    headline: async () => (await call(routes.assignedTests, {})).tests[0].result,
    async submit(responses: Revision[], timeSpentSec = {}) {
      const body = {
        deviceId,
        auto: false,
        submittedAt: world.clock.now(),
        responses,
        timeSpentSec,
      };
      return (await call(routes.submit, { attemptId, body })).result;
    },
  };
}

async function sit(testId: string, ...responses: Revision[]) {
  const candidate = await start(testId);
  await candidate.submit(responses);
  return candidate;
}

function gradeEssay(
  attemptId: string,
  { id, questionId }: Pick<Revision, 'id' | 'questionId'>,
  marks: number,
) {
  return inTransaction(world.context(), async context => {
    const attempt = await lockAttemptAsServer(context, attemptId);
    await context.db.deleteFrom('grades').where('attemptId', '=', attemptId).execute();
    await context.db
      .insertInto('grades')
      .values({ attemptId, questionId, revisionId: id, marks, gradedAt: new Date(context.now) })
      .execute();
    await scoreAttempt(context, attempt);
    return readResult(context, attempt);
  });
}

test('Submit replies with the result, which no one can read earlier and no classmate ever', async () => {
  const testId = await world.addTest({ sections });
  const { attemptId, result, submit } = await start(testId);
  await expect(result()).rejects.toMatchObject({ code: 'not_handed_in' });

  const reply = await submit([wrong()], { [questions.mcq.id]: 3, [questions.msq.id]: 25 });
  expect(reply).toMatchObject({
    score: -1,
    totalMarks: 28,
    rank: null,
    percentile: null,
    secondsPerQuestion: [10, 25, 0, 0, 0, 0, 0],
  });
  expect(await result()).toEqual(reply);

  const classmate = await world.enrol(testId);
  await expect(classmate.call(routes.result, { attemptId })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('ranks appear when the window closes, leave out absentees, and outlast an erased account', async () => {
  const testId = await world.addTest({ sections });
  await world.enrol(testId);
  const first = await sit(testId, right(), answer(questions.short, 'Hz'));
  const others = [
    await sit(testId, right()),
    await sit(testId, answer(questions.short, 'Hz')),
    await sit(testId, wrong()),
  ];
  expect(await first.headline()).toMatchObject({ score: 8, rank: null });

  closeWindow();
  expect(await first.headline()).toMatchObject({ score: 8, rank: 1, rankOf: 4 });
  await world.db.deleteFrom('users').where('id', '=', first.user.id).execute();
  expect(await Promise.all(others.map(({ result }) => result()))).toMatchObject([
    { rank: 2, rankOf: 4, percentile: 25, provisional: false },
    { rank: 2, rankOf: 4, percentile: 25 },
    { rank: 4, rankOf: 4, percentile: 0 },
  ]);
});

test('ranks are provisional until the last grade and the last hand-in, and follow each', async () => {
  const testId = await world.addTest({ sections });
  const essay = answer(questions.long, 'Drop a ball and time it.');
  const unsent = [right(), answer(questions.short, 'Hz')];
  const [watcher, writer, quiet] = [
    await sit(testId, right()),
    await sit(testId, right(), essay),
    await start(testId),
  ];

  closeWindow();
  await closeAbandonedAttempts(world.context());
  expect(await watcher.result()).toMatchObject({ rank: 1, rankOf: 3, provisional: true });
  await expect(quiet.result()).rejects.toMatchObject({ code: 'not_handed_in' });
  expect(await quiet.headline()).toBeNull();

  await quiet.submit(unsent);
  expect(await watcher.result()).toMatchObject({ rank: 2, rankOf: 3, provisional: true });
  await gradeEssay(writer.attemptId, essay, 1);
  expect(await watcher.result()).toMatchObject({ rank: 3, rankOf: 3, provisional: false });
});

test('a missing hand-in alone keeps ranks provisional', async () => {
  const testId = await world.addTest({ sections });
  const watcher = await sit(testId, right());
  await start(testId);
  closeWindow();
  expect(await watcher.result()).toMatchObject({ rank: 1, provisional: true });
});

test('ranks agree with counting heads after a whole class is graded again at once', async () => {
  const testId = await world.addTest(calculusQuiz(world.clock.now()));
  await seedFinishedClass(world.context(), testId, []);
  const stored = world.db.selectFrom('results').selectAll().where('testId', '=', testId);

  const gradings = (await stored.execute()).flatMap(({ attemptId, writtenAnswers }, seat) =>
    Object.entries(writtenAnswers).map(([questionId, id]) => ({ attemptId, id, questionId, seat })),
  );
  const meanwhile = [];
  // In waves that fill the pool: a longer queue for a connection can time out on a busy machine.
  while (gradings.length > 0) {
    const wave = gradings
      .splice(0, 20)
      .map(({ attemptId, seat, ...essay }) => gradeEssay(attemptId, essay, (seat % 33) / 4));
    meanwhile.push(...(await Promise.all(wave)));
  }
  expect(new Set(meanwhile.map(({ rankOf }) => rankOf))).toEqual(new Set([200]));

  const results = await stored.execute();
  const scores = results.map(({ score }) => score);
  const standings = await readStandings(world.context(), testId);
  for (const { attemptId, score } of results) {
    const attempt = await lockAttemptAsServer(world.context(), attemptId);
    expect(await readResult(world.context(), attempt)).toMatchObject(countStanding(score, scores));
    expect(standings.get(score)).toEqual(countStanding(score, scores));
  }
  const folded = await world.db
    .selectFrom('scoreCounts')
    .select('score')
    .where('testId', '=', testId)
    .execute();
  expect(folded).not.toEqual([]);
});
