import { routes } from '../../../core/contract';
import { openHall } from '../../support/hall';
import { openAs } from '../support/fixtures';
import { candidateRow, confirm, openCandidates, press, showTab } from '../support/oversight';
import { cutOff, stall } from './tour';
import type { Tours } from './tour';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Venkataraghavan';
const LONG_ADDRESS = { email: 'maria.featherstonehaugh@ridgeway.test' };
const ESSAY =
  'Hang a small weight from a metre of string and time twenty swings. Dividing gives the period, and g is 4π² times the length over the period squared.';

export const oversightTours: Tours = {
  async 'test candidates'({ page, world, scene }) {
    const hall = await openHall(world);
    const { mcq, drag } = hall.questions;
    const reopen = () => press(page, 'Back').then(() => openCandidates(page));
    await openAs(page, world, hall.adminUser);
    await stall(page, /\/attempts$/);
    await openCandidates(page);
    await page.getByLabel('Loading candidates').waitFor();
    await scene('candidates-loading');
    await page.unrouteAll();
    await page.reload();
    await openCandidates(page);
    await page.getByText('No candidates yet').waitFor();
    await scene('candidates-empty');

    await hall.seat('ليلى حسن', { confirmed: false, email: 'layla@ridgeway.test' });
    await hall.seat(LONG_NAME, LONG_ADDRESS);
    await (await hall.seat('प्रिया शर्मा')).start({ short: 'Hz', mcq: mcq.answerKey });
    await hall.finish('Asha Menon', { short: 'Hz', mcq: mcq.answerKey, drag: drag.answerKey });
    await hall.finish('Wen Li', { short: 'Hz', long: ESSAY });
    const tomas = await hall.finish(
      'Tomás Reyes',
      { mcq: mcq.options[0].id, fill: ['mass'], long: ESSAY },
      { email: 'tomas@ridgeway.test' },
    );
    await tomas.save({ mcq: mcq.answerKey });
    await reopen();
    await candidateRow(page, 'Tomás Reyes').getByText('Late').waitFor();
    await scene('candidates');

    await candidateRow(page, 'Tomás Reyes').click();
    await page.getByRole('group', { name: 'Question 1' }).waitFor();
    await scene('candidate-late');
    await page.getByRole('group', { name: 'Question 2' }).scrollIntoViewIfNeeded();
    await scene('candidate-answers');
    await cutOff(page, /\/attempts$/);
    await press(page, 'Back');
    await page.getByText('Offline – this may be out of date').waitFor();
    await scene('candidates-offline');
  },

  async 'locked candidate'({ page, world, scene }) {
    const hall = await openHall(world, { faceCheckRequired: true });
    await (await hall.seat(LONG_NAME, LONG_ADDRESS)).failFaceCheck();
    await openAs(page, world, hall.adminUser);
    await openCandidates(page);
    await candidateRow(page, LONG_NAME).click();
    await page.getByRole('img', { name: 'Last capture' }).waitFor();
    await scene('candidate-face');
    await press(page, 'Admit');
    await page.getByText('Is this the same person?').waitFor();
    await scene('candidate-admit');
    await confirm(page, 'Admit');
    await showTab(page, 'Session log');
    await page.getByText('by Daniel Weiss').waitFor();
    await scene('candidate-log');
  },

  async grading({ page, world, scene }) {
    const hall = await openHall(world);
    const asha = await hall.finish('Asha Menon', {
      paragraph: 'नीला प्रकाश अधिक बिखरता है।',
      long: ESSAY,
    });
    await hall.finish('Wen Li', { long: ESSAY });
    await hall.grade(asha, 'paragraph', 3);
    await openAs(page, world, hall.adminUser);
    await openCandidates(page);
    await showTab(page, 'Grading');
    await page.getByText('2 to grade').waitFor();
    await scene('grading-questions');
    await page.getByText('Question 7').click();
    await page.getByRole('textbox', { name: 'Marks out of' }).fill('7');
    await press(page, 'Save and next');
    await page.getByText('Enter at most 4').waitFor();
    await scene('grading-answer');
    await press(page, 'Back');
    await confirm(page, 'Discard');
    await page.getByText('Question 6').click();
    await page.getByText('1/1 graded').waitFor();
    await scene('grading-done');
  },

  async 'deletion requests'({ page, world, scene }) {
    const hall = await openHall(world);
    const open = () => page.getByRole('button', { name: 'Deletion requests' }).click();
    await openAs(page, world, hall.adminUser);
    await cutOff(page, /\/deletions$/);
    await open();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await scene('deletions-error');
    await press(page, 'Back');
    await page.unrouteAll();
    await open();
    await page.getByText('No deletion requests').waitFor();
    await scene('deletions-empty');

    await press(page, 'Back');
    for (const leaver of [
      await hall.finish('Asha Menon', {}, { email: 'asha@ridgeway.test' }),
      await hall.finish(LONG_NAME, { long: ESSAY }, LONG_ADDRESS),
    ]) {
      await leaver.call(routes.requestDeletion, {});
    }
    await open();
    await page.getByText('have to be graded first').waitFor();
    await scene('deletions');
    await press(page, 'Erase account');
    await page.getByText('Erase this account?').waitFor();
    await scene('deletions-confirm');
  },
};
