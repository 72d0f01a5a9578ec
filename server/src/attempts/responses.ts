import { CompiledQuery } from 'kysely';
import { isAttempted } from '../../../core/rules/answers';
import { newestByQuestion } from '../../../core/rules/revisions';
import type { ReceivedRevision } from '../../../core/rules/revisions';
import type { Context } from '../services';

export interface StoredRevision extends ReceivedRevision {
  receivedAt: number;
}

export interface Delivered {
  attemptId: string;
  receivedAt: Date;
  /** At most one for each question. */
  revisions: ReceivedRevision[];
}

export const DELIVERY_COLUMNS = '"attemptId" uuid, "receivedAt" timestamptz, revisions json';

/** Reads a relation named `delivery` that has those columns. */
export const STORE_DELIVERIES = `
  insert into responses (
    attempt_id, question_id, device_id, arrival, id, counter, value, attempted,
    marked_for_review, time_spent_sec, updated_at, received_at
  )
  select
    "attemptId", "questionId", "deviceId", arrival, id, counter, value::json, attempted,
    "markedForReview", "timeSpentSec", to_timestamp("updatedAt" / 1000), "receivedAt"
  from delivery, json_to_recordset(revisions) as revision (
    "questionId" uuid, "deviceId" uuid, arrival text, id uuid, counter integer, value text,
    attempted boolean, "markedForReview" boolean, "timeSpentSec" integer, "updatedAt" float8
  )
  on conflict (attempt_id, question_id, device_id, arrival) do update set
    id = excluded.id, counter = excluded.counter, value = excluded.value,
    attempted = excluded.attempted, marked_for_review = excluded.marked_for_review,
    time_spent_sec = excluded.time_spent_sec, updated_at = excluded.updated_at,
    received_at = excluded.received_at
  where responses.counter < excluded.counter`;

const STORE = `
  with delivery as (select * from json_to_recordset($1) as given (${DELIVERY_COLUMNS}))
  ${STORE_DELIVERIES}`;

export function toJson(deliveries: readonly Delivered[]): string {
  // The value goes as JSON text inside the JSON, so PostgreSQL never has to decode a NUL in it.
  const toRecord = ({ value, ...revision }: ReceivedRevision): object => ({
    ...revision,
    value: JSON.stringify(value),
    attempted: isAttempted(value),
  });
  return JSON.stringify(
    deliveries.map(delivery => ({ ...delivery, revisions: delivery.revisions.map(toRecord) })),
  );
}

export async function storeRevisions(
  { db, now }: Context,
  attemptId: string,
  revisions: ReceivedRevision[],
): Promise<void> {
  if (revisions.length > 0) {
    await db.executeQuery(
      CompiledQuery.raw(STORE, [toJson([{ attemptId, receivedAt: new Date(now), revisions }])]),
    );
  }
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

export async function loadNewestRevisions(
  context: Context,
  attemptId: string,
): Promise<StoredRevision[]> {
  return [...newestByQuestion(await loadRevisions(context, attemptId)).values()];
}
