import type { Page } from '@playwright/test';
import { DEV_PASSWORD } from '../../../dev/logins';
import { mailedCode } from '../../support/mailedCodes';
import type { World } from '../../support/world';
import { button } from './exam';
import { expect } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** From Sign In to Profile Photo. */
export async function register(page: Page, name: string, email: string) {
  await button(page, 'Create an account').click();
  await field(page, 'Full name').fill(name);
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(DEV_PASSWORD);
  await button(page, 'Register').click();
}

/** From My Tests, and back to it. */
export async function confirmAddress(page: Page, world: World, email: string) {
  await button(page, 'Enter the code').click();
  await field(page, 'Code from the e-mail').fill(await mailedCode(world, email));
  await button(page, 'Confirm address').click();
  await expect(page.getByText('Your address is confirmed')).toBeVisible();
}

/** From Settings to Sign In. */
export async function signOut(page: Page) {
  await button(page, /^Sign Out/).click();
  await button(page, 'Sign Out').click();
  await expect(button(page, 'Sign In')).toBeVisible();
}
