import { expect } from '@playwright/test';
import { seedFinishedClass } from '../../../dev/seed/finishedClass';
import { long, mcq, section } from '../../../dev/seed/questions';
import { calculusQuiz } from '../../../dev/seed/sampleTests';
import { button } from '../support/exam';
import { openAs } from '../support/fixtures';
import { handInAs } from '../support/results';
import { cutOff, stall } from './tour';
import type { Tours } from './tour';

const NAMES = [
  'Quantitative reasoning and the interpretation of statistical data',
  'सामान्य ज्ञान',
  'اللغة العربية',
];

export const resultsTours: Tours = {
  async 'results of a class'({ page, world, scene }) {
    const user = await world.addUser();
    const quiz = calculusQuiz(world.clock.now());
    await seedFinishedClass(world.context(), await world.addTest(quiz), [user.id]);
    await cutOff(page, /result$/);
    await openAs(page, world, user);
    await page.getByText(quiz.title).click();
    await expect(button(page, 'Try again')).toBeVisible();
    await scene('results-error');

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(page.getByText(/You hold rank \d+ of 201/)).toBeVisible();
    await scene('results-ranked');
    await button(page, /^Question 2:/).click();
    await expect(page.getByText('Question 2: 1 min 35 s')).toBeVisible();
    await page.getByRole('table').scrollIntoViewIfNeeded();
    await scene('results-feedback');
  },

  async 'results of a long paper'({ page, world, scene }) {
    const essay = long('Discuss.');
    const choices = Array.from({ length: 299 }, () =>
      mcq('Is it so?', ['*Yes', 'No'], { negativeMarks: 1.25 }),
    );
    const sections = Array.from({ length: 12 }, (_, index) =>
      section(NAMES[index % 3], [...choices, essay].slice(index * 25, (index + 1) * 25)),
    );
    const answers = choices.map(({ id, options }, index) => [id, options[index < 20 ? 0 : 1].id]);
    const user = await handInAs(
      world,
      await world.addTest({ title: 'Entrance Mock', sections }),
      { ...Object.fromEntries(answers.toSpliced(50, 25)), [essay.id]: 'It depends.' },
      Object.fromEntries(choices.map(({ id }, index) => [id, (index * 37) % 113])),
    );
    await stall(page, /result$/);
    await openAs(page, world, user);
    await page.getByText('Entrance Mock').click();
    await expect(page.getByLabel('Loading your result')).toBeVisible();
    await scene('results-loading');

    await page.unrouteAll();
    await page.reload();
    await page.getByText('Entrance Mock').click();
    await expect(page.getByText('4 marks await grading')).toBeVisible();
    await scene('results-negative');
    await button(page, 'Later page').click();
    await expect(page.getByText('61 to 90 of 300')).toBeVisible();
    await scene('results-300-questions');
  },
};
