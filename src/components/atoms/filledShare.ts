/** How much of a bar or ring to fill, from 0 to 1. A negative score fills none. */
export function filledShare(value: number, max: number): number {
  return max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
}
