import { routes } from '../../core/contract';
import { MINUTE_MS } from '../../core/rules/limits';
import { endSessionsOf } from '../../server/src/sessions/sessions';
import { importUnwrappingKey } from '../../server/src/transport/nodeCrypto';
import { systemTime } from '../../src/platform/systemTime';
import type { HttpRequest, HttpResponse } from '../../src/services/ports';
import { newKeyPair } from '../support/keyPair';
import { worldForFile } from '../support/worldForFile';

const world = worldForFile();

/** A signed-in app behind a proxy that may change each reply. */
async function behindProxy(
  change: (response: HttpResponse, count: number) => HttpResponse = response => response,
  ports = {},
) {
  const requests: HttpRequest[] = [];
  const user = await world.addUser();
  const http = {
    send: async (request: HttpRequest) =>
      change(await world.http.send(request), requests.push(request)),
  };
  return {
    user,
    requests,
    paths: () => requests.map(({ path }) => path),
    ...(await world.clientFor(user, { http, ...ports })),
  };
}

const corrupt = (response: HttpResponse) => ({
  ...response,
  body: response.body.replace('"ciphertext":"', '"ciphertext":"AAAA'),
});

test('a corrupted reply is retried three times, each with a new key', async () => {
  const { call, requests, channel } = await behindProxy(corrupt);

  await expect(call(routes.requestDeletion, {})).rejects.toMatchObject({ kind: 'insecure' });

  expect(new Set(requests.map(({ body }) => JSON.parse(body!).wrappedKey)).size).toBe(4);
  expect(channel.state.getState().retries).toBe(3);
});

test('a call succeeds if its last retry does', async () => {
  const { call } = await behindProxy((response, count) =>
    count < 4 ? { ...response, body: response.body.slice(0, -9) } : response,
  );
  await expect(call(routes.assignedTests, {})).resolves.toEqual({ tests: [] });
});

test.each([
  [200, '<html><body>Sign in to Campus Wi-Fi</body></html>'],
  [200, '{"tests":[]}'],
  [302, ''],
  [401, '{"error":{"code":"unauthenticated","message":"Go away"}}'],
  [423, '{"error":{"code":"proctor_locked","message":"Locked"}}'],
  [502, 'Bad gateway'],
  [503, '{"error":{"code":"overloaded"}}'],
])('a plain %d %s means offline, and signs nobody out', async (status, body) => {
  const { call, sessions, paths } = await behindProxy(() => ({ status, body }));

  await expect(call(routes.assignedTests, {})).rejects.toMatchObject({ kind: 'offline' });

  expect(paths()).toEqual(['/tests']);
  expect(sessions.current).not.toBeNull();
});

test.each([120, -120])(
  'a phone %d minutes off corrects itself with one silent retry',
  async minutes => {
    const time = { ...systemTime, wall: () => world.clock.now() + minutes * MINUTE_MS };
    const { call, paths } = await behindProxy(undefined, { time });

    await call(routes.assignedTests, {});
    await call(routes.me, {});

    expect(paths()).toEqual(['/tests', '/tests', '/me']);
  },
);

test('old and new keys both work during a rotation, and a retired key asks for an update', async () => {
  const { publicKey, privateKey } = newKeyPair();
  const newKey = importUnwrappingKey(privateKey);
  const during = await world.addServer({ keys: [...world.services.keys, newKey] });
  const after = await world.addServer({ keys: [newKey] });
  const askTime = async (ports: object) =>
    (await world.clientFor(undefined, ports)).call(routes.time, {});

  await expect(askTime({ http: during.http })).resolves.toEqual({});
  await expect(askTime({ http: during.http, serverPublicKey: publicKey })).resolves.toEqual({});
  await expect(askTime({ http: after.http, serverPublicKey: publicKey })).resolves.toEqual({});
  await expect(askTime({ http: after.http })).rejects.toThrow('needs updating');
});

test('a revoked session gets one refresh, and then Sign In', async () => {
  const { call, sessions, user, paths } = await behindProxy();
  await endSessionsOf(world.context(), user.id);

  await expect(call(routes.me, {})).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(paths()).toEqual(['/me', '/auth/refresh']);
  expect(sessions.state.getState()).toEqual({ session: null, expired: true });
});

test('calls that meet an expired token together share one refresh', async () => {
  const { call, paths } = await behindProxy();
  world.clock.advance(16 * MINUTE_MS);

  await Promise.all([1, 2, 3, 4].map(() => call(routes.me, {})));

  expect(paths().filter(path => path === '/auth/refresh')).toHaveLength(1);
});
