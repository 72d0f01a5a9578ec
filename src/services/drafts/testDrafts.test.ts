import { webcrypto } from 'node:crypto';
import { withQuestionIn } from '../../../core/authoring/edits';
import { routes } from '../../../core/contract';
import { memoryStorage } from '../../../test/support/memoryPorts';
import { sampleExam } from '../../../test/support/sampleExam';
import { worldForFile } from '../../../test/support/worldForFile';
import type { HttpRequest } from '../ports';
import { TestDrafts } from './testDrafts';

const world = worldForFile();
const { sections, questions } = sampleExam();
const settled = () => new Promise(setImmediate);

async function adminDevice() {
  const user = await world.addUser({ role: 'admin' });
  const entries = new Map<string, string>();
  const line = { losesReplies: false };
  async function send(request: HttpRequest) {
    const response = await world.http.send(request);
    return line.losesReplies ? Promise.reject(new Error('Lost')) : response;
  }
  const client = await world.clientFor(user, { http: { send } });
  const ports = { storage: memoryStorage(entries), webCrypto: webcrypto };
  return {
    ...client,
    entries,
    line,
    launch: (userId = user.id) => new TestDrafts({ ...client, ports }, userId),
  };
}

async function twoEditors() {
  const testId = await world.addTest({ sections, published: false });
  const open = async () => (await adminDevice()).launch().open(testId);
  return [await open(), await open()] as const;
}

test('unsaved work survives a restart, for its author only, and leaves the device once saved', async () => {
  const { launch, entries } = await adminDevice();
  const draft = await launch().open(await world.addTest({ sections, published: false }));
  draft.edit({ title: 'Resit', proctorRequired: true });
  draft.editSections(all =>
    withQuestionIn(all, all[0]!.id, { ...questions.long, prompt: 'Half a' }),
  );
  await settled();

  expect([...entries.values()].join()).not.toContain(draft.current.proctorCode);
  expect(await launch('someone-else').listUnsaved()).toEqual([]);
  expect(await launch().listUnsaved()).toEqual([{ id: draft.id, title: 'Resit' }]);
  const restored = await launch().open(draft.id);
  expect(restored.current).toMatchObject({
    saved: draft.current.saved,
    content: draft.current.content,
  });

  expect(await restored.save()).toBe(true);
  expect(entries.size).toBe(0);
});

test('saving again after a lost reply keeps one test, with the later edits', async () => {
  const { launch, line, call } = await adminDevice();
  const draft = launch().begin();
  draft.edit({ title: 'Only once' });
  line.losesReplies = true;
  expect(await draft.save()).toBe(false);

  line.losesReplies = false;
  draft.edit({ durationMin: 45 });
  expect(await draft.save()).toBe(true);
  const { tests } = await call(routes.listTests, {});
  expect(tests.filter(({ title }) => title === 'Only once')).toMatchObject([{ durationMin: 45 }]);
});

test('a clash saves nothing until the admin chooses, and other edits are combined', async () => {
  const [mine, theirs] = await twoEditors();
  mine.edit({ title: 'Mine' });
  theirs.edit({ title: 'Theirs', durationMin: 90 });
  await theirs.save();

  expect(await mine.save()).toBe(false);
  expect(mine.current.clash?.clashes).toEqual(['The title']);
  await mine.settleClash('mine');
  expect(await mine.save()).toBe(true);
  await theirs.refresh();
  expect(theirs.current.content).toMatchObject({ title: 'Mine', durationMin: 90 });
});

test('publishing stops to show an edit that the admin has not seen', async () => {
  const [mine, theirs] = await twoEditors();
  theirs.edit({ durationMin: 90 });
  await theirs.save();

  expect(await mine.publish()).toBe(false);
  expect(mine.current.content.durationMin).toBe(90);
  expect(await mine.publish()).toBe(true);
});
