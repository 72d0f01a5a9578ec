import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { insertAssignment } from '../../../dev/seed/records';
import { aptitudeSprint, calculusQuiz, organicChemistry } from '../../../dev/seed/sampleTests';
import { revisionOf, rightAnswer, sampleExam } from '../../support/sampleExam';
import { button } from '../support/exam';
import { openAs } from '../support/fixtures';
import { cutOff, stall, type Tours } from './tour';

export const myTestsTours: Tours = {
  async 'My Tests'({ page, world, scene }) {
    const { sections } = sampleExam();
    const { user, call, attemptId, deviceId } = await world.enrol(
      await world.addTest({ sections }),
    );
    const responses = sections[0].questions.map(question =>
      revisionOf(question, rightAnswer(question)),
    );
    await call(routes.start, { attemptId, body: { deviceId } });
    await call(routes.submit, {
      attemptId,
      body: { deviceId, responses, auto: false, submittedAt: Date.now() },
    });
    for (const sample of [aptitudeSprint, organicChemistry, calculusQuiz]) {
      await insertAssignment(
        world.context(),
        await world.addTest(sample(world.clock.now())),
        user.id,
      );
    }
    await openAs(page, world, user);
    await button(page, 'Begin checks').waitFor();
    await scene('My Tests');

    await stall(page, '/api/tests');
    await page.reload();
    await page.getByLabel('Loading your tests').waitFor();
    await scene('My Tests loading');

    await cutOff(page, '/api/tests');
    await page.reload();
    await button(page, 'Try again').waitFor();
    await scene('My Tests offline');
  },

  async 'My Tests after a phone has died'({ page, world, scene }) {
    const testId = await world.addTest({ sections: sampleExam().sections });
    const { user, call, attemptId, deviceId } = await world.enrol(testId);
    await call(routes.start, { attemptId, body: { deviceId } });
    world.clock.advance(40 * MINUTE_MS);
    await openAs(page, world, user);
    await button(page, 'Hand in from this device').waitFor();
    await scene('My Tests not handed in');
  },

  async 'My Tests of a new account'({ page, world, scene }) {
    await openAs(page, world, await world.addUser({ confirmed: false }));
    await page.getByText('No tests assigned yet').waitFor();
    await scene('My Tests empty');
  },
};
