import fc from 'fast-check';
import { countStanding } from '../../test/support/countStanding';
import { standingsByScore } from './ranking';

const standingsOf = (scores: number[]) =>
  standingsByScore(scores.map(score => ({ score, count: 1 })));

test('ties share a rank, and the next rank is skipped', () => {
  expect([...standingsOf([7.5, -1, 9, 7.5])]).toEqual([
    [9, { rank: 1, rankOf: 4, percentile: 75 }],
    [7.5, { rank: 2, rankOf: 4, percentile: 25 }],
    [-1, { rank: 4, rankOf: 4, percentile: 0 }],
  ]);
});

test('standings agree with counting heads', () => {
  const anyScore = fc.integer({ min: -8, max: 20 }).map(quarters => quarters / 4);
  fc.assert(
    fc.property(fc.array(anyScore, { minLength: 1, size: 'medium' }), scores => {
      const standings = standingsOf(scores);
      expect(scores.map(score => standings.get(score))).toEqual(
        scores.map(score => countStanding(score, scores)),
      );
    }),
    { seed: 4 },
  );
});
