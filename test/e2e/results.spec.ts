import { MINUTE_MS } from '../../core/rules/limits';
import { mcq, msq, section } from '../../dev/seed/questions';
import { sitNewTest, submitTest } from './support/exam';
import { expect, skipTime, test } from './support/fixtures';
import { handInAs } from './support/results';

const question = mcq('Which is a noble gas?', ['*Xenon', 'Chlorine'], {
  marks: 4,
  negativeMarks: 1,
});
const sections = [section('Chemistry', [question])];

test(
  'a wrong choice scores −1, with 0% accuracy for 1 attempted',
  { tag: '@check-7' },
  async ({ page, world }) => {
    await sitNewTest(page, world, { sections });
    await page.getByRole('radio', { name: 'Chlorine' }).click();
    await submitTest(page);

    await expect(page.getByRole('img', { name: 'Score −1 out of 4' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Accuracy: 0%' })).toBeVisible();
    await expect(page.getByText('0 correct of 1 attempted')).toBeVisible();
  },
);

test(
  'choosing only A of the key A and C costs the negative marks',
  { tag: '@check-8' },
  async ({ page, world }) => {
    const vectors = msq('Which are vectors?', ['*Velocity', 'Mass', '*Force'], {
      negativeMarks: 2,
    });
    await sitNewTest(page, world, { sections: [section('Physics', [vectors])] });
    await page.getByRole('checkbox', { name: 'Velocity' }).click();
    await submitTest(page);

    await expect(page.getByRole('img', { name: 'Score −2 out of 4' })).toBeVisible();
  },
);

test(
  'rank and percentile reach an open screen when the window closes',
  { tag: '@check-10' },
  async ({ page, world }) => {
    await page.clock.install();
    await sitNewTest(page, world, { sections, windowEnd: world.clock.now() + 40 * MINUTE_MS });
    const { id } = await world.db.selectFrom('tests').select('id').executeTakeFirstOrThrow();
    const [right, wrong] = question.options;
    for (const option of [right, wrong, wrong]) {
      await handInAs(world, id, { [question.id]: option.id });
    }
    await submitTest(page);
    const waiting = page.getByText('Rank updates when the window closes');
    await expect(waiting).toBeVisible();

    await skipTime(page, world, 40 * MINUTE_MS);
    await expect(page.getByText('You hold rank 2 of 4.')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Percentile: 50' })).toBeVisible();
    await expect(waiting).toBeHidden();
  },
);
