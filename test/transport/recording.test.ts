import { routes } from '../../core/contract';
import { DEV_PRIVATE_KEY } from '../../dev/devKeys';
import { DEV_PASSWORD } from '../../dev/logins';
import type { HttpRequest, HttpResponse } from '../../src/services/ports';
import { revisionOf, rightAnswer, sampleExam } from '../support/sampleExam';
import { worldForFile } from '../support/worldForFile';
import { openReply, openRequest } from './referenceEnvelope';

const world = worldForFile();
const { questions, sections } = sampleExam();
const traffic: { request: HttpRequest; response: HttpResponse }[] = [];
const secrets = [
  DEV_PASSWORD,
  'Mercury',
  'acceleration',
  'Short waves',
  ...Object.values(questions).map(({ prompt }) => prompt),
];

beforeAll(async () => {
  const { user, attemptId } = await world.enrol(await world.addTest({ sections }));
  const { call, sessions, deviceId } = await world.clientFor(undefined, {
    http: {
      async send(request) {
        const response = await world.http.send(request);
        traffic.push({ request, response });
        return response;
      },
    },
  });
  const session = await call(routes.login, { body: { email: user.email, password: DEV_PASSWORD } });
  secrets.push(user.email, user.displayName, session.sessionSecret, session.refreshToken);
  await sessions.begin(session);
  await call(routes.assignedTests, {});
  await call(routes.start, { attemptId, body: { deviceId } });

  // Libraries quote their input when they fail.
  jest
    .spyOn(world.services.papers, 'ofStartedTest')
    .mockRejectedValueOnce(Object.assign(new Error(secrets.join('\n')), { detail: user.email }));
  await expect(
    call(routes.saveResponses, { attemptId, body: { deviceId, responses: [] } }),
  ).rejects.toMatchObject({ status: 500 });

  for (const question of Object.values(questions)) {
    await call(routes.saveResponses, {
      attemptId,
      body: { deviceId, responses: [revisionOf(question, rightAnswer(question))] },
    });
  }
  await call(routes.submit, {
    attemptId,
    body: { deviceId, auto: false, submittedAt: Date.now() },
  });
  expect(await call(routes.result, { attemptId })).toMatchObject({ score: 20 });
});

test('nothing private appears in a whole exam’s traffic, even decoded, or in the log', () => {
  const wire = JSON.stringify(traffic);
  const decoded = wire
    .match(/[\w+/-]{16,}/g)!
    .map(text => Buffer.from(text, 'base64').toString())
    .join();
  const log = world.logLines.join();

  expect(log).toContain('A request failed');
  expect(
    secrets.filter(secret => [wire, decoded, log].some(text => text.includes(secret))),
  ).toEqual([]);
});

test('no key or IV repeats', () => {
  const drawn = traffic.flatMap(({ request: { method, path, headers, body }, response }) => {
    const [sent, received] = [body ?? headers['x-envelope'], response.body].map(text =>
      JSON.parse(text),
    );
    const { key } = openRequest(
      DEV_PRIVATE_KEY,
      { method, path, bearerToken: headers.authorization?.slice('Bearer '.length) ?? '' },
      sent,
    );
    const replyKey = openReply(key, response.status, received).key;
    return [
      key.toString('base64'),
      replyKey.toString('base64'),
      sent.iv,
      received.iv,
      received.wrappedKey.slice(0, 16),
    ];
  });

  expect(traffic).toHaveLength(13);
  expect(new Set(drawn).size).toBe(13 * 5);
});
