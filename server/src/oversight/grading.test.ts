import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { openHall } from '../../../test/support/hall';
import type { Hall } from '../../../test/support/hall';
import { worldForFile } from '../../../test/support/worldForFile';
import { closeAbandonedAttempts } from '../attempts/abandoned';

const world = worldForFile();

function openAnswer({ admin, testId, questions }: Hall, attemptId?: string) {
  const questionId = questions.long.id;
  return admin.call(routes.answerToGrade, { testId, questionId, body: { attemptId } });
}

it('rescores, clears the pending mark and moves ranks', async () => {
  const hall = await openHall(world);
  const asha = await hall.finish('Asha', { paragraph: 'Scattering.', long: 'Drop a ball.' });
  const ben = await hall.finish('Ben', { short: 'Hz', long: ' \n' });
  world.clock.advance(121 * MINUTE_MS);
  expect(await asha.result()).toMatchObject({ score: 0, rank: 2, gradingPending: true });

  await hall.grade(asha, 'paragraph', 2.5);
  expect(await asha.result()).toMatchObject({ score: 2.5, gradingPending: true });
  expect(await hall.admin.call(routes.gradingProgress, { testId: hall.testId })).toMatchObject({
    questions: [
      { number: 6, answerCount: 1, gradedCount: 1 },
      { number: 7, answerCount: 1, gradedCount: 0 },
    ],
  });

  await hall.grade(asha, 'long', 4);
  expect(await asha.result()).toMatchObject({ score: 6.5, rank: 1, gradingPending: false });
  expect(await ben.result()).toMatchObject({ rank: 2, provisional: false });

  await hall.grade(asha, 'long', 0);
  expect(await asha.result()).toMatchObject({ score: 2.5, rank: 2, gradingPending: false });
});

it.each([-1, 4.01, 1.234])('refuses %d marks for a 4-mark question', async marks => {
  const hall = await openHall(world);
  const asha = await hall.finish('Asha', { long: 'Drop a ball.' });
  await expect(hall.grade(asha, 'long', marks)).rejects.toMatchObject({ code: 'invalid_request' });
  expect((await asha.result()).gradingPending).toBe(true);
});

it('leads through closed attempts only, and back to an answer that was skipped', async () => {
  const hall = await openHall(world);
  expect((await openAnswer(hall)).answer).toBeNull();
  await (await hall.seat('Still writing')).start({ long: 'So far' });
  await hall.finish('Asha', { long: 'A pendulum.\0' });
  await hall.finish('Ben', { long: 'A falling ball.' });

  const first = (await openAnswer(hall)).answer!;
  const second = (await openAnswer(hall, first.nextId!)).answer!;
  expect(first).toMatchObject({ position: 1, previousId: null, grade: null });
  expect(second).toMatchObject({ position: 2, nextId: null, nextUngradedId: first.attemptId });

  await hall.grade(first, 'long', 3);
  expect(await openAnswer(hall)).toMatchObject({
    question: { answerCount: 2, gradedCount: 1 },
    answer: { attemptId: second.attemptId, nextUngradedId: null },
  });
  expect((await openAnswer(hall, first.attemptId)).answer!.grade).toMatchObject({
    marks: 3,
    adminName: 'Daniel Weiss',
  });
});

it('never gives a grade to text that the admin has not read', async () => {
  const hall = await openHall(world);
  const asha = await hall.seat('Asha');
  await asha.start({ long: 'Drop a' });
  world.clock.advance(33 * MINUTE_MS);
  await closeAbandonedAttempts(world.context());
  const { attemptId, revisionId } = (await openAnswer(hall)).answer!;
  await hall.grade(asha, 'long', 1);

  await asha.submit({ long: 'Drop a ball and time its fall.' });
  expect(await asha.result()).toMatchObject({ score: 0, gradingPending: true });
  await expect(
    hall.admin.call(routes.gradeAnswer, {
      attemptId,
      questionId: hall.questions.long.id,
      body: { revisionId, marks: 2 },
    }),
  ).rejects.toMatchObject({ code: 'conflict' });

  await asha.receive({ action: 'discount_late' });
  expect(await asha.result()).toMatchObject({ score: 1, gradingPending: false });
});
