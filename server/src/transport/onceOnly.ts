import { ApiError } from '../../../core/contract';
import type { ErrorJson, Session } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { inTransaction } from '../services';
import type { Context } from '../services';

const RETENTION_MS = 24 * 60 * MINUTE_MS;

export interface Operation {
  opId: string;
  userId: string | undefined;
  /** Method, path and body: what has to be the same when an `opId` comes again. */
  request: unknown[];
}

type OperationContext = Context & { operation: Operation };
type Recorded<Value> = { value: Value } | { error: ErrorJson };

class AlreadyRecorded extends Error {}

/**
 * Runs `work` in a transaction that also records its outcome. A repeat, on any process, fails to
 * record, rolls back, and answers with the first outcome.
 *
 * `work` throws a refusal to undo its changes, or returns one to keep them.
 */
export async function onceOnly<Outer extends OperationContext, Value>(
  context: Outer,
  work: (context: Outer) => Promise<Value | ApiError>,
): Promise<Value> {
  const outcome = await inTransaction(context, async transaction =>
    record(transaction, await work(transaction)),
  )
    // Refusals are recorded too, or a replay could succeed once their cause has passed.
    .catch((error: unknown) =>
      error instanceof ApiError ? record<Value>(context, error) : Promise.reject(error),
    )
    .catch(async (error: unknown) => {
      const first = error instanceof AlreadyRecorded && (await firstOutcome<Value>(context));
      return first ? first.value : Promise.reject(error);
    });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}

/** What this operation gave when it first came, if it has; a refusal is thrown again. */
export async function firstOutcome<Value>(
  context: OperationContext,
): Promise<{ value: Value } | undefined> {
  const { db, secrets, operation } = context;
  const row = await db
    .selectFrom('operations')
    .select(['fingerprint', 'sealedOutcome'])
    .where('opId', '=', operation.opId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  if (!row.fingerprint.equals(fingerprintOf(context))) {
    throw new ApiError('op_id_reused', 'This request reuses the id of a different one.');
  }
  const recorded = await secrets.open<Recorded<Value>>('outcome', row.sealedOutcome);
  if ('error' in recorded) {
    throw ApiError.fromJson(recorded.error);
  }
  return recorded;
}

export async function forgetOldOperations({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('operations')
    .where('createdAt', '<', new Date(now - RETENTION_MS))
    .execute();
}

async function record<Value>(
  context: OperationContext,
  outcome: Value | ApiError,
): Promise<Value | ApiError> {
  if (outcome instanceof ApiError && outcome.isPassing) {
    return outcome;
  }
  const { db, secrets, operation, now } = context;
  const recorded: Recorded<Value> =
    outcome instanceof ApiError ? { error: outcome.toJson() } : { value: outcome };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('operations')
    .values({
      opId: operation.opId,
      // A sign-in has no caller, yet its record has to go when the account is erased.
      userId: operation.userId ?? (outcome as Partial<Session>).user?.id,
      fingerprint: fingerprintOf(context),
      sealedOutcome: await secrets.seal('outcome', recorded),
      createdAt: new Date(now),
    })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) {
    throw new AlreadyRecorded();
  }
  return outcome;
}

function fingerprintOf({ secrets, operation }: OperationContext): Buffer {
  return secrets.digest('operation', operation.userId, operation.request);
}
