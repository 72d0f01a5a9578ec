import { MINUTE_MS } from '../../../core/rules/limits';
import { PROCTOR_CODE } from '../../support/checkedCandidate';
import { noFacePhoto, otherPersonPhoto, profilePhoto, samePersonPhoto } from '../../support/faces';
import { sampleExam } from '../../support/sampleExam';
import { allowCamera, pointCameraAt } from '../support/camera';
import { enterCode, faceCamera, openChecks, shown, step } from '../support/checks';
import { button } from '../support/exam';
import { expect, openAs } from '../support/fixtures';
import { cutOff, stall } from './tour';
import type { Tours } from './tour';

const LONG_TITLE = 'भौतिक विज्ञान मध्यावधि परीक्षा: यांत्रिकी, प्रकाशिकी और तरंगें (द्वितीय वर्ष)';

export const proctoringTours: Tours = {
  async 'pre-test checks'({ page, world, scene }) {
    await allowCamera(page, await otherPersonPhoto());
    await openChecks(page, world, {
      cameraRequired: true,
      faceCheckRequired: true,
      proctorCode: PROCTOR_CODE,
    });
    await expect(button(page, 'I’m clearly visible')).toBeEnabled();
    await scene('checks-camera');

    await button(page, 'I’m clearly visible').click();
    await button(page, 'Enter proctor code').click();
    await enterCode(page, 'WRONG1');
    await shown(page, '4 attempts left').waitFor();
    await scene('proctor-entry');

    await enterCode(page, PROCTOR_CODE);
    await button(page, 'Capture').click();
    await shown(page, '2 attempts left').waitFor();
    await scene('checks-face-mismatch');

    await faceCamera(page, await samePersonPhoto());
    await button(page, 'Capture').click();
    await step(page, 'Face verification: passed').waitFor();
    await scene('checks-passed');
  },

  async 'pre-test checks that go wrong'({ page, world, scene }) {
    const sections = ['Mechanics and the properties of matter', 'البصريات والموجات'].map(name => ({
      ...sampleExam().sections[0],
      name,
      timeLimitMin: 15,
    }));
    await openChecks(page, world, {
      sections,
      title: LONG_TITLE,
      kind: 'sectional',
      windowEnd: world.clock.now() + 20 * MINUTE_MS,
      proctorCode: PROCTOR_CODE,
    });
    await button(page, 'Enter proctor code').waitFor();
    await scene('checks-short-window');

    await world.db.updateTable('attempts').set({ proctorFailCount: 4 }).execute();
    await button(page, 'Enter proctor code').click();
    await enterCode(page, 'WRONG1');
    await shown(page, 'No attempts left').waitFor();
    await scene('proctor-entry-locked');
  },

  async 'profile photo'({ page, world, scene }) {
    await pointCameraAt(await noFacePhoto());
    await openChecks(page, world, { faceCheckRequired: true }, false);
    await button(page, 'Register photo').click();
    await shown(page, 'Camera access is needed to register your photo').waitFor();
    await scene('profile-photo-denied');

    await allowCamera(page, await profilePhoto());
    await faceCamera(page, await profilePhoto());
    await expect(button(page, 'Take photo')).toBeEnabled();
    await scene('profile-photo');

    await cutOff(page, '**/me/photo');
    await button(page, 'Take photo').click();
    await button(page, 'Save photo').click();
    await shown(page, 'The server can’t be reached').waitFor();
    await scene('profile-photo-offline');

    await page.unrouteAll();
    await world.db.updateTable('attempts').set({ faceFailCount: 3 }).execute();
    await button(page, 'Save photo').click();
    await shown(page, 'Verification failed – contact your institution').waitFor();
    await scene('checks-face-locked');

    await button(page, 'Back').click();
    await button(page, 'Settings').click();
    await button(page, /^Profile photo/i).click();
    await button(page, 'Replace photo').waitFor();
    await scene('profile-photo-registered');
  },

  async 'proctored tests'({ page, world, scene }) {
    await stall(page, '**/proctor/tests');
    await openAs(
      page,
      world,
      await world.addUser({ role: 'proctor', email: 'noor@ridgeway.test' }),
    );
    await page.getByLabel('Loading the proctored tests').waitFor();
    await scene('proctored-tests-loading');

    await page.unrouteAll();
    await page.reload();
    await shown(page, 'No tests to proctor').waitFor();
    await scene('proctored-tests-empty');

    const proctored = { sections: sampleExam().sections, proctorCode: PROCTOR_CODE };
    await world.enrol(await world.addTest(proctored));
    await world.addTest({
      ...proctored,
      title: LONG_TITLE,
      windowStart: world.clock.now() + 45 * MINUTE_MS,
    });
    await page.reload();
    await shown(page, 'Open now').waitFor();
    await scene('proctored-tests');
  },
};
