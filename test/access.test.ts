import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { ROLES, pathFor, routes } from '../core/contract';
import type { Route, Session } from '../core/contract';
import { DEV_PROCTOR_CODE } from '../dev/logins';
import { handlers } from '../server/src/handlers';
import { sampleExam } from './support/sampleExam';
import { worldForFile } from './support/worldForFile';
import { prepare } from './transport/referenceClient';

const world = worldForFile();
const everyRoute = Object.values<Route>(routes);
const guarded = everyRoute.filter(({ access }) => access !== 'public');
const sessions: Record<string, Session> = {};
let statusOf: (route: Route, session?: Session) => Promise<number>;

beforeAll(async () => {
  const testId = await world.addTest({ sections: sampleExam().sections });
  const { call, user, attemptId, deviceId, sessions: owner } = await world.enrol(testId);
  await call(routes.start, { attemptId, body: { deviceId } });
  await call(routes.logout, {});
  sessions.signedOutOwner = owner.current!;
  for (const role of ROLES) {
    sessions[role] = (await world.enrol(testId, { role })).sessions.current!;
  }

  const ids = { attemptId, testId, userId: user.id, questionId: randomUUID() };
  // Fits every route of an attempt, so that only ownership can be the reason for a refusal.
  const body = {
    deviceId,
    code: DEV_PROCTOR_CODE,
    photo: '',
    responses: [],
    logs: [],
    auto: false,
    submittedAt: Date.now(),
  };
  statusOf = async (route, session) =>
    (await prepare(`${route.method} ${pathFor(route, ids)}`, { ...session, body }).sendTo(world))
      .status;
});

test('every route of the contract has one handler, and is in the manual', () => {
  const lines = (list: Route[]) => list.map(({ method, path }) => `${method} ${path}`).sort();
  expect(lines(handlers.map(({ route }) => route))).toEqual(lines(everyRoute));
  const manual = readFileSync(require.resolve('../docs/api.md'), 'utf8');
  expect(manual.match(/(?<=`)[A-Z]+ \/[^`]*/g)?.sort()).toEqual(lines(everyRoute));
});

test('only the time and signing in are public, and all of /admin is for admins', () => {
  expect(
    everyRoute.filter(({ access, path }) => access === 'public' && !/^\/(auth\/|time$)/.test(path)),
  ).toEqual([]);
  expect(
    everyRoute.filter(
      ({ access, path }) => path.startsWith('/admin') && String(access) !== 'admin',
    ),
  ).toEqual([]);
});

test.each(guarded)(
  '$method $path refuses a stranger, an ended session and the wrong roles',
  async route => {
    expect([await statusOf(route), await statusOf(route, sessions.signedOutOwner)]).toEqual([
      401, 401,
    ]);
    for (const role of ROLES.filter(other => !route.access.includes(other))) {
      expect(await statusOf(route, sessions[role])).toBe(403);
    }
  },
);

test.each(guarded.filter(({ path }) => path.startsWith('/attempts')))(
  '$method $path hides the attempt from another candidate',
  async route => {
    expect(await statusOf(route, sessions.candidate)).toBe(404);
  },
);
