import { randomUUID } from 'node:crypto';
import { routes } from '../core/contract';
import type { Role, TestContent } from '../core/contract';
import { MINUTE_MS } from '../core/rules/limits';
import { DEV_PASSWORD, DEV_PROCTOR_CODE } from '../dev/logins';
import { FakeApi } from './fakeApi/fakeApi';
import { createClient } from './support/client';
import { otherPersonPhoto, profilePhoto } from './support/faces';
import { publishTo } from './support/publish';
import { revisionOf, rightAnswer, sampleExam } from './support/sampleExam';
import { worldForFile } from './support/worldForFile';

const world = worldForFile();
const fake = new FakeApi();
const { questions, sections } = sampleExam();

describe.each([
  {
    name: 'the real server',
    http: () => world.http,
    addUser: (role: Role) => world.addUser({ role }),
  },
  { name: 'the fake', http: () => fake, addUser: async (role: Role) => fake.addUser(role) },
])('$name', ({ http, addUser }) => {
  async function signedIn(role: Role) {
    const { email } = await addUser(role);
    const client = await createClient({ http: http() });
    await client.sessions.begin(
      await client.call(routes.login, { body: { email, password: DEV_PASSWORD } }),
    );
    return { ...client, email };
  }

  async function assigned(settings: Partial<TestContent> = {}) {
    const [admin, candidate] = [await signedIn('admin'), await signedIn('candidate')];
    const published = await publishTo(admin, candidate.email, { sections, ...settings });
    const { tests } = await candidate.call(routes.assignedTests, {});
    return { ...candidate, ...published, admin, attemptId: tests[0].attempt.id };
  }

  test('registers, signs in, refreshes and takes a deletion request', async () => {
    await addUser('admin');
    const { call, sessions } = await createClient({ http: http() });
    const body = { email: ' New@Ridgeway.test ', password: DEV_PASSWORD };
    await expect(call(routes.time, {})).resolves.toEqual({});
    await expect(
      call(routes.register, { body: { ...body, password: 'short' } }),
    ).rejects.toMatchObject({ status: 422 });
    expect((await call(routes.register, { body })).user).toMatchObject({
      email: 'new@ridgeway.test',
      role: 'candidate',
    });
    await expect(call(routes.register, { body })).rejects.toMatchObject({ code: 'email_taken' });
    await expect(
      call(routes.login, { body: { ...body, password: 'not the password' } }),
    ).rejects.toMatchObject({ code: 'wrong_credentials' });

    await sessions.begin(await call(routes.refresh, { body: await call(routes.login, { body }) }));

    expect(await call(routes.requestDeletion, {})).toMatchObject({
      deletionRequestedAt: expect.any(Number),
    });
    await expect(call(routes.listTests, {})).rejects.toMatchObject({ status: 403 });
  });

  test('runs an exam to its result', async () => {
    const { call, admin, testId, attemptId, deviceId } = await assigned();
    const { startedAt, deadline } = await call(routes.start, { attemptId, body: { deviceId } });
    expect(deadline - startedAt).toBe(30 * MINUTE_MS);

    const responses = [
      revisionOf(questions.fill, ['MASS', 'speed']),
      revisionOf(questions.mcq, questions.mcq.options[0].id),
      revisionOf(questions.short, []),
    ];
    const { receipts } = await call(routes.saveResponses, {
      attemptId,
      body: { deviceId, responses },
    });
    expect(receipts.map(({ status }) => status)).toEqual(['stored', 'stored', 'invalid']);
    await call(routes.saveLogs, {
      attemptId,
      body: { logs: [{ id: randomUUID(), at: startedAt, event: 'reconnect' }] },
    });
    await expect(call(routes.result, { attemptId })).rejects.toMatchObject({
      code: 'not_handed_in',
    });

    const last = [revisionOf(questions.drag, rightAnswer(questions.drag))];
    const { result } = await call(routes.submit, {
      attemptId,
      body: { deviceId, auto: false, submittedAt: Date.now(), responses: last },
    });

    expect(result).toMatchObject({
      score: 5,
      totalMarks: 28,
      correct: 1,
      attempted: 3,
      rank: null,
      rankOf: 1,
    });
    expect(await call(routes.result, { attemptId })).toEqual(result);
    await expect(admin.call(routes.deleteTest, { testId })).rejects.toMatchObject({ status: 409 });
  });

  test('locks on the fifth wrong proctor code', async () => {
    const { call, attemptId, deviceId } = await assigned({ proctorRequired: true });
    const statuses = [];
    for (const code of [...Array(5).fill('WRONG1'), DEV_PROCTOR_CODE]) {
      statuses.push(
        await call(routes.verifyProctor, { attemptId, body: { deviceId, code } }).catch(
          error => error.status,
        ),
      );
    }
    expect(statuses).toEqual([422, 422, 422, 422, 423, 423]);
  });

  test('lets a face test start only after a match', async () => {
    const { call, attemptId, deviceId } = await assigned({ faceCheckRequired: true });
    const [own, other] = [await profilePhoto(), await otherPersonPhoto()].map(jpeg =>
      jpeg.toString('base64'),
    );
    const verify = (photo: string) =>
      call(routes.verifyFace, { attemptId, body: { deviceId, photo } });
    const start = () => call(routes.start, { attemptId, body: { deviceId } });

    await expect(verify(own)).rejects.toMatchObject({ code: 'photo_required' });
    await call(routes.saveProfilePhoto, { body: { photo: own } });
    expect(await verify(other)).toMatchObject({
      passed: false,
      checks: { face: { attemptsLeft: 2 } },
    });
    await expect(start()).rejects.toMatchObject({ code: 'checks_required' });
    expect(await verify(own)).toMatchObject({ passed: true });
    expect(await start()).toMatchObject({ attemptId });
  });

  test('lets an admin edit and delete a test that has not opened', async () => {
    const { call, admin, testId, version, content, attemptId, deviceId } = await assigned({
      windowStart: Date.now() + 10 * MINUTE_MS,
    });
    const edit = { testId, body: { version, content: { ...content, title: 'Renamed' } } };
    await expect(call(routes.start, { attemptId, body: { deviceId } })).rejects.toMatchObject({
      code: 'window_not_open',
    });

    await admin.call(routes.updateTest, edit);
    await expect(admin.call(routes.updateTest, edit)).rejects.toMatchObject({
      code: 'edited_elsewhere',
    });
    expect((await admin.call(routes.readTest, { testId })).content).toEqual(edit.body.content);
    expect((await admin.call(routes.listTests, {})).tests).toContainEqual(
      expect.objectContaining({ title: 'Renamed', questionCount: 7, candidateCount: 1 }),
    );

    await admin.call(routes.deleteTest, { testId });
    expect(await call(routes.assignedTests, {})).toEqual({ tests: [] });
  });
});
