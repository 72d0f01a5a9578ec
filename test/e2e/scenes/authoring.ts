import { long, section } from '../../../dev/seed/questions';
import { sampleExam } from '../../support/sampleExam';
import { createTest, field, fillQuestion, pasteCandidates, shown, tab } from '../support/authoring';
import { button } from '../support/exam';
import { expect, openAs } from '../support/fixtures';
import { cutOff, stall, type Tours } from './tour';

const DAY_MS = 86_400_000;
const inDays = (days: number) => ({
  windowStart: Date.now() + days * DAY_MS,
  windowEnd: Date.now() + (days + 0.25) * DAY_MS,
});

export const authoringTours: Tours = {
  async 'Admin tests'({ page, world, scene }) {
    await stall(page, '**/admin/tests');
    await openAs(page, world, await world.addUser({ role: 'admin' }));
    await expect(page.getByLabel('Loading the tests')).toBeVisible();
    await scene('admin-tests-loading');
    await cutOff(page, '**/admin/tests');
    await page.reload();
    await shown(page, 'can’t be reached');
    await scene('admin-tests-error');
    await page.unrouteAll();
    await page.reload();
    await shown(page, 'No tests yet');
    await scene('admin-tests-empty');

    const { sections } = sampleExam();
    await world.enrol(
      await world.addTest({ sections, proctorCode: 'ACD347', cameraRequired: true }),
      {
        email: 'asha.rao@college.edu',
        displayName: 'आशा राव',
      },
    );
    await world.addTest({
      sections,
      title: 'कार्बनिक रसायन: द्वितीय सत्र की अंतिम परीक्षा और प्रयोगात्मक मूल्यांकन',
      ...inDays(3),
    });
    await world.addTest({ sections, title: 'Aptitude Full Mock', published: false, ...inDays(9) });
    await world.addTest({ sections, title: 'Calculus Quiz 3', ...inDays(-4) });
    await page.reload();
    await shown(page, 'Open now');
    await scene('admin-tests');

    await button(page, 'Details: Physics Midterm').click();
    await shown(page, 'Editing locked');
    await scene('editor-locked');
    await button(page, 'Issue a new code').click();
    await scene('editor-new-code');
    await button(page, 'Replace the code').click();
    await shown(page, 'The proctor code is');
    await pasteCandidates(page, 'asha.rao@college.edu\nBen Li <ben.li@college.edu>\ncara@college');
    await shown(page, 'Not registered yet');
    await scene('assign-report');
  },

  async 'Test editor'({ page, world, scene }) {
    await openAs(page, world, await world.addUser({ role: 'admin' }));
    await createTest(page, { title: 'Physics Midterm' });
    await scene('editor-details');
    await button(page, /^Opens: /).click();
    await scene('editor-date');
    await button(page, 'Close').click();
    await page.getByRole('switch', { name: 'Proctor' }).click();
    await button(page, 'Delete test').scrollIntoViewIfNeeded();
    await scene('editor-checks');
    await button(page, 'Publish').click();
    await scene('editor-problems');

    const essays = section('Essays', [long('اشرح لماذا تبدو السماء زرقاء.')], 10);
    await world.addTest({
      title: 'Mock',
      kind: 'sectional',
      published: false,
      sections: [...sampleExam().sections, essays],
    });
    await page.reload();
    await button(page, /Mock/).click();
    await field(page, 'Title').fill('Physics Mock');
    await tab(page, 'Questions').click();
    await scene('editor-questions');
    await button(page, 'Publish').click();
    await scene('editor-publish');
    await world.db.updateTable('tests').set({ version: 2, title: 'Spring Mock' }).execute();
    await button(page, 'Publish now').click();
    await button(page, 'Review someone else’s changes').click();
    await shown(page, 'Someone else edited this test');
    await scene('editor-clash');
  },

  async 'Question editor'({ page, world, scene }) {
    const { questions } = sampleExam();
    await openAs(page, world, await world.addUser({ role: 'admin' }));
    await button(page, 'New test').click();
    await tab(page, 'Questions').click();
    await button(page, 'Add question').click();
    await button(page, 'Save').click();
    await scene('question-unfinished');
    for (const question of [questions.mcq, questions.fill, questions.drag]) {
      await fillQuestion(page, question);
      await scene(`question-${question.type}`);
    }
    await button(page, 'Preview').click();
    await shown(page, 'As candidates see it');
    await scene('question-preview');
  },
};
