import { percentOf } from './exact';

export interface ScoreCount {
  score: number;
  count: number;
}

export interface Standing {
  rank: number;
  rankOf: number;
  percentile: number;
}

/** How a test's scored attempts lie around one score. */
export interface Field {
  higher: number;
  lower: number;
  total: number;
}

/** Ties share a rank and the next is skipped: 1, 2, 2, 4. */
export function standingIn({ higher, lower, total }: Field): Standing {
  return { rank: higher + 1, rankOf: total, percentile: percentOf(lower, total) };
}

/** The standing of every score that someone has. A score may be listed more than once. */
export function standingsByScore(counts: ScoreCount[]): Map<number, Standing> {
  const countByScore = new Map<number, number>();
  let total = 0;
  for (const { score, count } of counts) {
    countByScore.set(score, (countByScore.get(score) ?? 0) + count);
    total += count;
  }
  const standings = new Map<number, Standing>();
  let higher = 0;
  for (const [score, count] of [...countByScore].sort(([left], [right]) => right - left)) {
    standings.set(score, standingIn({ higher, lower: total - higher - count, total }));
    higher += count;
  }
  return standings;
}
