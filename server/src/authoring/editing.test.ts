import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { blankTest } from '../../../core/authoring/blankForms';
import { routes } from '../../../core/contract';
import type { TestContent } from '../../../core/contract';
import { long, section } from '../../../dev/seed/questions';
import type { Client } from '../../../test/support/client';
import { sampleExam } from '../../../test/support/sampleExam';
import { worldForFile } from '../../../test/support/worldForFile';
import { hashProctorCode } from '../proctoring/proctorCode';

const world = worldForFile();
const { sections } = sampleExam();
const complete = { ...blankTest(Date.now(), randomUUID), title: 'Physics', sections };
let admin: Client;

beforeAll(async () => {
  admin = await world.clientFor(await world.addUser({ role: 'admin' }));
});

async function create(changes: Partial<TestContent> = {}, proctorCode?: string) {
  const id = randomUUID();
  const content = { ...complete, ...changes };
  await admin.call(routes.createTest, { body: { id, content, proctorCode } });
  return id;
}
const update = (testId: string, version: number, changes: Partial<TestContent> = {}) =>
  admin.call(routes.updateTest, {
    testId,
    body: { version, content: { ...complete, ...changes } },
  });
const publish = (testId: string, version: number) =>
  admin.call(routes.publishTest, { testId, body: { version } });

test('a test is created, read back whole, listed, published and deleted', async () => {
  const testId = await create();
  expect(await admin.call(routes.readTest, { testId })).toMatchObject({
    state: 'draft',
    content: complete,
  });
  await publish(testId, 1);
  await world.enrol(testId);
  expect((await admin.call(routes.listTests, {})).tests).toMatchObject([
    { state: 'published', questionCount: 7, totalMarks: 28, candidateCount: 1, startedCount: 0 },
  ]);
  await admin.call(routes.deleteTest, { testId });
  await expect(admin.call(routes.readTest, { testId })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an incomplete test can be a draft, and can never be a published test', async () => {
  const testId = await create({ title: '', proctorRequired: true });
  await expect(publish(testId, 1)).rejects.toMatchObject({
    code: 'test_incomplete',
    details: { problems: [{ field: 'title' }, { field: 'proctorCode' }] },
  });
  await update(testId, 1);
  await publish(testId, 2);
  await expect(update(testId, 3, { sections: [] })).rejects.toMatchObject({
    code: 'test_incomplete',
  });
});

test('of two edits to one version, one is refused', async () => {
  const testId = await create();
  const outcomes = await Promise.allSettled(['A', 'B'].map(title => update(testId, 1, { title })));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'edited_elsewhere' } },
  ]);
  await expect(publish(testId, 1)).rejects.toMatchObject({ code: 'edited_elsewhere' });
});

test('an open window locks a published test, and not a draft', async () => {
  const open = { windowStart: Date.now() - 1000 };
  const testId = await create(open);
  await update(testId, 1, open);
  await publish(testId, 2);
  await expect(update(testId, 3)).rejects.toMatchObject({ code: 'test_locked' });
});

test.each([
  ['test_locked', (testId: string) => update(testId, 2)],
  ['conflict', (testId: string) => admin.call(routes.deleteTest, { testId })],
])('a change that races a Start waits for it and is refused with %s', async (code, change) => {
  const testId = await create();
  await publish(testId, 1);
  const { attemptId } = await world.enrol(testId);
  const start = await world.db.startTransaction().execute();
  await start
    .updateTable('attempts')
    .set({
      state: 'in_progress',
      startedAt: new Date(),
      deadline: new Date(complete.windowEnd),
      endsAt: new Date(complete.windowEnd),
    })
    .where('id', '=', attemptId)
    .execute();

  const outcome = change(testId).catch(error => error);
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await waiting.execute(world.db)).rows.length === 0) {}
  await start.commit().execute();

  expect(await outcome).toMatchObject({ code });
});

test.each([
  ['at most 50 sections', Array.from({ length: 51 }, () => section('Part', []))],
  [
    'at most 1000 questions',
    [
      section(
        'All',
        Array.from({ length: 1001 }, () => long('Why?')),
      ),
    ],
  ],
  ['its own id', [...sections, section('Again', sections[0]!.questions)]],
])('refuses a paper, saying “%s”', async (message, tooMuch) => {
  await expect(create({ sections: tooMuch })).rejects.toThrow(message);
});

test('a code is hashed, mailed to the proctors, and can be replaced while the test is open', async () => {
  const testId = await create({ proctorRequired: true, windowStart: Date.now() - 1000 }, 'ACD347');
  await publish(testId, 1);
  const issue = (proctorCode: string) =>
    admin.call(routes.issueProctorCode, { testId, body: { proctorCode } });
  expect(await issue('HJK347')).toEqual({ proctorsMailed: 0 });

  const proctor = await world.addUser({ role: 'proctor' });
  expect(await issue('wxy 479')).toEqual({ proctorsMailed: 1 });
  const stored = await world.db.selectFrom('tests').selectAll().where('id', '=', testId).execute();
  expect(stored).toMatchObject([
    { proctorCodeHash: hashProctorCode(world.services.secrets, testId, 'WXY479') },
  ]);

  await world.runJobs();
  while (world.inbox.received.length === 0) {
    await new Promise(setImmediate);
  }
  expect(world.inbox.received).toMatchObject([
    {
      to: proctor.email,
      subject: 'Proctor code for Physics',
      text: expect.stringContaining('WXY479'),
    },
  ]);
});

test('a candidate cannot read a test’s keys', async () => {
  const testId = await world.addTest({ sections });
  const candidate = await world.enrol(testId);
  await expect(candidate.call(routes.readTest, { testId })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
