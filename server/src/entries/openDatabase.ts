import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/database';
import { migrate } from '../database/migrate';

/** Connects, checks that a commit means what it says, and brings the schema up to date. */
export async function openDatabase(
  url: string,
  logger: Logger,
  connections?: number,
): Promise<Pool> {
  const pool = createPool(url, logger, connections);
  const { rows } = await pool
    .query<{ name: string }>(
      "select name from pg_settings where name in ('fsync', 'synchronous_commit') and setting = 'off'",
    )
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(`DATABASE_URL: cannot use this database (${error.message || error.code})`);
    });
  if (rows[0]) {
    throw new Error(
      `DATABASE_URL: PostgreSQL has ${rows[0].name} off, so a crash could lose acknowledged answers`,
    );
  }
  await migrate(pool, logger);
  return pool;
}
