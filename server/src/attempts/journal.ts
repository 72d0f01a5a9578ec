import type { FlagKind, SessionEvent } from '../../../core/contract';
import type { Context } from '../services';

/** An entry with an id is stored once, however often it comes. */
export async function logEvents(
  { db }: Context,
  attemptId: string,
  entries: { id?: string; event: SessionEvent; at: number }[],
): Promise<void> {
  if (entries.length > 0) {
    await db
      .insertInto('sessionLogs')
      .values(entries.map(({ id, event, at }) => ({ attemptId, id, event, at: new Date(at) })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** A flag keeps the time when it was first raised. */
export async function raiseFlag(
  { db, now }: Context,
  attemptId: string,
  kind: FlagKind,
): Promise<void> {
  await db
    .insertInto('attemptFlags')
    .values({ attemptId, kind, raisedAt: new Date(now) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
