import { routes } from '../../core/contract';
import { worldForFile } from '../../test/support/worldForFile';
import { seedFinishedClass } from './finishedClass';
import { calculusQuiz } from './sampleTests';

const world = worldForFile();

test('the finished class gives its users a rank, and staff something to grade', async () => {
  const user = await world.addUser();
  const testId = await world.addTest(calculusQuiz(world.clock.now()));
  await seedFinishedClass(world.context(), testId, [user.id]);

  const { call } = await world.clientFor(user);
  const { tests } = await call(routes.assignedTests, {});
  expect(tests[0].result).toMatchObject({ rank: expect.any(Number), rankOf: 201 });

  const results = await world.db.selectFrom('results').selectAll().execute();
  expect(new Set(results.map(({ score }) => score)).size).toBeGreaterThan(25);
  expect(new Set(results.map(({ gradingPending }) => gradingPending)).size).toBe(2);
}, 30_000);
