import { sql } from 'kysely';
import { readAddressList } from '../../../core/authoring/addressList';
import type { AddressList } from '../../../core/authoring/addressList';
import { ApiError } from '../../../core/contract';
import type { AssignmentReport, ReplyOf, routes } from '../../../core/contract';
import { MAX_CANDIDATES } from '../../../core/rules/limits';
import { testStateAt } from '../../../core/rules/schedule';
import type { Call, SignedInContext } from '../transport/handler';
import { findTest, lockTest } from './reading';
import type { TestHead } from './reading';

const PAGE_SIZE = 50;
const REPORTED_ENTRIES = 20;
const REPORTED_CHARACTERS = 120;

type AssignCall = Call<typeof routes.assignCandidates>;

export async function listAssignments(
  call: Call<typeof routes.listAssignments>,
): Promise<ReplyOf<typeof routes.listAssignments>> {
  const { id, title } = await findTest(call, call.params.testId);
  const search = call.body.search.trim();
  const matches = sql<boolean>`strpos(lower(email || ' ' || display_name), lower(${search})) > 0`;
  const assigned = call.db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .where('testId', '=', id);
  const counts = await assigned
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere(matches).as('matching'),
    ])
    .executeTakeFirstOrThrow();
  const assignments = await assigned
    .where(matches)
    .select([
      'attempts.id as attemptId',
      'email',
      'displayName',
      sql<boolean>`password_hash is not null`.as('registered'),
      sql<boolean>`started_at is not null`.as('started'),
    ])
    .orderBy('email')
    .limit(PAGE_SIZE)
    .execute();
  return { title, ...counts, assignments };
}

export async function readPaste({ body }: AssignCall): Promise<AddressList> {
  const list = readAddressList(body.list);
  requireRoomFor(list.addresses.length);
  return list;
}

export async function assignCandidates(
  call: AssignCall,
  { addresses, repeats, unreadable }: AddressList,
): Promise<AssignmentReport> {
  const { db, caller, now } = call;
  const test = await lockRoster(call, call.params.testId);
  if (testStateAt(test.published, test.windowEnd, now) === 'closed') {
    throw new ApiError('window_closed', 'This test has closed, so nobody else can sit it.');
  }

  await sql`
    insert into users (institution_id, email)
    select ${caller.institutionId}, unnest(${addresses}::text[])
    on conflict do nothing`.execute(db);
  const listed = sql`
    users where institution_id = ${caller.institutionId} and email = any(${addresses}::text[])`;
  const inserted = await sql`
    insert into attempts (test_id, user_id, assigned_at)
    select ${test.id}, id, ${new Date(now)} from ${listed} and role = 'candidate'
    on conflict do nothing`.execute(db);
  const { rows: staff } = await sql<{ email: string }>`
    select email from ${listed} and role <> 'candidate' order by email`.execute(db);

  const { total } = await db
    .selectFrom('attempts')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('testId', '=', test.id)
    .executeTakeFirstOrThrow();
  requireRoomFor(total);

  const added = Number(inserted.numAffectedRows);
  return {
    added,
    alreadyAssigned: addresses.length - staff.length - added,
    repeats,
    staff: staff.map(user => user.email),
    unreadableCount: unreadable.length,
    unreadable: unreadable
      .slice(0, REPORTED_ENTRIES)
      .map(({ line, text }) => ({ line, text: text.slice(0, REPORTED_CHARACTERS) })),
  };
}

export async function removeAssignment(
  call: Call<typeof routes.removeAssignment>,
): Promise<ReplyOf<typeof routes.removeAssignment>> {
  const { id: testId } = await lockRoster(call, call.params.testId);
  const attempt = await call.db
    .selectFrom('attempts')
    .select(['id', 'startedAt'])
    .where(where => where.and({ testId, id: call.params.attemptId }))
    .forUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'This candidate has already been removed.'),
    );
  if (attempt.startedAt) {
    throw new ApiError('conflict', 'This candidate has started the test and can’t be removed.');
  }
  await unassign(call, { id: attempt.id });
  return {};
}

/**
 * Rosters change one at a time across the institution. Otherwise one test could drop an
 * unregistered address just as another was assigning it.
 */
export async function lockRoster(context: SignedInContext, testId: string): Promise<TestHead> {
  await context.db
    .selectFrom('institutions')
    .select('id')
    .where('id', '=', context.caller.institutionId)
    .forNoKeyUpdate()
    .execute();
  return lockTest(context, testId);
}

/** Also forgets addresses that never registered and now have no test. */
export async function unassign(
  { db }: SignedInContext,
  attempts: { id: string } | { testId: string },
): Promise<void> {
  const removed = await db
    .deleteFrom('attempts')
    .where(where => where.and(attempts))
    .returning('userId')
    .execute();
  await sql`
    delete from users
    where id = any(${removed.map(attempt => attempt.userId)}::uuid[])
      and password_hash is null and role = 'candidate'
      and not exists (select from attempts where user_id = users.id)`.execute(db);
}

function requireRoomFor(candidates: number): void {
  if (candidates > MAX_CANDIDATES) {
    const most = MAX_CANDIDATES.toLocaleString('en');
    const message = `A test can have at most ${most} candidates, so none of this list was added.`;
    throw new ApiError('invalid_request', message, { field: 'list' });
  }
}
