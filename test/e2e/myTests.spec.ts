import { routes } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { attemptRecord } from '../support/attemptRecord';
import { revisionOf, sampleExam } from '../support/sampleExam';
import { button } from './support/exam';
import { expect, openAs, skipTime, test } from './support/fixtures';

const { questions, sections } = sampleExam();

test(
  'a test that opens in ten minutes counts down with Start disabled, then opens by itself',
  { tag: '@check-1' },
  async ({ page, world }) => {
    const { user } = await world.enrol(
      await world.addTest({ sections, windowStart: world.clock.now() + 10 * MINUTE_MS }),
    );
    await page.clock.install();
    await openAs(page, world, user);

    await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
    await expect(page.getByText(/^Opens in 09:\d\d$/)).toBeVisible();
    await expect(button(page, 'Start')).toBeDisabled();

    await skipTime(page, world, 10 * MINUTE_MS);
    await expect(page.getByRole('heading', { name: 'Open now' })).toBeVisible();
    await expect(button(page, 'Begin')).toBeEnabled();

    await skipTime(page, world, 120 * MINUTE_MS);
    await expect(page.getByText('Closed before you started')).toBeVisible();
  },
);

test('an attempt left on a dead phone can be handed in from another, which asks first', async ({
  page,
  world,
}) => {
  const { user, call, attemptId, deviceId } = await world.enrol(await world.addTest({ sections }));
  await call(routes.start, { attemptId, body: { deviceId } });
  await call(routes.saveResponses, {
    attemptId,
    body: { deviceId, responses: [revisionOf(questions.short, 'Hz')] },
  });
  world.clock.advance(40 * MINUTE_MS);
  await openAs(page, world, user);

  await button(page, 'Hand in from this device').click();
  await button(page, 'Hand in here').click();

  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  expect(await attemptRecord(world, attemptId)).toMatchObject({
    state: 'auto_submitted',
    score: 4,
  });
});
