import type { Locator } from '@playwright/test';
import { MINUTE_MS } from '../../core/rules/limits';
import { drag, mcq, section } from '../../dev/seed/questions';
import { attemptRecord } from '../support/attemptRecord';
import { sampleExam } from '../support/sampleExam';
import { button, sitNewTest, touchAndHold } from './support/exam';
import { expect, openAs, test } from './support/fixtures';

const { questions, sections } = sampleExam();

test('a whole exam can be sat by keyboard alone', { tag: '@a11y' }, async ({ page, world }) => {
  const { user, attemptId } = await world.enrol(await world.addTest({ sections }));
  await openAs(page, world, user);

  async function tabTo(target: Locator, keys = ' ') {
    await expect(target).toBeEnabled();
    for (
      let tabs = 0;
      tabs < 30 && !(await target.evaluate(element => element.matches(':focus')));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.type(keys);
  }
  async function press(...names: string[]) {
    for (const name of names) {
      await tabTo(button(page, name));
    }
  }

  await press('Begin', 'Start Test');
  await tabTo(page.getByRole('radio', { name: 'Mercury' }));
  await tabTo(page.getByRole('switch', { name: 'Mark for review' }));
  await press('Next');
  await tabTo(page.getByRole('checkbox', { name: 'Velocity' }));
  await tabTo(page.getByRole('checkbox', { name: 'Force' }));
  await press('Next');
  await tabTo(page.getByRole('textbox'), 'Hz');
  await press('Next');
  await tabTo(page.getByRole('textbox', { name: 'Blank 1' }), 'Mass');
  await tabTo(page.getByRole('textbox', { name: 'Blank 2' }), 'acceleration');
  await press(
    'Next',
    'Dispersion',
    'A rainbow: Drop here',
    'Refraction',
    'A bent straw: Drop here',
    'Next',
  );
  await tabTo(page.getByRole('textbox'), 'Scattering.');
  await press('Submit');
  await expect(page.getByRole('dialog')).toContainText(/6 answered.*1 marked.*1 unanswered/);
  await press('Submit now');

  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  expect((await attemptRecord(world, attemptId)).score).toBe(20);
});

test('tokens can be dragged in, swapped and taken out, by finger and by mouse', async ({
  page,
  world,
}) => {
  await sitNewTest(page, world, { sections: [section('Optics', [questions.drag])] });
  const touch = (name: string) => touchAndHold(page, button(page, name));

  await (await touch('Refraction')).flickTo(button(page, 'A rainbow: Drop here'));
  await button(page, 'Dispersion').dragTo(button(page, 'A bent straw: Drop here'), {
    steps: 5,
    force: true,
  });
  await button(page, 'A rainbow: Refraction').dragTo(button(page, 'A bent straw: Dispersion'), {
    steps: 5,
    force: true,
  });
  await (
    await touch('A bent straw: Refraction')
  ).dropOn(page.getByRole('group', { name: 'Tokens' }));

  await expect(button(page, 'A rainbow: Dispersion')).toBeVisible();
  await expect(button(page, 'A bent straw: Drop here')).toBeVisible();
});

const squares = Object.fromEntries(
  Array.from({ length: 14 }, (_, index) => [`${index + 2} squared`, String((index + 2) ** 2)]),
);
const tallerThanTheScreen = { sections: [section('Squares', [drag('Match them.', squares)])] };

test('a flick that starts on a placed token scrolls, and leaves it in place', async ({
  page,
  world,
}) => {
  await sitNewTest(page, world, tallerThanTheScreen);
  await button(page, '36').click();
  await button(page, '6 squared: Drop here').click();
  const heading = page.getByRole('heading', { name: 'Question 1' });
  await heading.scrollIntoViewIfNeeded();
  // So that the touch is brief however busy the machine is.
  await page.clock.setFixedTime(Date.now());

  const finger = await touchAndHold(page, button(page, '6 squared: 36'));
  await finger.flickTo(button(page, '2 squared: Drop here'));

  await expect(heading).not.toBeInViewport();
  await expect(button(page, '6 squared: 36')).toBeVisible();
});

test('a token held at the edge scrolls to a slot that was out of view', async ({ page, world }) => {
  await sitNewTest(page, world, tallerThanTheScreen);

  const finger = await touchAndHold(page, button(page, '4'));
  await expect(button(page, '2 squared: Drop here')).not.toBeInViewport();
  await finger.moveTo(page.getByRole('timer'));
  await expect(page.getByRole('heading', { name: 'Question 1' })).toBeInViewport({ ratio: 1 });
  await finger.dropOn(button(page, '2 squared: Drop here'));

  await expect(button(page, '2 squared: 4')).toBeVisible();
});

test('writing stops at the limit, and clearing it can be undone', async ({ page, world }) => {
  await sitNewTest(page, world, {
    sections: [section('Sky', [{ ...questions.paragraph, maxChars: 10 }, questions.short])],
  });
  const answer = page.getByRole('textbox');
  await answer.pressSequentially('Scattering of light');
  await expect(page.getByText('10 / 10 characters')).toBeVisible();

  await button(page, 'Clear answer').click();
  await expect(page.getByText('0/2 answered')).toBeVisible();
  await button(page, 'Next').click();
  await expect(button(page, 'Undo clear')).toBeHidden();
  await button(page, 'Previous').click();
  await button(page, 'Undo clear').click();

  await expect(answer).toHaveValue('Scattering');
});

test('a long paper’s palette reaches the last question, and opens there again', async ({
  page,
  world,
}) => {
  await sitNewTest(page, world, {
    sections: [
      section(
        'Many',
        Array.from({ length: 300 }, () => mcq('Pick one.', ['*Yes', 'No'])),
      ),
    ],
  });
  await button(page, /All questions$/).click();
  await button(page, /^Question 9,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Question 300,/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await button(page, /^Question 300,/).click();

  await button(page, /All questions$/).click();

  await expect(button(page, 'Question 300, unanswered, current')).toBeInViewport();
});

test('a timed section counts down in view of every other, and none is promised that cannot open', async ({
  page,
  world,
}) => {
  await sitNewTest(page, world, {
    kind: 'sectional',
    windowEnd: world.clock.now() + 9 * MINUTE_MS,
    sections: [
      section('Reading', [questions.mcq]),
      section('Units', [questions.short], 10),
      section('Laws', [questions.fill], 10),
    ],
  });
  await expect(page.getByText(/^The section “Units” closes in 0\d:\d\d$/)).toBeVisible();

  await button(page, 'Next').click();

  await expect(page.getByText(/^This section closes in 0\d:\d\d$/)).toBeVisible();
});
