import { sql } from 'kysely';
import type { AttemptState, Candidate, CandidateStatus, FlagKind } from '../../../core/contract';
import { toInstant } from '../database/columns';
import type { Context } from '../services';
import { needsOfAttempt } from './needs';
import type { OverseenTest } from './queries';

interface StatusRow {
  state: AttemptState;
  startedAt: Date | null;
  handedInAt: Date | null;
  registered: boolean;
}

/** What both the list and the export say of a candidate, from `attempts` joined to `users`. */
export const CANDIDATE_COLUMNS = [
  'users.displayName',
  'users.email',
  'attempts.id as attemptId',
  'attempts.state',
  'attempts.startedAt',
  'attempts.submittedAt',
  'attempts.handedInAt',
  sql<boolean>`users.password_hash is not null`.as('registered'),
  sql<FlagKind[]>`array(
    select kind from attempt_flags where attempt_id = attempts.id order by raised_at, kind
  )`.as('flags'),
] as const;

const answeredCount = sql<number>`(
  select count(*) filter (where attempted) from (
    select distinct on (question_id) attempted from responses
    where attempt_id = attempts.id
      and (arrival <> 'late' or attempts.count_late)
      and (arrival <> 'after_hand_in' or attempts.count_after_hand_in)
    order by question_id, updated_at desc, counter desc
  ) as newest
)`;

export function statusOf(row: StatusRow, test: OverseenTest): CandidateStatus {
  if (row.startedAt) {
    return row.state === 'auto_submitted' && !row.handedInAt ? 'abandoned' : row.state;
  }
  if (test.closed) {
    return 'absent';
  }
  return row.registered ? row.state : 'unregistered';
}

/** In the order of `attemptIds`. */
export async function readCandidates(
  { db, now }: Context,
  test: OverseenTest,
  attemptIds: string[],
): Promise<Candidate[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('users', 'users.id', 'attempts.userId')
    .leftJoin('results', 'results.attemptId', 'attempts.id')
    .select(CANDIDATE_COLUMNS)
    .select([
      'attempts.lastContactAt',
      'results.score',
      'results.gradingPending',
      answeredCount.as('answered'),
      needsOfAttempt(test, now).as('needs'),
    ])
    .where(sql<boolean>`attempts.id = any(${attemptIds})`)
    .orderBy(sql`array_position(${attemptIds}, attempts.id)`)
    .execute();
  return rows.map(row => ({
    ...row,
    status: statusOf(row, test),
    lastContactAt: toInstant(row.lastContactAt),
    submittedAt: toInstant(row.submittedAt),
    gradingPending: row.gradingPending ?? false,
  }));
}
