import { routes } from '../../../core/contract';
import { DEV_PASSWORD } from '../../../dev/logins';
import { mailedCode } from '../../../test/support/mailedCodes';
import { atOnce } from '../../../test/support/outcomes';
import { worldForFile } from '../../../test/support/worldForFile';
import { FIRST_GUESSES, RATE_LIMITS, forgetExpiredLimits } from './rateLimits';

const world = worldForFile();
const WRONG = `not ${DEV_PASSWORD}`;
const LIMITED = { code: 'rate_limited' };
const [HALL, ELSEWHERE] = ['192.0.2.1', '198.51.100.1'];

beforeEach(() => world.db.deleteFrom('rateLimits').execute());

/** Requests are handed to the server in this process; the address is only a label. */
function clientAt(remoteAddress, app = world.app) {
  const send = async ({ method, path, headers, body }) => {
    const reply = await app.inject({ method, url: path, headers, body, remoteAddress });
    return { status: reply.statusCode, body: reply.body };
  };
  return world.clientFor(undefined, { http: { send } });
}

async function signIn(from, email, password, app?) {
  return (await clientAt(from, app)).call(routes.login, { body: { email, password } });
}

test('parallel guesses on two servers get ten tries, whether or not the account exists', async () => {
  const apps = [world.app, (await world.addServer()).app];
  for (const email of [(await world.addUser()).email, 'nobody@ridgeway.test']) {
    expect(await atOnce(25, index => signIn(HALL, email, WRONG, apps[index % 2]))).toEqual({
      wrong_credentials: 10,
      rate_limited: 15,
    });
    await expect(signIn(HALL, email.toUpperCase(), DEV_PASSWORD)).rejects.toThrow(
      'Try again in 15 minutes, or reset your password',
    );
  }
});

test('a stranger’s guesses leave the owner’s session, refresh and sign-in alone', async () => {
  const user = await world.addUser();
  const owner = await clientAt(HALL);
  await owner.sessions.begin(await signIn(HALL, user.email, DEV_PASSWORD));

  await atOnce(12, () => signIn(HALL, user.email, WRONG));

  const { refreshToken } = owner.sessions.current;
  expect((await owner.call(routes.me, {})).id).toBe(user.id);
  expect((await owner.call(routes.refresh, { body: { refreshToken } })).user.id).toBe(user.id);
  expect((await signIn(ELSEWHERE, user.email, DEV_PASSWORD)).user.id).toBe(user.id);
});

test('guesses spread over networks get fewer tries, and still don’t shut the owner out', async () => {
  const { email, id } = await world.addUser();
  const networks = 5;

  const { wrong_credentials: checked } = await atOnce(networks * 10, index =>
    signIn(`203.0.113.${index % networks}`, email, WRONG),
  );

  expect(checked).toBe(networks * FIRST_GUESSES + RATE_LIMITS.laterPasswordGuesses.points);
  expect((await signIn(HALL, email, DEV_PASSWORD)).user.id).toBe(id);
});

test('an IPv6 /64 is one network', async () => {
  const { email, id } = await world.addUser();

  expect(await atOnce(12, index => signIn(`2001:db8::${index + 1}`, email, WRONG))).toEqual({
    wrong_credentials: 10,
    rate_limited: 2,
  });
  expect((await signIn('2001:db8:0:1::1', email, DEV_PASSWORD)).user.id).toBe(id);
});

test('the count starts again after the right password, the wait, or a reset', async () => {
  const { email } = await world.addUser();
  const guessEleven = () => atOnce(11, () => signIn(HALL, email, WRONG));
  const fresh = { wrong_credentials: 10, rate_limited: 1 };

  await atOnce(3, () => signIn(HALL, email, WRONG));
  await signIn(HALL, email, DEV_PASSWORD);
  expect(await guessEleven()).toEqual(fresh);

  await world.db.updateTable('rateLimits').set({ expire: 1 }).execute();
  expect(await guessEleven()).toEqual(fresh);

  const { call } = await clientAt(HALL);
  await call(routes.requestPasswordReset, { body: { email } });
  await call(routes.resetPassword, {
    body: { email, code: await mailedCode(world, email), password: DEV_PASSWORD },
  });
  expect((await signIn(HALL, email, DEV_PASSWORD)).user.email).toBe(email);
});

test('a hall of 10,000 who each register, mistype three times and sign in is not limited', async () => {
  const { call } = await clientAt(HALL);
  async function arrive(email) {
    await call(routes.register, { body: { email, password: DEV_PASSWORD } });
    expect(await atOnce(3, () => signIn(HALL, email, WRONG))).toEqual({ wrong_credentials: 3 });
    await signIn(HALL, email, DEV_PASSWORD);
  }
  const multiplyCounts = factor =>
    world.db
      .updateTable('rateLimits')
      .set(column => ({ points: column('points', '*', factor) }))
      .execute();

  await arrive('first@ridgeway.test');
  await multiplyCounts(9999);
  await arrive('last@ridgeway.test');

  await multiplyCounts(2);
  await expect(arrive('flood@ridgeway.test')).rejects.toMatchObject(LIMITED);
});

test('counts name no address, and are forgotten once they expire', async () => {
  await atOnce(3, () => signIn(HALL, 'private@ridgeway.test', WRONG));
  const counts = () => world.db.selectFrom('rateLimits').selectAll().execute();

  await forgetExpiredLimits(world.context());
  expect(await counts()).toHaveLength(3);
  expect(JSON.stringify(await counts())).not.toMatch(/private|192\W0\W2/);

  await forgetExpiredLimits({ ...world.context(), now: Date.now() + 3_601_000 });
  expect(await counts()).toEqual([]);
});
