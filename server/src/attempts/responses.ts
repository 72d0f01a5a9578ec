import { CompiledQuery } from 'kysely';
import { isAttempted } from '../../../core/rules/answers';
import type { ReceivedRevision } from '../../../core/rules/revisions';
import type { Context } from '../services';
import type { SignedInContext } from '../transport/handler';

export interface StoredRevision extends ReceivedRevision {
  receivedAt: number;
}

/** Updating the attempt takes its lock, so a save lands wholly before a hand-in or after it. */
const storeWhere = (condition: string): string => `
  with attempt as (
    update attempts set last_contact_at = to_timestamp($2::float8 / 1000)
    where id = $1 and ${condition}
    returning id, last_contact_at
  ), stored as (
    insert into responses (
      attempt_id, question_id, device_id, arrival, id, counter, value, attempted,
      marked_for_review, time_spent_sec, updated_at, received_at
    )
    select
      attempt.id, "questionId", "deviceId", arrival, item.id, counter, value::json, attempted,
      "markedForReview", "timeSpentSec", to_timestamp("updatedAt" / 1000), last_contact_at
    from attempt, json_to_recordset($3) as item (
      "questionId" uuid, "deviceId" uuid, arrival text, id uuid, counter integer, value text,
      attempted boolean, "markedForReview" boolean, "timeSpentSec" integer, "updatedAt" float8
    )
    on conflict (attempt_id, question_id, device_id, arrival) do update set
      id = excluded.id, counter = excluded.counter, value = excluded.value,
      attempted = excluded.attempted, marked_for_review = excluded.marked_for_review,
      time_spent_sec = excluded.time_spent_sec, updated_at = excluded.updated_at,
      received_at = excluded.received_at
    where responses.counter < excluded.counter
  )
  select from attempt`;

const STORE = storeWhere('true');
const STORE_IF_RUNNING = storeWhere(
  "state = 'in_progress' and exists (select from sessions where id = $4)",
);

export async function storeRevisions(
  { db, now }: Context,
  attemptId: string,
  revisions: ReceivedRevision[],
): Promise<void> {
  if (revisions.length > 0) {
    await db.executeQuery(CompiledQuery.raw(STORE, [attemptId, now, toRecords(revisions)]));
  }
}

/**
 * The usual save, as one prepared statement that commits by itself.
 * Stores nothing and returns false if the attempt has closed or the session has ended.
 */
export async function storeIfRunning(
  { pool, caller, now }: SignedInContext,
  attemptId: string,
  revisions: ReceivedRevision[],
): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'store_if_running',
    text: STORE_IF_RUNNING,
    values: [attemptId, now, toRecords(revisions), caller.sessionId],
  });
  return rowCount === 1;
}

export async function loadRevisions({ db }: Context, attemptId: string): Promise<StoredRevision[]> {
  const rows = await db
    .selectFrom('responses')
    .select([
      'id',
      'questionId',
      'deviceId',
      'arrival',
      'counter',
      'value',
      'markedForReview',
      'timeSpentSec',
      'updatedAt',
      'receivedAt',
    ])
    .where('attemptId', '=', attemptId)
    .execute();
  return rows.map(row => ({
    ...row,
    updatedAt: row.updatedAt.getTime(),
    receivedAt: row.receivedAt.getTime(),
  }));
}

function toRecords(revisions: ReceivedRevision[]): string {
  // The value goes as JSON text inside the JSON, so PostgreSQL never has to decode a NUL in it.
  return JSON.stringify(
    revisions.map(revision => ({
      ...revision,
      value: JSON.stringify(revision.value),
      attempted: isAttempted(revision.value),
    })),
  );
}
