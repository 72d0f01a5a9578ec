import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { migrations } from '../../migrations';
import { jobLogger } from '../jobs/jobLogger';
import { createDatabase } from './database';

/** Safe when several processes start together: they take turns. */
export async function migrate(pool: Pool, logger: Logger): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('quillseal migrations'))");
    await migrateJobQueue({ pgPool: pool, logger: jobLogger(logger) });
    const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(migrations).map(([name, statements]): [string, Migration] => [
      name,
      {
        async up(db) {
          await sql.raw(statements).execute(db);
        },
      },
    ]),
  );
}
