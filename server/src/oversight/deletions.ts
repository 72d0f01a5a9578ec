import { ADMIN_PAGE_SIZE, ApiError } from '../../../core/contract';
import type { ReplyOf, routes } from '../../../core/contract';
import { requireLiveSession } from '../sessions/authenticate';
import type { Call, SignedInContext } from '../transport/handler';

export async function listDeletionRequests(
  call: Call<typeof routes.deletionRequests>,
): Promise<ReplyOf<typeof routes.deletionRequests>> {
  const { db, caller, body } = call;
  const requested = db
    .selectFrom('users')
    .where('institutionId', '=', caller.institutionId)
    .where('deletionRequestedAt', 'is not', null);
  const { total } = await requested
    .select(db.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const leavers = await requested
    .select(['id as userId', 'displayName', 'email', 'role', 'deletionRequestedAt'])
    .$narrowType<{ deletionRequestedAt: Date }>()
    .orderBy('deletionRequestedAt')
    .orderBy('id')
    .offset(body.page * ADMIN_PAGE_SIZE)
    .limit(ADMIN_PAGE_SIZE)
    .execute();
  const obstacles = await findObstacles(
    call,
    leavers.map(({ userId }) => userId),
  );
  const requests = leavers.map(leaver => ({
    ...leaver,
    requestedAt: leaver.deletionRequestedAt.getTime(),
    obstacle: obstacles.get(leaver.userId) ?? null,
  }));
  return { total, requests };
}

/** Everything about a user hangs from their row, apart from the bare score that ranks others. */
export async function completeDeletion(call: Call<typeof routes.completeDeletion>): Promise<void> {
  const { db, caller, params } = call;
  // One deletion at a time, or two admins could erase each other and leave none.
  await db
    .selectFrom('institutions')
    .select('id')
    .where('id', '=', caller.institutionId)
    .forNoKeyUpdate()
    .execute();
  await requireLiveSession(call, caller);
  const { userId } = await db
    .selectFrom('users')
    .select('id as userId')
    .where('id', '=', params.userId)
    .where('institutionId', '=', caller.institutionId)
    .where('deletionRequestedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'This request is no longer open.'));
  // With these locks held, no attempt can start or be rescored between the check and the erasing.
  await db.selectFrom('attempts').select('id').where('userId', '=', userId).forUpdate().execute();

  const obstacle = (await findObstacles(call, [userId])).get(userId);
  if (obstacle) {
    throw new ApiError('conflict', obstacle);
  }
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Why each account cannot be erased yet, by user id. */
async function findObstacles(
  { db, caller }: SignedInContext,
  userIds: string[],
): Promise<Map<string, string>> {
  const unfinished = await db
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .leftJoin('results', 'results.attemptId', 'attempts.id')
    .select(['attempts.userId', 'attempts.state', 'tests.title'])
    .where(where => where('attempts.userId', '=', where.fn.any(where.val(userIds))))
    .where(where =>
      where('attempts.state', '=', 'in_progress').or('results.gradingPending', '=', true),
    )
    .execute();
  const obstacles = new Map(
    unfinished.map(({ userId, state, title }) => [
      userId,
      state === 'in_progress'
        ? `They are still writing “${title}”. Wait until it is submitted.`
        : `Their answers to “${title}” have to be graded first.`,
    ]),
  );

  // Nobody erases themselves, so one admin always remains.
  return obstacles.set(caller.userId, 'Another admin has to complete your own request.');
}
