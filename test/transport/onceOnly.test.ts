import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../core/rules/limits';
import { DEV_PASSWORD } from '../../dev/logins';
import { sampleExam } from '../support/sampleExam';
import { worldForFile } from '../support/worldForFile';
import { prepare } from './referenceClient';

const world = worldForFile();

test('a write sent many times at once to two servers takes effect once, with one outcome', async () => {
  const other = await world.addServer();
  const { id, email } = await world.addUser();
  const signIn = prepare('POST /auth/login', { body: { email, password: DEV_PASSWORD } });

  const replies = await Promise.all([world, other, world, other, world, other].map(signIn.sendTo));
  replies.push(await signIn.sendTo(other));

  expect(replies[0].status).toBe(200);
  expect(replies).toEqual(Array(7).fill(replies[0]));
  expect(
    await world.db.selectFrom('sessions').select('id').where('userId', '=', id).execute(),
  ).toHaveLength(1);

  const record = await world.db
    .selectFrom('operations')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();
  const { accessToken, refreshToken, sessionSecret } = replies[0].body;
  for (const secret of [email, DEV_PASSWORD, accessToken, refreshToken, sessionSecret]) {
    expect(Object.values(record).join()).not.toContain(secret);
  }
});

test('an opId used again with another body, or by someone else, is refused', async () => {
  const [first, second] = [await world.addUser(), await world.addUser()];
  const opId = randomUUID();
  const signInAs = (email: string) =>
    prepare('POST /auth/login', { opId, body: { email, password: DEV_PASSWORD } }).sendTo(world);
  expect(await signInAs(first.email)).toMatchObject({ status: 200 });
  expect(await signInAs(second.email)).toMatchObject({
    status: 422,
    error: { code: 'op_id_reused' },
  });

  const deletionId = randomUUID();
  const askDeletion = async (user: typeof first) =>
    prepare('POST /me/deletion', {
      ...(await world.clientFor(user)).sessions.current,
      opId: deletionId,
    }).sendTo(world);
  expect(await askDeletion(first)).toMatchObject({ status: 200 });
  expect(await askDeletion(second)).toMatchObject({ status: 422, error: { code: 'op_id_reused' } });
  expect(
    await world.db
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', 'is not', null)
      .execute(),
  ).toEqual([{ id: first.id }]);
});

test('a refused Start, replayed once the window is open, starts nothing', async () => {
  const { attemptId, deviceId, sessions } = await world.enrol(
    await world.addTest({
      sections: sampleExam().sections,
      windowStart: world.clock.now() + MINUTE_MS,
    }),
  );
  const start = () =>
    prepare(`POST /attempts/${attemptId}/start`, { ...sessions.current, body: { deviceId } });
  const tooEarly = start();
  const refusal = await tooEarly.sendTo(world);

  world.clock.advance(2 * MINUTE_MS);

  expect(refusal).toMatchObject({ status: 409, error: { code: 'window_not_open' } });
  expect(await tooEarly.sendTo(world)).toEqual(refusal);
  expect(await start().sendTo(world)).toMatchObject({ status: 200 });
});
