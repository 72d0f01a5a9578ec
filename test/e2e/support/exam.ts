import type { Locator, Page } from '@playwright/test';
import type { NewTest } from '../../../dev/seed/records';
import type { World } from '../../support/world';
import { expect, openAs } from './fixtures';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** From My Tests, for a test that needs no checks. */
export async function startTest(page: Page) {
  await button(page, 'Begin').click();
  await button(page, 'Start Test').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** A new candidate, on the first question of a new test. */
export async function sitNewTest(page: Page, world: World, test: NewTest) {
  const candidate = await world.enrol(await world.addTest(test));
  await openAs(page, world, candidate.user);
  await startTest(page);
  return candidate;
}

export async function goToQuestion(page: Page, number: number) {
  await button(page, /All questions$/).click();
  await button(page, new RegExp(`^Question ${number},`)).click();
  await expect(
    page.getByRole('heading', { name: `Question ${number}`, exact: true }),
  ).toBeVisible();
}

export async function submitTest(page: Page) {
  await button(page, 'Submit').click();
  await button(page, 'Submit now').click();
}

/** A real touch, which Playwright's own API can only tap with. */
export async function touchAndHold(page: Page, target: Locator) {
  const session = await page.context().newCDPSession(page);
  const centreOf = async (locator: Locator) => {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  };
  await target.scrollIntoViewIfNeeded();
  let finger = await centreOf(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [finger] });

  async function moveTo(destination: Locator) {
    const [from, to] = [finger, await centreOf(destination)];
    for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
      finger = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [finger] });
    }
  }
  async function flickTo(destination: Locator) {
    await moveTo(destination);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const dropOn = (destination: Locator) =>
    page.waitForTimeout(300).then(() => flickTo(destination));
  return { moveTo, flickTo, dropOn };
}
