import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { DatabaseError, Pool } from 'pg';

/** A bulk statement's text changes with its size, so it would never be used again. */
const MOST_PARAMETERS = 16;
const MOST_STATEMENTS = 500;
/** What PostgreSQL answers once a migration has changed the columns that a statement returns. */
const OUTDATED_STATEMENT = '0A000';

/** Names each statement, so that a connection parses and plans it once. Kysely does not. */
export function preparingStatements(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let outdated = false;
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: nameOf(text, values), text, values }).catch((error: DatabaseError) => {
          outdated ||= error.code === OUTDATED_STATEMENT;
          throw error;
        });
      return { query, release: () => client.release(outdated) } as PostgresPoolClient;
    },
  };
}

const names = new Map<string, string>();

function nameOf(text: string, { length }: unknown[]): string | undefined {
  if (!names.has(text) && length > 0 && length <= MOST_PARAMETERS && names.size < MOST_STATEMENTS) {
    names.set(text, `statement_${names.size}`);
  }
  return names.get(text);
}
