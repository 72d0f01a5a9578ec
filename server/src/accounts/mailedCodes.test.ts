import { MAILED_CODE_LIFETIME_MIN, routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { DEV_PASSWORD } from '../../../dev/logins';
import { mailedCode } from '../../../test/support/mailedCodes';
import { atOnce } from '../../../test/support/outcomes';
import { worldForFile } from '../../../test/support/worldForFile';
import { inTransaction } from '../services';
import { signIn } from './signIn';
import { updateUser } from './users';

const world = worldForFile();
const NEW_PASSWORD = `new ${DEV_PASSWORD}`;
const WRONG_CODE = { code: 'wrong_code' };

const asStranger = async (route, body) => (await world.clientFor()).call(route, { body });
const reset = (email, code) =>
  asStranger(routes.resetPassword, { email, code, password: NEW_PASSWORD });

async function resetCode(email) {
  await asStranger(routes.requestPasswordReset, { email });
  return mailedCode(world, email);
}

beforeAll(() => world.addUser());

describe('confirming an address', () => {
  async function registered(email) {
    const { call, sessions } = await world.clientFor();
    await sessions.begin(await asStranger(routes.register, { email, password: DEV_PASSWORD }));
    const confirm = code => call(routes.confirmEmail, { body: { code } });
    return { call, confirm, code: await mailedCode(world, email) };
  }

  test('takes the code mailed at registration, however it is typed, once', async () => {
    const { confirm, code } = await registered('once@ridgeway.test');

    const user = await confirm(` ${code.slice(0, 3)}-${code.slice(3).toLowerCase()}\n`);

    expect(user.emailConfirmed).toBe(true);
    await expect(confirm(code)).rejects.toMatchObject(WRONG_CODE);
  });

  test('takes only the newest code, for this account and this purpose', async () => {
    const email = 'newest@ridgeway.test';
    const { call, confirm, code: replaced } = await registered(email);
    await call(routes.resendConfirmation, {});
    const newest = await mailedCode(world, email);

    for (const code of [
      replaced,
      (await registered('other@ridgeway.test')).code,
      await resetCode(email),
    ]) {
      await expect(confirm(code)).rejects.toMatchObject(WRONG_CODE);
    }
    await expect(reset(email, newest)).rejects.toMatchObject(WRONG_CODE);
    expect((await confirm(newest)).emailConfirmed).toBe(true);
  });

  test('allows five guesses and five resends', async () => {
    const user = await world.addUser({ confirmed: false });
    const call = async (route, body?) => (await world.clientFor(user)).call(route, { body });

    expect(await atOnce(8, () => call(routes.resendConfirmation))).toEqual({
      ok: 5,
      rate_limited: 3,
    });
    expect(await atOnce(8, index => call(routes.confirmEmail, { code: `00000${index}` }))).toEqual({
      wrong_code: 5,
      rate_limited: 3,
    });
  });
});

describe('resetting a password', () => {
  test('replaces it, ends every session and signs in', async () => {
    const user = await world.addUser();
    const { email } = user;
    const [oldPhone, newPhone] = [await world.clientFor(user), await world.clientFor()];

    await newPhone.sessions.begin(await reset(email, await resetCode(email)));

    expect((await newPhone.call(routes.me, {})).id).toBe(user.id);
    await expect(oldPhone.call(routes.me, {})).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(asStranger(routes.login, { email, password: DEV_PASSWORD })).rejects.toMatchObject(
      { code: 'wrong_credentials' },
    );
    expect((await asStranger(routes.login, { email, password: NEW_PASSWORD })).user.id).toBe(
      user.id,
    );
  });

  test.each([true, false])(
    'keeps the photo and deletion request only if confirmed (%s)',
    async confirmed => {
      const before = await world.addUser({ confirmed });
      const photo = await world.db
        .insertInto('profilePhotos')
        .values({
          userId: before.id,
          jpeg: Buffer.of(1),
          embedding: Buffer.of(1),
          createdAt: new Date(),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      await updateUser(world.context(), before, {
        profilePhotoId: photo.id,
        deletionRequestedAt: new Date(1),
      });

      const { user } = await reset(before.email, await resetCode(before.email));

      expect(user).toMatchObject({
        emailConfirmed: true,
        profilePhotoRef: confirmed ? photo.id : null,
        deletionRequestedAt: confirmed ? 1 : null,
      });
      const photos = await world.db
        .selectFrom('profilePhotos')
        .select('id')
        .where('userId', '=', user.id)
        .execute();
      expect(photos).toEqual(confirmed ? [photo] : []);
    },
  );

  test('gives an assigned address that never registered its account', async () => {
    const { id, email } = await updateUser(
      world.context(),
      await world.addUser({ email: 'li.wei@ridgeway.test', confirmed: false }),
      { passwordHash: null, displayName: '' },
    );

    const { user } = await reset(email, await resetCode(email));

    expect(user).toMatchObject({ id, displayName: 'Li Wei', emailConfirmed: true });
  });

  test('uses a code once, also in parallel', async () => {
    const { email } = await world.addUser();
    const code = await resetCode(email);
    expect(await atOnce(4, () => reset(email, code))).toEqual({ ok: 1, wrong_code: 3 });
  });

  test('gives no more guesses for a new code, and guessing signs nobody out', async () => {
    const user = await world.addUser();
    const owner = await world.clientFor(user);
    await resetCode(user.email);
    await atOnce(5, index => reset(user.email, `00000${index}`));

    await expect(reset(user.email, await resetCode(user.email))).rejects.toMatchObject({
      code: 'rate_limited',
    });
    expect((await owner.call(routes.me, {})).id).toBe(user.id);
  });

  test('answers and limits an unknown address like a known one, and mails it nothing', async () => {
    const unknown = 'nobody@ridgeway.test';
    for (const email of [(await world.addUser()).email, unknown]) {
      expect(await atOnce(7, () => asStranger(routes.requestPasswordReset, { email }))).toEqual({
        ok: 5,
        rate_limited: 2,
      });
      expect(await atOnce(9, index => reset(email, `00000${index}`))).toEqual({
        wrong_code: 5,
        rate_limited: 4,
      });
    }
    await expect(mailedCode(world, unknown)).rejects.toThrow('No code was mailed');
  });

  test('refuses a sign-in whose password was checked just before', async () => {
    const checked = await world.addUser();
    await reset(checked.email, await resetCode(checked.email));

    await expect(signIn(world.context(), checked)).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });

  test('ends the session of a sign-in that is still committing', async () => {
    const checked = await world.addUser();
    const code = await resetCode(checked.email);
    const waiting =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    let resetting;

    const { refreshToken } = await inTransaction(world.context(), async transaction => {
      const session = await signIn(transaction, checked);
      resetting = reset(checked.email, code);
      while (!(await world.services.pool.query(waiting)).rowCount) {}
      return session;
    });
    await resetting;

    await expect(asStranger(routes.refresh, { refreshToken })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('refuses an expired code', async () => {
    const { email } = await world.addUser();
    const code = await resetCode(email);
    world.clock.advance(MAILED_CODE_LIFETIME_MIN * MINUTE_MS);

    await expect(reset(email, code)).rejects.toMatchObject(WRONG_CODE);
  });
});
