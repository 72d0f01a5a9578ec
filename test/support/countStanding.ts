/** Rank and percentile by brute force, as something to match against. */
export function countStanding(score: number, scores: number[]) {
  const lower = scores.filter(other => other < score).length;
  return {
    rank: scores.filter(other => other > score).length + 1,
    rankOf: scores.length,
    percentile: Math.round((lower * 10_000) / scores.length) / 100,
  };
}
