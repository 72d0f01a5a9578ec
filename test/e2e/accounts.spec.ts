import type { Page } from '@playwright/test';
import { DEV_PASSWORD } from '../../dev/logins';
import { updateUser } from '../../server/src/accounts/users';
import { endSessionsOf } from '../../server/src/sessions/sessions';
import { mailedCode } from '../support/mailedCodes';
import { sampleExam } from '../support/sampleExam';
import type { World } from '../support/world';
import { stall } from './scenes/tour';
import { confirmAddress, field, register, signOut } from './support/accounts';
import { button, sitNewTest, submitTest } from './support/exam';
import { expect, openAs, signIn, test } from './support/fixtures';

const onlyUser = (world: World) =>
  world.db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
const chosenTheme = (page: Page) => page.getByRole('tab', { selected: true });

test('an assigned address registers, confirms a resent code and sees its test', async ({
  page,
  world,
}) => {
  const { user } = await world.enrol(await world.addTest({ sections: sampleExam().sections }));
  await updateUser(world.context(), user, { passwordHash: null });
  await page.goto('/?frame=off');

  await register(page, 'Mei Lin', ` ${user.email.toUpperCase()} `);
  await button(page, 'Not now').click();
  await expect(button(page, 'Enter the code')).toBeVisible();
  await expect(page.getByText('Physics Midterm')).toBeHidden();

  await button(page, 'Enter the code').click();
  const replaced = await mailedCode(world, user.email);
  await button(page, 'Send a new code').click();
  await expect(button(page, /^Send again in/)).toBeDisabled();
  await field(page, 'Code from the e-mail').fill(replaced);
  await button(page, 'Confirm address').click();
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await button(page, 'Back').click();

  await confirmAddress(page, world, user.email);
  await expect(page.getByText('Physics Midterm')).toBeVisible();
});

test('a forgotten password is reset by mail, after a mistyped address', async ({ page, world }) => {
  const { email } = await world.addUser({ role: 'proctor' });
  const newPassword = `new ${DEV_PASSWORD}`;
  await page.goto('/?frame=off');
  await signIn(page, `x${email}`, newPassword);
  await expect(page.getByText('don’t match')).toBeVisible();

  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await expect(page.getByText(`on its way to x${email}`)).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'New password').fill(newPassword);
  await field(page, 'Code from the e-mail').fill((await mailedCode(world, email)).toLowerCase());
  await button(page, 'Change password').click();

  await button(page, 'Settings').click();
  await signOut(page);
  await expect.poll(() => world.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  await signIn(page, email, newPassword);
  await expect(button(page, 'Settings')).toBeVisible();
});

test('an ended session leads to Sign In, which works from the keyboard', async ({
  page,
  world,
}) => {
  const user = await world.addUser({ role: 'admin' });
  await openAs(page, world, user);
  await page.waitForLoadState('networkidle');
  await endSessionsOf(world.context(), user.id);
  await page.reload();
  await expect(page.getByText('answers saved on this device are safe')).toBeVisible();

  await field(page, 'E-mail address').fill(user.email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${DEV_PASSWORD}\n`);
  await expect(button(page, 'Settings')).toBeVisible();
});

test(
  'dark mode applies offline, is remembered, and follows the account',
  { tag: '@check-11' },
  async ({ page, context, world }) => {
    const user = await world.addUser({ role: 'admin' });
    const titleColour = () =>
      page
        .getByRole('heading', { name: 'Settings' })
        .evaluate(title => getComputedStyle(title).color);
    await openAs(page, world, user);
    await button(page, 'Settings').click();
    const inLight = await titleColour();

    await context.setOffline(true);
    await page.getByRole('tab', { name: 'Dark' }).click();
    await expect.poll(titleColour).not.toBe(inLight);
    await context.setOffline(false);
    await expect.poll(() => onlyUser(world)).toMatchObject({ themePref: 'dark' });

    await page.reload();
    await button(page, 'Settings').click();
    await expect(chosenTheme(page)).toHaveText('Dark');

    await page.addInitScript(() => localStorage.clear());
    await page.reload();
    await updateUser(world.context(), user, { themePref: 'light' });
    await signIn(page, user.email);
    await button(page, 'Settings').click();
    await expect(chosenTheme(page)).toHaveText('Light');
  },
);

test('a name survives a failed save, and deletion is requested only once confirmed', async ({
  page,
  context,
  world,
}) => {
  await openAs(page, world, await world.addUser());
  await button(page, 'Settings').click();

  await button(page, /^Name/).click();
  await field(page, 'Full name').fill('आशा मेनन');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByText('can’t be reached')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, /^Name.*आशा मेनन/)).toBeVisible();

  await button(page, /^Request Data Deletion/).click();
  await button(page, 'Cancel').click();
  expect(await onlyUser(world)).toMatchObject({
    displayName: 'आशा मेनन',
    deletionRequestedAt: null,
  });
  await button(page, /^Request Data Deletion/).click();
  await button(page, 'Request').click();
  await expect(page.getByText('Deletion requested')).toBeVisible();
  expect((await onlyUser(world)).deletionRequestedAt).not.toBeNull();
});

test('Sign Out does not wait for a server that never answers', async ({ page, world }) => {
  await openAs(page, world, await world.addUser());
  await button(page, 'Settings').click();
  await stall(page, '**/auth/logout');

  await signOut(page);

  await page.reload();
  await expect(button(page, 'Sign In')).toBeVisible();
});

test('Sign Out warns of unsent work, which is sent at the next sign-in', async ({
  page,
  context,
  world,
}) => {
  const { user } = await sitNewTest(page, world, { sections: sampleExam().sections });
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Mercury' }).click();
  await submitTest(page);
  await button(page, /My Tests/).click();
  await button(page, 'Settings').click();

  await button(page, /^Sign Out/).click();
  await expect(page.getByText('1 answer and 1 finished test still to send')).toBeVisible();
  await button(page, 'Sign Out').click();
  await expect(button(page, 'Sign In')).toBeVisible();

  await context.setOffline(false);
  await signIn(page, user.email);
  await expect
    .poll(() => world.db.selectFrom('results').select('score').execute())
    .toEqual([{ score: 4 }]);
});
