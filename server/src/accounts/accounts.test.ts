import { routes } from '../../../core/contract';
import { DEV_PASSWORD as password } from '../../../dev/logins';
import { atOnce } from '../../../test/support/outcomes';
import { worldForFile } from '../../../test/support/worldForFile';
import { nameFromAddress, updateUser } from './users';

const world = worldForFile();

async function register(email, more = {}) {
  return (await world.clientFor()).call(routes.register, { body: { email, password, ...more } });
}

async function signIn(email, typed = password) {
  return (await world.clientFor()).call(routes.login, { body: { email, password: typed } });
}

async function addPlaceholder(details = {}) {
  return updateUser(world.context(), await world.addUser(details), { passwordHash: null });
}

test('a server with no institution says so', async () => {
  await expect(register('early@ridgeway.test')).rejects.toThrow(/not finished setting up/);
});

describe('registering', () => {
  beforeAll(() => world.addUser());

  test('makes an unconfirmed candidate whose address is compared ignoring case and spaces', async () => {
    const { user } = await register('  Mei.Lin@Ridgeway.TEST ', {
      role: 'admin',
      displayName: ' ',
    });

    expect(user).toMatchObject({
      email: 'mei.lin@ridgeway.test',
      displayName: 'Mei Lin',
      role: 'candidate',
      emailConfirmed: false,
    });
    expect((await signIn('MEI.LIN@ridgeway.test\t')).user).toEqual(user);
    const stored = await world.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('refuses a password under 8 characters', async () => {
    await expect(
      register('short@ridgeway.test', { password: password.slice(0, 7) }),
    ).rejects.toMatchObject({
      message: 'Use at least 8 characters',
      details: { field: 'password' },
    });
  });

  test('claims an assigned address, which then has to be confirmed', async () => {
    const { id, email } = await addPlaceholder();

    const { user } = await register(email, { displayName: ' आशा \n मेनन ' });

    expect(user).toMatchObject({ id, displayName: 'आशा मेनन', emailConfirmed: false });
  });

  test('never claims a member of staff’s row', async () => {
    const { email } = await addPlaceholder({ role: 'admin' });
    await expect(register(email)).rejects.toMatchObject({ code: 'email_taken' });
  });

  test('gives one account when several race, for a new or an assigned address', async () => {
    for (const email of ['race@ridgeway.test', (await addPlaceholder()).email]) {
      expect(await atOnce(5, index => register(email, { password: password + index }))).toEqual({
        ok: 1,
        email_taken: 4,
      });
      expect(await atOnce(5, index => signIn(email, password + index))).toEqual({
        ok: 1,
        wrong_credentials: 4,
      });
    }
  });

  test.each([
    ['asha.menon+exams@college.edu', 'Asha Menon'],
    ['21cs042@college.edu', '21cs042'],
    ['_@college.edu', 'Candidate'],
  ])('names %s "%s"', (email, name) => {
    expect(nameFromAddress(email)).toBe(name);
  });
});

describe('signing in', () => {
  test('answers an unknown or unregistered address as it does a wrong password', async () => {
    const addresses = [
      (await world.addUser()).email,
      (await addPlaceholder()).email,
      'nobody@ridgeway.test',
    ];

    const [wrong, ...others] = await Promise.all(
      addresses.map(email => signIn(email, `not ${password}`).catch(error => error.toJson())),
    );

    expect(wrong.code).toBe('wrong_credentials');
    expect(others).toEqual([wrong, wrong]);
  });

  test('accepts an accented password however the keyboard spells it', async () => {
    const { user } = await register('accent@ridgeway.test', { password: `${password}\u00e9` });
    expect((await signIn(user.email, `${password}e\u0301`)).user.id).toBe(user.id);
  });
});

describe('the profile', () => {
  test('changes only what is sent, and only a name or a theme', async () => {
    const { call } = await world.clientFor(await world.addUser());

    await call(routes.updateProfile, { body: { themePref: 'dark' } });
    await call(routes.updateProfile, { body: { displayName: ' ليلى  حسن ' } });
    await call(routes.updateProfile, { body: { role: 'admin' } });
    await expect(call(routes.updateProfile, { body: { displayName: '  ' } })).rejects.toThrow(
      'Enter your name',
    );

    expect(await call(routes.me, {})).toMatchObject({
      themePref: 'dark',
      displayName: 'ليلى حسن',
      role: 'candidate',
    });
  });

  test('keeps the time of the first deletion request', async () => {
    const { call } = await world.clientFor(await world.addUser());

    const first = await call(routes.requestDeletion, {});
    world.clock.advance(1000);

    expect(first.deletionRequestedAt).toEqual(expect.any(Number));
    expect(await call(routes.requestDeletion, {})).toEqual(first);
  });
});
