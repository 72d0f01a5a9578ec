import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from '../accounts/tables';
import type { AttemptTables } from '../attempts/tables';
import type { AuthoringTables } from '../authoring/tables';
import type { OversightTables } from '../oversight/tables';
import type { ProctoringTables } from '../proctoring/tables';
import type { ResultTables } from '../results/tables';
import type { TransportTables } from '../transport/tables';
import { preparingStatements } from './preparing';

export interface Tables
  extends
    AccountTables,
    AttemptTables,
    AuthoringTables,
    OversightTables,
    ProctoringTables,
    ResultTables,
    TransportTables {}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function createPool(url: string, logger: Logger, size: number = 10): Pool {
  // Counts and two-decimal marks fit a double; pg would return them as text.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({
    connectionString: url,
    max: size,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes mid-transaction must not keep an attempt locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A dropped connection emits an error, idle or in use, and an unheard one would end the process.
  pool.on('error', error => logger.warn({ err: error }, 'Lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
