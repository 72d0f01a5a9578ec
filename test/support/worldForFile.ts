import { startWorld } from './world';
import type { World } from './world';

/** One world for a Jest file. It is filled in before the first test. */
export function worldForFile(...overrides: Parameters<typeof startWorld>): World {
  const world = {} as World;
  beforeAll(async () => Object.assign(world, await startWorld(...overrides)));
  afterAll(() => world.stop());
  return world;
}
