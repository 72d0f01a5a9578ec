import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { DEV_PASSWORD } from '../../../dev/logins';
import type { UserRow } from '../../../server/src/accounts/users';
import { openSession } from '../../../server/src/sessions/sessions';
import { KEYSTORE_KEY } from '../../../dev/browser/adapters/keystore';
import { startWorld } from '../../support/world';
import type { World } from '../../support/world';
import { serveBrowserApp } from './browserApp';

export { expect };

/** Each test has a server and a database of its own, and `/` is the app that talks to them. */
export const test = base.extend<{ world: World }>({
  async world({}, provide) {
    const world = await startWorld();
    await provide(world);
    await world.stop();
  },
  async baseURL({ world }, provide) {
    const app = await serveBrowserApp(process.env.QUILLSEAL_APP_BUILD!, world.url);
    await provide(app.url);
    await app.close();
  },
});

/** Opens the app as someone who signed in earlier. */
export async function openAs(page: Page, world: World, user: UserRow) {
  const session = JSON.stringify(await openSession(world.context(), user));
  await page.addInitScript(
    ([key, value]) => {
      // Only once: a reload has to find whatever the app itself stored.
      if (!sessionStorage.getItem(value)) {
        sessionStorage.setItem(value, 'planted');
        localStorage.setItem(key, value);
      }
    },
    [KEYSTORE_KEY, session],
  );
  await page.goto('/?frame=off');
}

export async function signIn(page: Page, email: string, password = DEV_PASSWORD) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign In' }).click();
}

/** Moves the server's clock and the page's together. Call `page.clock.install()` before opening. */
export async function skipTime(page: Page, world: World, milliseconds: number) {
  world.clock.advance(milliseconds);
  await page.clock.fastForward(milliseconds);
}

/** Presses Home, or comes back. */
export async function setInFront(page: Page, inFront: boolean) {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inFront ? 'visible' : 'hidden',
  );
}
