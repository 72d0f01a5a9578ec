import { sql } from 'kysely';
import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { DEV_PASSWORD } from '../../../dev/logins';
import { openHall } from '../../../test/support/hall';
import { worldForFile } from '../../../test/support/worldForFile';
import { queueMail } from '../mail/outbox';

const world = worldForFile();

/** The tables, in any schema, with a row that holds one of these as text or as bytes. */
async function tablesHolding(traces: string[]) {
  const patterns = traces.flatMap(trace => [trace, Buffer.from(trace).toString('hex')]);
  const { rows: tables } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(world.db);
  const holding = [];
  for (const { name } of tables) {
    const { rows } = await sql`select entry::text from ${sql.raw(name)} entry`.execute(world.db);
    if (patterns.some(pattern => JSON.stringify(rows).includes(pattern))) {
      holding.push(name.replace('public.', ''));
    }
  }
  expect(tables.map(({ name }) => name)).toContain('graphile_worker._private_jobs');
  return holding;
}

it('leaves no trace in any table', async () => {
  const hall = await openHall(world, { faceCheckRequired: true });
  const leaver = await hall.seat('Ottoline Leaver');
  const { id: userId, email, displayName } = leaver.user;
  await leaver.call(routes.login, { body: { email, password: DEV_PASSWORD } });
  await leaver.call(routes.login, { body: { email, password: 'forgotten' } }).catch(() => {});
  await queueMail(world.context(), { userId, subject: 'Your code', text: `Dear ${displayName}` });
  await leaver.failFaceCheck();
  await leaver.receive({ action: 'admit_face', captureId: (await leaver.record()).lastCaptureId! });
  await leaver.start({ long: 'A memorable pendulum' });
  await leaver.submit();
  await leaver.save({ short: 'Hz' });
  await hall.grade(leaver, 'long', 3);
  await leaver.call(routes.requestDeletion, {});

  const traces = [userId, email, displayName, leaver.attemptId, leaver.deviceId, 'memorable'];
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining([
      ...['users', 'sessions', 'operations', 'profile_photos', 'face_captures', 'attempts'],
      ...['responses', 'session_logs', 'attempt_flags', 'admin_actions', 'results', 'grades'],
    ]),
  );
  await hall.admin.call(routes.completeDeletion, { userId });
  expect(await tablesHolding(traces)).toEqual([]);
  await expect(leaver.call(routes.me, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('moves nobody else’s rank', async () => {
  const hall = await openHall(world);
  const leaver = await hall.finish('Leaver', { short: 'Hz' });
  const others = [await hall.finish('Ben', { fill: ['mass'] }), await hall.finish('Cleo', {})];
  world.clock.advance(121 * MINUTE_MS);
  const results = () => Promise.all(others.map(other => other.result()));
  const before = await results();
  expect(before[0]).toMatchObject({ rank: 2, rankOf: 3 });

  await leaver.call(routes.requestDeletion, {});
  await hall.admin.call(routes.completeDeletion, { userId: leaver.user.id });
  expect(await results()).toEqual(before);
});

it('waits for a request, for the attempt to end and for its grades', async () => {
  const hall = await openHall(world);
  const leaver = await hall.seat('Leaver');
  const complete = () => hall.admin.call(routes.completeDeletion, { userId: leaver.user.id });
  const list = () => hall.admin.call(routes.deletionRequests, { body: {} });
  await expect(complete()).rejects.toMatchObject({ code: 'not_found' });

  await leaver.start({ long: 'Drop a ball.' });
  await leaver.call(routes.requestDeletion, {});
  await expect(complete()).rejects.toThrow('still writing “Physics Midterm”');
  await leaver.submit();
  await expect(complete()).rejects.toThrow('have to be graded first');
  expect((await list()).requests[0].obstacle).toContain('have to be graded first');

  await hall.grade(leaver, 'long', 2);
  expect(await list()).toMatchObject({ total: 1, requests: [{ obstacle: null }] });
  await complete();
  expect(await list()).toEqual({ total: 0, requests: [] });
});

it('keeps the last admin, even when two erase each other at once', async () => {
  await world.db.deleteFrom('users').where('role', '=', 'admin').execute();
  const halls = [await openHall(world), await openHall(world)];
  await Promise.all(halls.map(({ admin }) => admin.call(routes.requestDeletion, {})));
  const outcomes = await Promise.allSettled(
    halls.map(({ admin }, index) =>
      admin.call(routes.completeDeletion, { userId: halls[1 - index].adminUser.id }),
    ),
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const { admin, adminUser } = halls[outcomes.findIndex(({ status }) => status === 'fulfilled')];
  await expect(admin.call(routes.completeDeletion, { userId: adminUser.id })).rejects.toThrow(
    'Another admin',
  );
});
