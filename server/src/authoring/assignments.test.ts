import { routes } from '../../../core/contract';
import { MAX_CANDIDATES } from '../../../core/rules/limits';
import type { Client } from '../../../test/support/client';
import { sampleExam } from '../../../test/support/sampleExam';
import { worldForFile } from '../../../test/support/worldForFile';

const world = worldForFile();
const { sections } = sampleExam();
let admin: Client;

beforeAll(async () => {
  admin = await world.clientFor(await world.addUser({ role: 'admin', email: 'dean@college.edu' }));
});

const assign = (testId: string, list: string) =>
  admin.call(routes.assignCandidates, { testId, body: { list } });
const roster = (testId: string, search = '') =>
  admin.call(routes.listAssignments, { testId, body: { search } });
const usersLike = (pattern: string) =>
  world.db.selectFrom('users').select('email').where('email', 'like', pattern).execute();

test('an open test takes a list, and the report accounts for every entry', async () => {
  const testId = await world.addTest({ sections });
  await world.enrol(testId, { email: 'asha@college.edu' });
  const ben = await world.clientFor(await world.addUser({ email: 'ben@college.edu' }));

  const list =
    'Email\nASHA@college.edu\nBen <ben@college.edu>; new@college.edu, new@college.edu\ndean@college.edu\noops';
  expect(await assign(testId, list)).toEqual({
    added: 2,
    alreadyAssigned: 1,
    repeats: 1,
    staff: ['dean@college.edu'],
    unreadableCount: 1,
    unreadable: [{ line: 5, text: 'oops' }],
  });
  expect((await ben.call(routes.assignedTests, {})).tests).toMatchObject([{ id: testId }]);
  expect(await roster(testId, ' NEW@')).toMatchObject({
    total: 3,
    assignments: [{ email: 'new@college.edu', registered: false }],
  });
  expect(await roster(testId, '%')).toMatchObject({ matching: 0 });
});

test('a list that would pass the limit adds nobody', async () => {
  const testId = await world.addTest({ sections });
  await world.enrol(testId);
  const list = Array.from({ length: MAX_CANDIDATES }, (_, index) => `crowd${index}@college.edu`);
  await expect(assign(testId, list.join())).rejects.toThrow('at most 20,000 candidates');
  expect(await usersLike('crowd%')).toEqual([]);
});

test('a closed test takes nobody', async () => {
  const testId = await world.addTest({ sections, windowEnd: Date.now() - 1000 });
  await expect(assign(testId, 'late@college.edu')).rejects.toMatchObject({ code: 'window_closed' });
});

test('an unregistered address is forgotten with its last test, and an account is kept', async () => {
  const [testId, otherId] = [await world.addTest({ sections }), await world.addTest({ sections })];
  await world.enrol(otherId, { email: 'guest.registered@college.edu' });
  await assign(testId, 'guest@college.edu');
  await assign(otherId, 'guest@college.edu');

  const { attemptId } = (await roster(testId)).assignments[0]!;
  await admin.call(routes.removeAssignment, { testId, attemptId });
  expect(await roster(testId)).toMatchObject({ total: 0 });
  expect(await roster(otherId)).toMatchObject({ total: 2 });

  await admin.call(routes.deleteTest, { testId: otherId });
  expect(await usersLike('guest%')).toEqual([{ email: 'guest.registered@college.edu' }]);
});

test('a candidate who has started stays', async () => {
  const testId = await world.addTest({ sections });
  const { call, attemptId, deviceId } = await world.enrol(testId);
  await call(routes.start, { attemptId, body: { deviceId } });
  await expect(admin.call(routes.removeAssignment, { testId, attemptId })).rejects.toMatchObject({
    code: 'conflict',
  });
});
