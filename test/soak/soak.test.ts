import { openExamRoom } from '../support/examRoom';
import { soak } from './soak';
import { soakOneExam } from './soakOneExam';

test('no answer is lost and no score is wrong in a short soak', async () => {
  const { totals, outcomes } = await soak(12, 'npm test');

  expect(totals).toEqual({ exams: 12, lostAnswers: 0, wrongScores: 0 });
  expect(Object.keys(outcomes)).toEqual(expect.arrayContaining(['submitted', 'auto_submitted']));
}, 180_000);

test('a candidate whose paper never arrives in time can still hand in', async () => {
  const room = await openExamRoom();

  // With this seed, kills and timeouts spoil every Start until the time is over.
  const outcome = await soakOneExam(room, '110 329').finally(() => room.world.stop());

  expect(outcome).toEqual({ lostAnswers: 0, wrongScores: 0, state: 'auto_submitted', flags: [] });
}, 180_000);
