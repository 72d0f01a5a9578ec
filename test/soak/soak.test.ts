import { soak } from './soak';

test('no answer is lost and no score is wrong in a short soak', async () => {
  const { totals, outcomes } = await soak(12, 'npm test');

  expect(totals).toEqual({ exams: 12, lostAnswers: 0, wrongScores: 0 });
  expect(Object.keys(outcomes)).toEqual(expect.arrayContaining(['submitted', 'auto_submitted']));
}, 180_000);
