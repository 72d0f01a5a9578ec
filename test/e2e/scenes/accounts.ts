import { routes } from '../../../core/contract';
import { endSessionsOf } from '../../../server/src/sessions/sessions';
import { profilePhoto } from '../../support/faces';
import { field, register } from '../support/accounts';
import { button } from '../support/exam';
import { openAs, signIn } from '../support/fixtures';
import { cutOff } from './tour';
import type { Tours } from './tour';

const LONG_ADDRESS =
  'venkatanarasimharajuvaripeta.subramaniam@postgraduate.engineering.ridgeway.test';

export const accountsTours: Tours = {
  async 'Signing in'({ page, world, scene }) {
    const { email } = await world.addUser({ email: 'asha@ridgeway.test' });
    await page.goto('/?frame=off');
    await button(page, 'Sign In').waitFor();
    await scene('sign-in');

    await signIn(page, email, 'a wrong guess');
    await page.getByText('don’t match').waitFor();
    await scene('sign-in-refused');

    await register(page, 'Asha Menon', email);
    await page.getByText('already has an account').waitFor();
    await scene('register-taken');
    await button(page, 'Back').click();

    await button(page, 'Forgot password?').click();
    await field(page, 'E-mail address').fill(LONG_ADDRESS);
    await cutOff(page, '**/auth/reset-code');
    await button(page, 'Send code').click();
    await page.getByText('can’t be reached').waitFor();
    await scene('reset-password-offline');

    await page.unrouteAll();
    await button(page, 'Send code').click();
    await field(page, 'Code from the e-mail').fill('K7M');
    await scene('reset-password-code');
  },

  async Settings({ page, world, scene }) {
    const user = await world.addUser({ email: 'asha@ridgeway.test', displayName: 'Asha Menon' });
    const photo = (await profilePhoto()).toString('base64');
    await (await world.clientFor(user)).call(routes.saveProfilePhoto, { body: { photo } });
    await openAs(page, world, user);
    await button(page, 'Settings').click();
    await page.locator('img[src^="data:image/jpeg"]').waitFor();
    await scene('settings');

    await button(page, /^Sign Out/).click();
    await scene('settings-sign-out');
    await button(page, 'Cancel').click();

    await button(page, /^Request Data Deletion/).click();
    await scene('settings-deletion');

    await endSessionsOf(world.context(), user.id);
    await button(page, 'Request').click();
    await button(page, 'Sign In').waitFor();
    await scene('sign-in-expired');
  },

  async 'An unconfirmed account'({ page, world, scene }) {
    const displayName = 'वेंकटनरसिंहराजुवारिपेटा सुब्रमण्यम عبد الرحمن بن محمد الهاشمي';
    const user = await world.addUser({ email: LONG_ADDRESS, displayName, confirmed: false });
    await (await world.clientFor(user)).call(routes.requestDeletion, {});
    await openAs(page, world, user);
    await button(page, 'Settings').click();
    await scene('settings-long');

    await button(page, /^Name/).click();
    await cutOff(page, '**/me');
    await button(page, 'Save').click();
    await page.getByRole('dialog').getByText('can’t be reached').waitFor();
    await scene('settings-name-offline');
    await page.unrouteAll();
    await button(page, 'Close').click();

    await button(page, /^Confirm your address/).click();
    await field(page, 'Code from the e-mail').fill('000000');
    await button(page, 'Confirm address').click();
    await page.getByText('That code is wrong').waitFor();
    await scene('confirm-email-refused');
  },
};
