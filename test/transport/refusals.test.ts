import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ROLES, pathFor, routes, sizeLimitOf } from '../../core/contract';
import type { Route } from '../../core/contract';
import { sampleExam } from '../support/sampleExam';
import { worldForFile } from '../support/worldForFile';
import { prepare, toHttp } from './referenceClient';

const world = worldForFile();
const SEEDED = { seed: 2, numRuns: 100 };
const DECRYPT_FAILED = { status: 400, body: '{"error":{"code":"decrypt_failed"}}' };
const fields = fc.constantFrom('wrappedKey', 'iv', 'ciphertext', 'tag');

async function credentialsOf(role: (typeof ROLES)[number] = 'candidate') {
  const { sessions } = await world.clientFor(await world.addUser({ role }));
  const { accessToken, sessionSecret } = sessions.current!;
  return { accessToken, sessionSecret };
}

describe('a request that does not open gets the same bytes', () => {
  const { binding, envelope } = prepare('POST /auth/login', {
    body: { email: 'a@ridgeway.test', password: 'whatever' },
  });

  test('when any field is changed, cut short or lengthened', async () => {
    const damages = fc.constantFrom(
      (bytes: Buffer, index: number) => bytes.with(index, bytes[index] + 1),
      (bytes: Buffer, index: number) => bytes.subarray(0, index),
      (bytes: Buffer) => Buffer.concat([bytes, Buffer.of(0)]),
    );
    await fc.assert(
      fc.asyncProperty(fields, damages, fc.nat(), async (field, damage, place) => {
        const bytes = Buffer.from(envelope[field], 'base64');
        const damaged = {
          ...envelope,
          [field]: Buffer.from(damage(bytes, place % bytes.length)).toString('base64'),
        };
        expect(await world.http.send(toHttp(binding, JSON.stringify(damaged)))).toEqual(
          DECRYPT_FAILED,
        );
      }),
      SEEDED,
    );
  });

  test.each([
    { method: 'PUT' },
    { method: 'GET' },
    { path: '/auth/register' },
    { path: '/auth/login?x=1' },
    { path: '/%zz' },
    { bearerToken: 'other' },
  ])('when it is moved to %j', async move => {
    expect(
      await world.http.send(toHttp({ ...binding, ...move }, JSON.stringify(envelope))),
    ).toEqual(DECRYPT_FAILED);
  });

  test('when it is junk', async () => {
    const junk = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc
        .tuple(fc.oneof(fields, fc.constant('fifth')), fc.jsonValue())
        .map(([field, value]) => JSON.stringify({ ...envelope, [field]: value })),
      fc.constant(JSON.stringify(envelope).replaceAll('=', '')),
    );
    await fc.assert(
      fc.asyncProperty(junk, async text => {
        expect(await world.http.send(toHttp(binding, text))).toEqual(DECRYPT_FAILED);
      }),
      SEEDED,
    );
  });

  test('when there is no envelope at all, on every route', async () => {
    for (const { method, path } of Object.values(routes)) {
      expect(await world.http.send({ method, path, headers: {}, timeoutMs: 30_000 })).toEqual(
        DECRYPT_FAILED,
      );
    }
  });
});

test('junk inside a good envelope never causes a 500', async () => {
  const testId = await world.addTest({ sections: sampleExam().sections });
  const { attemptId, sessions } = await world.enrol(testId);
  const ids = new Proxy({ attemptId, testId } as Record<string, string>, {
    get: (known, name: string) => known[name] ?? randomUUID(),
  });
  const credentials = {
    public: {},
    candidate: sessions.current!,
    proctor: await credentialsOf('proctor'),
    admin: await credentialsOf('admin'),
  };
  const targets = Object.values<Route>(routes).filter(route => route !== routes.logout);
  const names = fc.constantFrom(
    'email',
    'password',
    'code',
    'deviceId',
    'responses',
    'logs',
    'photo',
    'refreshToken',
    'search',
    'text',
    'displayName',
  );
  const bodies = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(
      names,
      fc.oneof(fc.jsonValue(), fc.constantFrom('\0', '\ud800', 'a@b.co', randomUUID())),
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...targets), bodies, async (route, body) => {
      const caller = credentials[route.access === 'public' ? 'public' : route.access[0]];
      const { status } = await prepare(`${route.method} ${pathFor(route, ids)}`, {
        ...caller,
        body,
      }).sendTo(world);
      expect(status).toBeLessThan(500);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('once a request has opened, each refusal is encrypted', async () => {
  const credentials = await credentialsOf();
  const stranger = await credentialsOf();
  const refusalOf = async (line: string, changes: object = {}) => {
    const { status, error } = await prepare(line, { ...credentials, ...changes }).sendTo(world);
    return [status, error?.code];
  };

  expect(await refusalOf('GET /tests')).toEqual([200, undefined]);
  expect(await refusalOf('GET /tests', { sessionSecret: undefined })).toEqual([
    401,
    'unauthenticated',
  ]);
  expect(await refusalOf('GET /tests', { sessionSecret: stranger.sessionSecret })).toEqual([
    401,
    'unauthenticated',
  ]);
  expect(await refusalOf('GET /tests', { sentAt: Date.now() - 301_000 })).toEqual([
    400,
    'clock_skew',
  ]);
  expect(await refusalOf('GET /time', { sentAt: 0 })).toEqual([200, undefined]);
  expect(await refusalOf('GET /admin/tests')).toEqual([403, 'forbidden']);
  expect(await refusalOf('GET /nowhere')).toEqual([404, 'not_found']);
  expect(await refusalOf('POST /nowhere')).toEqual([404, 'not_found']);
  expect(await refusalOf('GET /attempts/42/result')).toEqual([404, 'not_found']);
  expect(await refusalOf('POST /me/deletion', { opId: undefined })).toEqual([
    422,
    'invalid_request',
  ]);
});

test('a request over its route’s limit is refused before any RSA work', async () => {
  const unwrap = jest.spyOn(world.services.keys[0], 'unwrap');
  const limited = [routes.login, routes.saveResponses, routes.verifyFace, routes.submit];
  expect(limited.map(route => sizeLimitOf(route) / 1024)).toEqual([16, 1024, 4096, 8192]);

  for (const route of limited) {
    const { binding, envelope } = prepare(
      `${route.method} ${pathFor(route, { attemptId: randomUUID() })}`,
    );
    const { headers, body } = toHttp(
      binding,
      JSON.stringify(envelope).padEnd(sizeLimitOf(route) + 1),
    );
    const response = await world.app.inject({
      method: route.method,
      url: binding.path,
      headers,
      body,
    });
    expect([response.statusCode, response.headers['cache-control']]).toEqual([413, 'no-store']);
  }
  expect(unwrap).not.toHaveBeenCalled();
});

test('an overloaded route answers a plain 503 at once, and leaves other routes alone', async () => {
  const [key] = world.services.keys;
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const { app } = await world.addServer({
    keys: [{ ...key, unwrap: wrapped => released.then(() => key.unwrap(wrapped)) }],
  });
  const sender = (path: string) => {
    const { binding, envelope } = prepare(`GET ${path}`);
    const { headers } = toHttp(binding, JSON.stringify(envelope));
    return async () => (await app.inject({ url: path, headers })).statusCode;
  };

  const queued = Array.from({ length: 500 }, sender('/time'));
  const elsewhere = sender('/tests')();
  expect(await sender('/time')()).toBe(503);

  release();
  expect(new Set(await Promise.all(queued))).toEqual(new Set([200]));
  expect([await elsewhere, await sender('/time')()]).toEqual([401, 200]);
});
