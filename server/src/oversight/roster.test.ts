import { ADMIN_PAGE_SIZE, oversightRoutes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { insertAssignment } from '../../../dev/seed/records';
import { openHall } from '../../../test/support/hall';
import { worldForFile } from '../../../test/support/worldForFile';

const world = worldForFile();
const namesIn = ({ candidates }) => candidates.map(({ displayName }) => displayName);

it('lists those who need help first, then writing, submitted and waiting, each by name', async () => {
  const hall = await openHall(world);
  const { mcq } = hall.questions;
  await hall.seat('Ada');
  await hall.finish('Cleo', { mcq: mcq.answerKey });
  await hall.finish('ben', { mcq: mcq.options[0].id, long: 'Drop a ball.' });
  await (await hall.seat('Wen')).start({ short: 'Hz', fill: ['mass', ''], long: '  ' });
  await hall.seat('Yara', { confirmed: false });
  const { attemptId } = await hall.seat('Zoe');
  await world.db
    .updateTable('attempts')
    .set({ proctorFailCount: 5 })
    .where('id', '=', attemptId)
    .execute();

  expect(await hall.roster()).toMatchObject({
    test: { title: 'Physics Midterm', questionCount: 7, totalMarks: 28 },
    counts: { assigned: 6, writing: 1, submitted: 2, inNeed: 2 },
    candidates: [
      { displayName: 'Zoe', needs: ['proctor_locked'] },
      { displayName: 'Yara', needs: ['unconfirmed'] },
      { displayName: 'Wen', status: 'in_progress', answered: 2, score: null },
      { displayName: 'ben', status: 'submitted', score: -1, gradingPending: true },
      { displayName: 'Cleo', score: 4, gradingPending: false },
      { displayName: 'Ada', status: 'not_started', lastContactAt: null },
    ],
  });

  world.clock.advance(121 * MINUTE_MS);
  const { candidates, counts } = await hall.roster();
  expect(counts.inNeed).toBe(1);
  expect(candidates[0]).toMatchObject({ displayName: 'Wen', needs: ['abandoned'] });
  expect(candidates.at(-1)).toMatchObject({ displayName: 'Zoe', status: 'absent', needs: [] });
});

it('shows everyone exactly once across the pages', async () => {
  const hall = await openHall(world);
  const names = Array.from({ length: ADMIN_PAGE_SIZE + 5 }, (_, index) => `Seat ${index + 10}`);
  for (const [index, displayName] of names.entries()) {
    const user = await world.addUser({ displayName, confirmed: index < ADMIN_PAGE_SIZE });
    await insertAssignment(world.context(), hall.testId, user.id);
  }
  const pages = await Promise.all([0, 1, 2].map(page => hall.roster({ page })));
  expect(pages.flatMap(namesIn)).toEqual([...names.slice(-5), ...names.slice(0, -5)]);
});

it('searches names and addresses for words, as plain text', async () => {
  const hall = await openHall(world);
  await hall.seat('Asha Menon', { email: 'a_menon@ridgeway.test' });
  await hall.seat("Seán O'Neill 100%", { email: 'abmenon@ridgeway.test' });
  await hall.seat('प्रिया शर्मा');
  const expected = {
    '  menon   ASHA ': ['Asha Menon'],
    'Menon, Asha <A_Menon@ridgeway.test>': ['Asha Menon'],
    a_m: ['Asha Menon'],
    '%': ["Seán O'Neill 100%"],
    "o'neill": ["Seán O'Neill 100%"],
    'O’Neill': ["Seán O'Neill 100%"],
    शर्मा: ['प्रिया शर्मा'],
    '\\': [],
  };
  for (const [search, names] of Object.entries(expected)) {
    const roster = await hall.roster({ search });
    expect([search, namesIn(roster), roster.matchCount]).toEqual([search, names, names.length]);
  }
});

it.each(['candidate', 'proctor'] as const)('keeps every route from a %s', async role => {
  const user = await world.addUser({ role });
  const { call } = await world.clientFor(user);
  const ids = { testId: user.id, attemptId: user.id, questionId: user.id, userId: user.id };
  for (const route of Object.values(oversightRoutes)) {
    await expect(call(route, { ...ids, body: {} })).rejects.toMatchObject({ code: 'forbidden' });
  }
});
