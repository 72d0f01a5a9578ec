import { routes } from '../../core/contract';
import { long, mcq, section } from '../../dev/seed/questions';
import { sampleExam } from '../support/sampleExam';
import type { World } from '../support/world';
import {
  addQuestions,
  assignCandidates,
  createTest,
  field,
  pasteCandidates,
  pickLocalTime,
  publishTest,
  shown,
  tab,
} from './support/authoring';
import { button } from './support/exam';
import { expect, openAs, signIn, test } from './support/fixtures';

const storedTest = (world: World) =>
  world.db.selectFrom('tests').selectAll().executeTakeFirstOrThrow();

/** Each id becomes its order of first appearance, so that two papers can be compared. */
function withoutIds(value: unknown) {
  const ids: string[] = [];
  const text = JSON.stringify(routes.readTest.reply.shape.content.shape.sections.parse(value));
  return JSON.parse(
    text.replace(
      /[\da-f-]{36}/g,
      id => `#${ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1}`,
    ),
  );
}

test('an admin writes all seven types, assigns, publishes, and the test locks', async ({
  page,
  world,
}) => {
  const { questions, sections } = sampleExam();
  const candidate = await world.addUser();
  await openAs(page, world, await world.addUser({ role: 'admin' }));

  await createTest(page, {
    title: 'Physics',
    windowStart: Date.now() - 60_000,
    proctorCode: 'acd347',
  });
  await addQuestions(page, Object.values(questions));
  await field(page, 'Section name').fill('Physics');
  await assignCandidates(page, [candidate.email]);
  await shown(page, 'The proctor code is ACD347');
  await shown(page, 'no proctors to mail it to');
  await button(page, 'Publish').click();
  await shown(page, 'it locks at once');
  await button(page, 'Cancel').click();
  await publishTest(page);

  await shown(page, /^Locked$/);
  await expect(field(page, 'Title')).toBeHidden();
  expect(withoutIds((await storedTest(world)).sections)).toEqual(withoutIds(sections));
  const { tests } = await (await world.clientFor(candidate)).call(routes.assignedTests, {});
  expect(tests).toMatchObject([{ title: 'Physics', durationMin: 30, proctorRequired: true }]);
});

test('a locked test shows the time that candidates get', async ({ page, world }) => {
  const sections = [section('Sums', [mcq('What is 7 × 8?', ['54', '*56'])], 12)];
  await world.addTest({ kind: 'sectional', durationMin: 30, sections });
  await openAs(page, world, await world.addUser({ role: 'admin' }));

  await button(page, 'Details: Physics Midterm').click();

  await expect(page.getByRole('group', { name: 'Minutes: 12' })).toBeVisible();
});

test('a window is right across the night that the clocks go forward', async ({ page, world }) => {
  const year = new Date().getFullYear() + 1;
  const sunday = 31 - new Date(Date.UTC(year, 2, 31)).getUTCDay();
  const windowStart = Date.UTC(year, 2, 1);
  await world.addTest({ sections: [], published: false, windowStart, windowEnd: windowStart + 1 });
  await openAs(page, world, await world.addUser({ role: 'admin' }));
  await button(page, /Physics Midterm/).click();

  await pickLocalTime(page, 'Opens', `${year}-03-${sunday - 1} 09:00`);
  await button(page, /^Set /).click();
  await pickLocalTime(page, 'Closes', `${year}-03-${sunday} 01:30`);
  await shown(page, 'that time does not exist');
  await field(page, 'Hour (0–23)').fill('9');
  await shown(page, 'London time (UTC+01:00)');
  await button(page, /^Set /).click();
  await button(page, 'Save draft').click();
  await shown(page, 'Draft saved');

  expect(await storedTest(world)).toMatchObject({
    windowStart: new Date(Date.UTC(year, 2, sunday - 1, 9)),
    windowEnd: new Date(Date.UTC(year, 2, sunday, 8, 30)),
  });
});

test('a half-written question outlives a restart and an expired session', async ({
  page,
  world,
}) => {
  const admin = await world.addUser({ role: 'admin' });
  await openAs(page, world, admin);
  await createTest(page, { title: 'Resit' });
  await tab(page, 'Questions').click();
  await button(page, 'Add question').click();
  await field(page, 'Question').fill('Half a thought');
  await field(page, 'Marks').fill('2,5');

  await page.reload();
  await page.waitForLoadState('networkidle');
  await button(page, /Resit/).click();
  await world.db.deleteFrom('sessions').execute();
  await button(page, 'Save draft').click();
  await signIn(page, admin.email);
  await button(page, /Resit/).click();
  await button(page, 'Save draft').click();
  await shown(page, 'Draft saved');

  expect((await storedTest(world)).sections).toMatchObject([
    { questions: [{ prompt: 'Half a thought', marks: 2.5 }] },
  ]);
});

test('Publish leads to what is missing, and reordering survives another admin’s edit', async ({
  page,
  world,
}) => {
  const optics = section('Optics', [long('Why?'), mcq('Which?', ['Red', 'Blue'])]);
  await world.addTest({
    sections: [section('Spare', []), section('Waves', [long('How?')]), optics],
    published: false,
  });
  await openAs(page, world, await world.addUser({ role: 'admin' }));
  await button(page, /Physics Midterm/).click();

  await button(page, 'Publish').click();
  await button(page, /Add at least one question/).click();
  await button(page, 'Remove section').click();
  await button(page, 'Publish').click();
  await button(page, /Mark the correct option/).click();
  await page.getByLabel('Option 2 is correct').click();
  await button(page, 'Save').click();
  await shown(page, 'Everything is saved');

  await button(page, 'Move section earlier').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move question 2 up').click();
  await tab(page, 'Details').click();
  await field(page, 'Title').fill('Mine');
  await world.db
    .updateTable('tests')
    .set({ version: 9, title: 'Theirs', durationMin: 45 })
    .execute();
  await button(page, 'Save draft').click();
  await button(page, 'Review someone else’s changes').click();
  await button(page, 'Keep mine').click();
  await publishTest(page);

  expect(await storedTest(world)).toMatchObject({
    title: 'Mine',
    durationMin: 45,
    sections: [{ questions: [{ prompt: 'Which?' }, { prompt: 'Why?' }] }, { name: 'Waves' }],
  });
});

test('what could not be read stays to be corrected, and a candidate can be removed', async ({
  page,
  world,
}) => {
  await world.addTest({ sections: sampleExam().sections });
  await openAs(page, world, await world.addUser({ role: 'admin' }));
  await button(page, 'Details: Physics Midterm').click();

  await pasteCandidates(page, 'Email\nAsha <ASHA@college.edu>\nben@college');
  await expect(field(page, 'E-mail addresses')).toHaveValue('ben@college');
  await button(page, 'Remove asha@college.edu').click();
  await button(page, 'Remove').click();
  await shown(page, 'Nobody assigned yet');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(tab(page, 'Details')).toBeVisible();
});
