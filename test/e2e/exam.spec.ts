import { MINUTE_MS } from '../../core/rules/limits';
import { section } from '../../dev/seed/questions';
import { endSessionsOf } from '../../server/src/sessions/sessions';
import { attemptRecord } from '../support/attemptRecord';
import { sampleExam } from '../support/sampleExam';
import { button, goToQuestion, sitNewTest, submitTest } from './support/exam';
import { expect, setInFront, signIn, skipTime, test } from './support/fixtures';

const { questions, sections } = sampleExam();
const { mcq, msq, short } = questions;
const OFFLINE = 'Offline – answers saved on device';

test('a one-minute test submits itself at zero', { tag: '@check-5' }, async ({ page, world }) => {
  await page.clock.install();
  const { attemptId } = await sitNewTest(page, world, { sections, durationMin: 1 });
  await page.getByRole('radio', { name: 'Mercury' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^00:[1-5]\d$/);

  await skipTime(page, world, MINUTE_MS);

  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  const record = await attemptRecord(world, attemptId);
  expect(record).toMatchObject({ state: 'auto_submitted', score: 4, submittedAt: record.deadline });
});

test(
  'three answers made offline sync on reconnecting',
  { tag: '@check-6' },
  async ({ page, context, world }) => {
    const { attemptId } = await sitNewTest(page, world, { sections });
    await context.setOffline(true);
    await page.getByRole('radio', { name: 'Mercury' }).click();
    await button(page, 'Next').click();
    await page.getByRole('checkbox', { name: 'Velocity' }).click();
    await page.getByRole('checkbox', { name: 'Force' }).click();
    await button(page, 'Next').click();
    await page.getByRole('textbox').fill('Hz');
    await expect(page.getByText(OFFLINE)).toBeVisible();
    await expect(page.getByText('3 to send')).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await expect(page.getByText(OFFLINE)).toBeHidden();
    expect((await attemptRecord(world, attemptId)).answers).toEqual({
      [mcq.id]: mcq.answerKey,
      [msq.id]: msq.answerKey,
      [short.id]: 'Hz',
    });
  },
);

test(
  'five minutes in the background keep the holds and the time, and are logged',
  { tag: '@check-9' },
  async ({ page, world }) => {
    const holds = () =>
      page.evaluate(() => [
        document.documentElement.dataset.wakeLock,
        document.documentElement.dataset.foregroundService,
      ]);
    await page.clock.install();
    const { attemptId } = await sitNewTest(page, world, { sections });
    expect(await holds()).toEqual(['true', 'true']);

    await setInFront(page, false);
    await skipTime(page, world, 5 * MINUTE_MS);
    expect(await holds()).toEqual(['true', 'true']);
    await setInFront(page, true);

    await expect(page.getByRole('timer')).toHaveText(/^24:[3-5]\d$/);
    await submitTest(page);
    await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
    expect(await holds()).toEqual(['false', 'false']);
    expect((await attemptRecord(world, attemptId)).events).toContain('app_background');
  },
);

test('with no server, reopening resumes the question and submitting waits safely', async ({
  page,
  world,
}) => {
  const { attemptId } = await sitNewTest(page, world, { sections });
  await page.route('/api/**', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Campus Wi-Fi</h1>' }),
  );
  await goToQuestion(page, 3);
  await page.getByRole('textbox').pressSequentially('Hz');

  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('Hz');
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
  await submitTest(page);
  await expect(page.getByText('Your answers are safe')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  expect(await attemptRecord(world, attemptId)).toMatchObject({ state: 'submitted', score: 4 });
});

test('a session that ends mid-exam leads through Sign In back to the answer', async ({
  page,
  world,
}) => {
  const { user } = await sitNewTest(page, world, { sections });
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Mercury' }).click();
  await endSessionsOf(world.context(), user.id);
  await page.context().setOffline(false);

  await signIn(page, user.email);

  await expect(page.getByRole('radio', { name: 'Mercury' })).toBeChecked();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('a corrupted reply is announced and retried', async ({ page, world }) => {
  await sitNewTest(page, world, { sections });
  await page.route(
    '**/responses',
    async route =>
      route.fulfill({ json: { ...(await (await route.fetch()).json()), iv: 'AAAAAAAAAAAAAAAA' } }),
    { times: 3 },
  );

  await page.getByRole('radio', { name: 'Mercury' }).click();

  await expect(page.getByText('Secure connection failed, retrying')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('a timed section is locked before its turn and read-only after it', async ({
  page,
  world,
}) => {
  await page.clock.install();
  await sitNewTest(page, world, {
    kind: 'sectional',
    sections: [section('Planets', [mcq], 2), section('Units', [short], 5)],
  });
  await page.getByRole('radio', { name: 'Mars' }).click();
  await expect(page.getByRole('tab', { name: 'Units' })).toBeDisabled();
  await button(page, 'Submit').click();
  await expect(page.getByRole('dialog')).toContainText('Units opens by itself');
  await button(page, 'Keep working').click();

  await skipTime(page, world, 2 * MINUTE_MS);
  await expect(page.getByText(short.prompt)).toBeVisible();
  await page.getByRole('tab', { name: 'Planets' }).click();

  await expect(page.getByRole('radio', { name: 'Mars' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Mercury' })).toBeDisabled();
});
