import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE_MS } from '../../core/rules/limits';
import { DEV_PROCTOR_CODE } from '../../dev/logins';
import { sampleExam } from '../support/sampleExam';
import { confirmAddress, field, register } from './support/accounts';
import { addQuestions, assignCandidates, createTest, publishTest } from './support/authoring';
import { enterCode } from './support/checks';
import { button, submitTest } from './support/exam';
import { expect, signIn, test } from './support/fixtures';
import { exportMarks, gradeQuestion, resetLockedCandidate } from './support/oversight';

const ASHA = { name: 'आशा मेनन', email: 'asha@ridgeway.test' };
const TOMAS = { name: 'Tomás Reyes', email: 'tomas@ridgeway.test' };

async function sit(
  page: Page,
  answers: {
    planet: string;
    vectors: string[];
    unit: string;
    blanks: string[];
    rainbow: string;
    essays: string[];
  },
) {
  const next = () => button(page, 'Next').click();
  await button(page, 'Enter proctor code').click();
  await enterCode(page, DEV_PROCTOR_CODE);
  await button(page, 'Start Test').click();
  await page.getByRole('radio', { name: answers.planet }).click();
  await next();
  for (const name of answers.vectors) {
    await page.getByRole('checkbox', { name }).click();
  }
  await next();
  await field(page, 'Your answer').fill(answers.unit);
  await next();
  for (const [index, text] of answers.blanks.entries()) {
    await field(page, `Blank ${index + 1}`).fill(text);
  }
  await next();
  for (const name of [
    answers.rainbow,
    'A rainbow: Drop here',
    'Refraction',
    'A bent straw: Drop here',
  ]) {
    await button(page, name).click();
  }
  for (const essay of answers.essays) {
    await next();
    await field(page, 'Your answer').fill(essay);
  }
  await submitTest(page);
  await expect(page.getByText('Rank updates when the window closes')).toBeVisible();
}

test(
  'from an empty database to exported marks',
  { tag: '@exam-day' },
  async ({ page: admin, browser, world }) => {
    test.slow();
    await world.runJobs();
    const [asha, tomas] = [await browser.newPage(), await browser.newPage()];

    await test.step('the first admin writes, assigns and publishes a test', async () => {
      const init = [
        'init',
        '--institution',
        'Ridgeway',
        '--email',
        'dean@ridgeway.test',
        '--name',
        'The Dean',
      ];
      const command = [
        require.resolve('tsx/cli'),
        require.resolve('../../server/src/entries/main.ts'),
        ...init,
      ];
      const { stdout } = await promisify(execFile)(process.execPath, command, {
        env: { ...process.env, DATABASE_URL: world.databaseUrl },
      });
      await admin.goto('/');
      await signIn(admin, 'dean@ridgeway.test', stdout.trim().split('\n').at(-1));

      await createTest(admin, {
        title: 'Physics Final',
        windowStart: Date.now() - MINUTE_MS,
        windowEnd: Date.now() + 90 * MINUTE_MS,
        proctorCode: DEV_PROCTOR_CODE,
      });
      await addQuestions(admin, Object.values(sampleExam().questions));
      await assignCandidates(admin, [ASHA.email, `${TOMAS.name} <${TOMAS.email.toUpperCase()}>`]);
      await publishTest(admin);
      await button(admin, /^Progress and marks/).click();
    });

    await test.step('two candidates register', async () => {
      for (const [page, { name, email }] of [
        [asha, ASHA],
        [tomas, TOMAS],
      ] as const) {
        await page.goto('/');
        await register(page, name, email);
        await button(page, 'Not now').click();
        await confirmAddress(page, world, email);
        await button(page, 'Begin checks').click();
      }
    });

    await test.step('one is locked out and reset', async () => {
      await button(tomas, 'Enter proctor code').click();
      for (const triesLeft of [5, 4, 3, 2, 1]) {
        await expect(
          tomas.getByText(`${triesLeft} attempt`).filter({ visible: true }),
        ).toBeVisible();
        await enterCode(tomas, 'WRONG1');
      }
      await expect(tomas.getByText('Contact the admin').filter({ visible: true })).toBeVisible();
      await button(tomas, 'Back').click();
      await resetLockedCandidate(admin, TOMAS.name);
    });

    await test.step('both sit the test', async () => {
      await sit(asha, {
        planet: 'Mercury',
        vectors: ['Velocity', 'Force'],
        unit: 'Hz',
        blanks: ['Mass', 'acceleration '],
        rainbow: 'Dispersion',
        essays: ['Short waves scatter most.', 'Time a pendulum.'],
      });
      await sit(tomas, {
        planet: 'Venus',
        vectors: ['Velocity'],
        unit: 'hz',
        blanks: ['mass', 'speed'],
        rainbow: 'Polarisation',
        essays: ['It reflects the sea.'],
      });
    });

    await test.step('the admin grades the essays and exports the marks', async () => {
      await gradeQuestion(admin, 6, { [ASHA.name]: 4, [TOMAS.name]: 0.5 });
      await gradeQuestion(admin, 7, { [ASHA.name]: 2.5 });
      world.clock.advance(100 * MINUTE_MS);

      // 4 + 4 + 4 + 4 + 4 + 4 + 2.5, and −1 − 2 + 0 + 2 + 2 + 0.5.
      expect(await exportMarks(admin)).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ Name: ASHA.name, Score: 26.5, Rank: 1 }),
          expect.objectContaining({ Name: TOMAS.name, Score: 1.5, Rank: 2 }),
        ]),
      );
    });

    await Promise.all([asha.close(), tomas.close()]);
  },
);
