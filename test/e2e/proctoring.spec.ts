import type { Page } from '@playwright/test';
import { CHECK_LIFETIME_MS } from '../../core/rules/limits';
import { PROCTOR_CODE } from '../support/checkedCandidate';
import { noFacePhoto, otherPersonPhoto, profilePhoto, samePersonPhoto } from '../support/faces';
import type { World } from '../support/world';
import { allowCamera, pointCameraAt, watchIndicator } from './support/camera';
import { enterCode, faceCamera, openChecks, shown, step } from './support/checks';
import { button, submitTest } from './support/exam';
import { expect, setInFront, skipTime, test } from './support/fixtures';

async function beginCameraTest(page: Page, world: World) {
  const indicator = await watchIndicator(page);
  await allowCamera(page, await profilePhoto());
  const candidate = await openChecks(page, world, { cameraRequired: true });
  await button(page, 'I’m clearly visible').click();
  await button(page, 'Start Test').click();
  await expect(page.getByRole('img', { name: 'Your camera is on' })).toBeVisible();
  await indicator.expectLit(true);
  return { ...candidate, indicator };
}

test('a denied camera prompts for settings and keeps Start disabled @check-2', async ({
  page,
  world,
}) => {
  const indicator = await watchIndicator(page);
  await pointCameraAt(await profilePhoto());
  await openChecks(page, world, { cameraRequired: true });
  await expect(shown(page, 'Camera access is needed to take this test')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.locator('html')).toHaveAttribute('data-settings-opened', 'true');
  await expect(button(page, 'Start Test')).toBeDisabled();

  await setInFront(page, false);
  await allowCamera(page, await profilePhoto());
  await setInFront(page, true);
  await expect(button(page, 'I’m clearly visible')).toBeEnabled();
  await indicator.expectLit(true);

  await button(page, 'Back').click();
  await indicator.expectLit(false);
});

test('five wrong codes lock the attempt until the admin resets it @check-3', async ({
  page,
  world,
}) => {
  const candidate = await openChecks(page, world, { proctorCode: PROCTOR_CODE });
  await button(page, 'Enter proctor code').click();
  for (const attemptsLeft of [5, 4, 3, 2, 1]) {
    await expect(shown(page, `${attemptsLeft} attempt`)).toBeVisible();
    await enterCode(page, 'WRONG1');
  }
  await expect(shown(page, 'Contact the admin')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start Test')).toBeDisabled();
  await expect(shown(page, 'Contact the admin')).toBeVisible();
  expect(await candidate.events()).toEqual(Array(5).fill('proctor_fail'));

  await world.db.updateTable('attempts').set({ proctorFailCount: 0 }).execute();
  await button(page, 'Enter proctor code').click();
  await enterCode(page, PROCTOR_CODE.toLowerCase());
  await expect(button(page, 'Start Test')).toBeEnabled();
});

test('another person fails the face check, and the candidate passes @check-4', async ({
  page,
  world,
}) => {
  await allowCamera(page, await profilePhoto());
  await openChecks(page, world, { faceCheckRequired: true }, false);
  await expect(shown(page, 'Register a profile photo first')).toBeVisible();
  await button(page, 'Register photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Save photo').click();
  await expect(button(page, 'Capture')).toBeEnabled();

  await faceCamera(page, await otherPersonPhoto());
  await button(page, 'Capture').click();
  await expect(shown(page, 'That didn’t match your profile photo')).toBeVisible();
  await expect(shown(page, '2 attempts left')).toBeVisible();
  await expect(button(page, 'Start Test')).toBeDisabled();

  await faceCamera(page, await noFacePhoto());
  await button(page, 'Capture').click();
  await expect(shown(page, /No face was found.*No attempt was used/)).toBeVisible();

  await faceCamera(page, await samePersonPhoto());
  await button(page, 'Capture').click();
  await expect(step(page, 'Face verification: passed')).toBeVisible();
  await expect(button(page, 'Start Test')).toBeEnabled();
});

test('the camera is off after submitting, and no later use is logged @check-12', async ({
  page,
  world,
}) => {
  const { indicator, events, attempt } = await beginCameraTest(page, world);
  await setInFront(page, false);
  await indicator.expectLit(false);
  await setInFront(page, true);
  await expect(page.getByRole('img', { name: 'Your camera is on' })).toBeVisible();

  await submitTest(page);
  await expect.poll(attempt).toMatchObject({ state: 'submitted' });
  await indicator.expectLit(false);
  expect((await indicator.tracks()).map(track => track.kind)).not.toContain('audio');

  const cameraEvents = (await events()).filter(event => event.startsWith('camera'));
  expect(cameraEvents).toEqual(Array(3).fill(['camera_on', 'camera_off']).flat());
  const logs = await world.db.selectFrom('sessionLogs').selectAll().execute();
  const submitted = logs.find(log => log.event === 'submit')!;
  expect(logs.filter(log => log.at > submitted.at)).toEqual([]);
});

test('submitting offline releases the camera too', async ({ page, world, context }) => {
  const { indicator } = await beginCameraTest(page, world);
  await context.setOffline(true);
  await submitTest(page);
  await indicator.expectLit(false);
});

test('a capture whose reply was lost is sent again and counts once', async ({ page, world }) => {
  await allowCamera(page, await otherPersonPhoto());
  const candidate = await openChecks(page, world, { faceCheckRequired: true });
  await page.route('**/face', route => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Capture').click();
  await button(page, 'Send again').click();
  await expect(shown(page, '2 attempts left')).toBeVisible();
  expect(await candidate.captures()).toHaveLength(1);
});

test('a small phone keeps the current step’s button in sight', async ({ page, world }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await allowCamera(page, await profilePhoto());
  await openChecks(page, world, { cameraRequired: true, faceCheckRequired: true });
  await button(page, 'I’m clearly visible').click();
  await expect(button(page, 'Capture')).toBeInViewport({ ratio: 1 });
});

test('checks pass with the log unreachable, and lapse on screen', async ({ page, world }) => {
  await page.clock.install();
  await page.route('**/logs', route => route.abort());
  await allowCamera(page, await profilePhoto());
  await openChecks(page, world, { cameraRequired: true });
  await button(page, 'I’m clearly visible').click();
  await expect(button(page, 'Start Test')).toBeEnabled();

  await skipTime(page, world, CHECK_LIFETIME_MS + 1000);
  await expect(shown(page, 'please repeat this one')).toBeVisible();
  await expect(button(page, 'Start Test')).toBeDisabled();
});
