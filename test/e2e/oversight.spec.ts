import { ADMIN_PAGE_SIZE, routes } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { openHall } from '../support/hall';
import { expect, openAs, skipTime, test } from './support/fixtures';
import {
  candidateRow,
  confirm,
  exportMarks,
  gradeQuestion,
  openCandidates,
  press,
  resetLockedCandidate,
  showTab,
} from './support/oversight';

test('a lockout appears by itself, and its reset is recorded', async ({ page, world }) => {
  const hall = await openHall(world, { proctorCode: 'HALL42' });
  await hall.seat('Asha Menon');
  const zoe = await hall.seat('Zoe Park');
  await page.clock.install();
  await openAs(page, world, hall.adminUser);
  await openCandidates(page);
  await expect(candidateRow(page, 'Zoe Park')).toContainText('Not started');

  await zoe.lockOut();
  await skipTime(page, world, 5000);
  await expect(page.getByRole('button', { name: /Asha|Zoe/ })).toContainText([
    '5 wrong proctor codes',
    'Not started',
  ]);
  await page.getByLabel('Search by name or e-mail').fill('park');
  await expect(candidateRow(page, 'Asha Menon')).toBeHidden();

  await resetLockedCandidate(page, 'Zoe Park');
  await expect(candidateRow(page, 'Zoe Park')).toContainText('Not started');
  await candidateRow(page, 'Zoe Park').click();
  await showTab(page, 'Session log');
  await expect(page.getByRole('listitem').first()).toContainText(/tries reset.*by Daniel Weiss/);
});

test('those who need help lead a long list until they have it', async ({ page, world }) => {
  const hall = await openHall(world);
  for (let seat = 0; seat < ADMIN_PAGE_SIZE; seat += 1) {
    await hall.seat(`Seat ${seat}`);
  }
  await hall.seat('Zoe New', { confirmed: false });
  await (await hall.seat('Yuri Gone')).start({ short: 'Hz' });
  world.clock.advance(33 * MINUTE_MS);
  await openAs(page, world, hall.adminUser);
  await openCandidates(page);

  for (const [name, action, confirmation] of [
    ['Zoe New', 'Confirm address', 'Confirm'],
    ['Yuri Gone', 'Hand in for them', 'Hand in'],
  ]) {
    await candidateRow(page, name).click();
    await press(page, action);
    await confirm(page, confirmation);
    await expect(page.getByText(action)).toBeHidden();
    await press(page, 'Back');
  }
  await expect(candidateRow(page, 'Yuri Gone')).toContainText('4 / 28');
  await expect(candidateRow(page, 'Zoe New')).toBeHidden();
  await press(page, 'Next page');
  await expect(candidateRow(page, 'Zoe New')).toContainText('Not started');
});

test('the admin admits a candidate with both photos in view', async ({ page, world }) => {
  const hall = await openHall(world, { faceCheckRequired: true });
  const asha = await hall.seat('Asha Menon');
  await asha.failFaceCheck();
  await openAs(page, world, hall.adminUser);
  await openCandidates(page);
  await candidateRow(page, 'Asha Menon').click();
  await expect(page.getByRole('img', { name: 'Profile photo' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Last capture' })).toBeVisible();
  await press(page, 'Admit');
  await confirm(page, 'Admit');
  await expect(page.getByText('Admitted after comparing photos')).toBeVisible();
  await asha.start();
});

test('late answers are weighed, essays graded and the marks exported', async ({ page, world }) => {
  const hall = await openHall(world);
  await hall.finish('प्रिया शर्मा', { long: 'Time a pendulum.' });
  await hall.seat('Absent Abel');
  const ben = await hall.seat('Ben Late');
  await ben.start({ mcq: hall.questions.mcq.options[0].id, long: 'Drop a ball.' });
  world.clock.advance(121 * MINUTE_MS);
  await ben.submit({ short: 'Hz' });
  await openAs(page, world, hall.adminUser);
  await openCandidates(page);

  await candidateRow(page, 'Ben Late').click();
  await expect(page.getByRole('group', { name: 'Score without: −1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Score with: 3' })).toBeVisible();
  await press(page, 'Discount them');
  await expect(page.getByRole('group', { name: 'Score: −1 / 28' })).toBeVisible();
  await press(page, 'Back');

  await gradeQuestion(page, 7, { 'प्रिया शर्मा': 3.5, 'Ben Late': 0.5 });
  expect(await exportMarks(page)).toMatchObject([
    { Name: 'Absent Abel', Status: 'Absent', Score: '' },
    { Name: 'Ben Late', Score: -0.5, Rank: 2, Flags: 'Answers arrived late' },
    { Name: 'प्रिया शर्मा', Score: 3.5, Rank: 1, 'Rank status': 'Final' },
  ]);
});

test('typed marks survive a mistake, a failed save and going back', async ({ page, world }) => {
  const hall = await openHall(world);
  const asha = await hall.finish('Asha Menon', { long: 'Time a pendulum.' });
  await openAs(page, world, hall.adminUser);
  await openCandidates(page);
  await showTab(page, 'Grading');
  await page.getByText('Question 7').click();
  const marks = page.getByRole('textbox', { name: 'Marks out of 4' });
  for (const [typed, error] of [
    ['', 'Enter a number'],
    ['5', 'Enter at most 4'],
  ]) {
    await marks.fill(typed);
    await press(page, 'Save');
    await expect(page.getByText(error)).toBeVisible();
  }

  await marks.fill(' 2,5');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByText('Not saved.')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Back');
  await confirm(page, 'Stay');
  await press(page, 'Save');
  await expect(page.getByText('1/1 graded')).toBeVisible();
  expect(await asha.result()).toMatchObject({ score: 2.5, gradingPending: false });
});

test('the admin completes a deletion request', async ({ page, world }) => {
  const hall = await openHall(world);
  const leaver = await hall.finish('Asha Menon', { short: 'Hz' });
  await leaver.call(routes.requestDeletion, {});
  await openAs(page, world, hall.adminUser);
  await page.getByRole('button', { name: 'Deletion requests' }).click();
  await press(page, 'Erase account');
  await confirm(page, 'Erase');
  await expect(page.getByText('No deletion requests')).toBeVisible();
  expect((await hall.roster()).candidates).toEqual([]);
});
