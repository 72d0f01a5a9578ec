import { routes } from '../../../core/contract';
import { worldForFile } from '../../../test/support/worldForFile';
import { forgetExpiredSessions } from './sessions';
import { ACCESS_LIFETIME_MS, REFRESH_LIFETIME_MS } from './tokens';

const world = worldForFile();
const SIGNED_OUT = { code: 'unauthenticated' };

async function signedIn(user?) {
  const client = await world.clientFor(user ?? (await world.addUser()));
  const refresh = ({ refreshToken }) => client.call(routes.refresh, { body: { refreshToken } });
  return { ...client, first: client.sessions.current, refresh };
}

test('an expired access token is replaced without the user noticing', async () => {
  const { call, sessions, first } = await signedIn();
  world.clock.advance(ACCESS_LIFETIME_MS + 1000);

  expect(await call(routes.me, {})).toEqual(first.user);
  expect(sessions.current.refreshToken).not.toBe(first.refreshToken);
});

test('a refresh token works until its successor is used, and after that revokes the session', async () => {
  const { call, first, refresh, sessions } = await signedIn();
  await refresh(first);
  const second = await refresh(first);
  const third = await refresh(second);

  await expect(refresh(first)).rejects.toMatchObject(SIGNED_OUT);

  await expect(refresh(third)).rejects.toMatchObject(SIGNED_OUT);
  await expect(call(routes.me, {})).rejects.toMatchObject(SIGNED_OUT);
  expect(sessions.state.getState()).toEqual({ session: null, expired: true });
});

test('an access token is no refresh token', async () => {
  const { first, refresh } = await signedIn();
  await expect(refresh({ refreshToken: first.accessToken })).rejects.toMatchObject(SIGNED_OUT);
});

test('signing out revokes both tokens at once, and leaves another phone signed in', async () => {
  const user = await world.addUser();
  const [phone, tablet] = [await signedIn(user), await signedIn(user)];

  await phone.call(routes.logout, {});

  await expect(phone.call(routes.me, {})).rejects.toMatchObject(SIGNED_OUT);
  await expect(phone.refresh(phone.first)).rejects.toMatchObject(SIGNED_OUT);
  expect((await tablet.call(routes.me, {})).id).toBe(user.id);
});

test('a session lasts while it is used, and is forgotten after 30 idle days', async () => {
  const [idle, used] = [await signedIn(), await signedIn()];
  world.clock.advance(REFRESH_LIFETIME_MS * 0.6);
  await used.call(routes.me, {});
  world.clock.advance(REFRESH_LIFETIME_MS * 0.6);

  await expect(idle.refresh(idle.first)).rejects.toMatchObject(SIGNED_OUT);
  await forgetExpiredSessions(world.context());

  const { id } = await used.call(routes.me, {});
  expect(await world.db.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: id },
  ]);
});
