import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { DELIVERY_COLUMNS, STORE_DELIVERIES, toJson } from './responses';
import type { Delivered } from './responses';

const GATHER_MS = 10;

interface RoutineSave extends Delivered {
  sessionId: string;
}

// The lock puts a save wholly before a hand-in or after it. An attempt that is locked already is
// skipped, so that it keeps no other candidate waiting.
const STORE_IF_RUNNING = `
  with delivery as (
    select distinct on ("attemptId") save.*
    from rows from (json_to_recordset($1) as (${DELIVERY_COLUMNS}, "sessionId" uuid))
      with ordinality as save,
    lateral (
      select from attempts
      -- Asking for the state would tempt the planner to scan the index of all running attempts.
      where id = "attemptId" and submitted_at is null
        and exists (select from sessions where id = "sessionId")
      for no key update skip locked
    ) as running
  ), contact as (
    update attempts set last_contact_at = (select max("receivedAt") from delivery)
    where id = any (array(select "attemptId" from delivery))
  ), stored as (${STORE_DELIVERIES})
  select ordinality - 1 as place from delivery`;

/** Saves that arrive together share one statement and one commit. */
export class RoutineSaves {
  private readonly batches = new DataLoader(
    (saves: readonly RoutineSave[]) => this.storeBatch(saves),
    {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: store => setTimeout(store, GATHER_MS),
    },
  );

  constructor(private readonly pool: Pool) {}

  /** Resolves after the commit. False means that nothing was stored, and the save needs a closer look. */
  storeIfRunning(save: RoutineSave): Promise<boolean> {
    return this.batches.load(save);
  }

  private async storeBatch(saves: readonly RoutineSave[]): Promise<boolean[]> {
    const { rows } = await this.pool.query<{ place: number }>({
      name: 'store_if_running',
      text: STORE_IF_RUNNING,
      values: [toJson(saves)],
    });
    const stored = new Set(rows.map(({ place }) => place));
    return saves.map((_save, place) => stored.has(place));
  }
}
