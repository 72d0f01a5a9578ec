import type { Page } from '@playwright/test';
import type { World } from '../../support/world';

export interface TourGuide {
  page: Page;
  world: World;
  /** Looks at the screen as it is now, in both themes. Wait for the state first. */
  scene(name: string): Promise<void>;
}

/** A walk through some screens that stops at each state worth seeing. Keyed by the walk's name. */
export type Tours = Record<string, (guide: TourGuide) => Promise<void>>;

/** Leaves matching calls unanswered, for a loading state. `page.unrouteAll()` ends this. */
export function stall(page: Page, path: string | RegExp) {
  return page.route(path, () => {});
}

/** Fails matching calls, for an error state. `page.unrouteAll()` ends this. */
export function cutOff(page: Page, path: string | RegExp) {
  return page.route(path, route => route.abort());
}
