import { createHash } from 'node:crypto';

export type Chance = ReturnType<typeof seededChance>;

export function seededChance(seed: string) {
  let draws = 0;
  const fraction = () =>
    createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    happens: (probability: number) => fraction() < probability,
    oneOf: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
