import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { mcq, msq, section } from '../../../dev/seed/questions';
import { physicsMidterm } from '../../../dev/seed/sampleTests';
import { button, goToQuestion, sitNewTest } from '../support/exam';
import { skipTime } from '../support/fixtures';
import type { Tours } from './tour';

export const examTours: Tours = {
  async Exam({ page, world, scene }) {
    await sitNewTest(page, world, physicsMidterm(world.clock.now()));
    await page.getByRole('radio', { name: '45 m' }).click();
    await scene('Exam choice');

    await goToQuestion(page, 3);
    await page.getByRole('textbox', { name: 'Blank 1' }).fill('mass');
    await page.getByRole('switch', { name: 'Mark for review' }).click();
    await scene('Exam blanks');

    await goToQuestion(page, 10);
    await page
      .getByRole('textbox')
      .fill('Stand 100 m from a wall, clap in time with the echo, and time twenty claps.');
    await scene('Exam long answer');

    await page.context().setOffline(true);
    await goToQuestion(page, 5);
    await button(page, 'Dispersion').click();
    await button(page, 'Colours from a prism: Drop here').click();
    await button(page, 'Refraction').click();
    await scene('Exam drag offline');

    await button(page, /All questions$/).click();
    await scene('Exam palette');
    await button(page, 'Submit test').click();
    await scene('Exam confirmation');
    await button(page, 'Submit now').click();
    await page.getByText('Your answers are safe').waitFor();
    await scene('Exam waiting to upload');
  },

  async 'Exam on a replaced phone'({ page, world, scene }) {
    await page.clock.install();
    const test = physicsMidterm(world.clock.now());
    const { call, attemptId, deviceId } = await sitNewTest(page, world, {
      ...test,
      durationMin: 5,
    });
    await call(routes.start, { attemptId, body: { deviceId } });

    await skipTime(page, world, 10 * MINUTE_MS);
    await page.getByRole('heading', { name: 'Waiting for your other device' }).waitFor();
    await scene('Exam waiting for the other device');
    await button(page, 'Back to My Tests').click();
    await scene('My Tests waiting for the other device');

    await page.getByText('Waiting for your other device to hand in').click();
    await button(page, 'Hand in from this device').click();
    await scene('Exam giving up the other device');
    await button(page, 'Hand in here').click();
    await page.getByRole('heading', { name: 'Results' }).waitFor();
  },

  async 'Sectional exam'({ page, world, scene }) {
    await page.clock.install();
    await sitNewTest(page, world, {
      kind: 'sectional',
      sections: [
        section(
          'हिन्दी भाषा और साहित्य का इतिहास, भाग एक',
          [
            msq('निम्नलिखित में से कौन-से शब्द संज्ञा हैं?', [
              '*पुस्तक',
              'दौड़ना',
              '*नदी',
              'Pneumonoultramicroscopicsilicovolcanoconiosis',
            ]),
          ],
          10,
        ),
        section(
          'اللغة العربية',
          [mcq('أي من الكلمات التالية فعل ماضٍ؟', ['*كتبَ', 'يكتب', 'كتاب'])],
          4,
        ),
        section('Quantitative reasoning', [mcq('What is 7 × 8?', ['54', '*56'])], 1),
      ],
    });
    await scene('Exam sectional in Hindi');

    await skipTime(page, world, 12 * MINUTE_MS);
    await page.getByRole('radio', { name: 'يكتب' }).waitFor();
    await skipTime(page, world, 5000);
    await button(page, 'Previous').click();
    await scene('Exam closed section');

    await button(page, 'Next').click();
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Disk full');
      };
    });
    await page.getByText('This device can’t store your answers').waitFor();
    await scene('Exam in Arabic, near the end, storage full');
  },
};
