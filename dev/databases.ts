import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/quillseal_dev';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await onServer(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

/** An empty database on the same server, for one test file or measurement. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `quillseal_scratch_${randomBytes(6).toString('hex')}`;
  const url = urlOf(name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => onServer(client => client.query(`drop database ${name} with (force)`)),
  };
}

function urlOf(databaseName: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

async function onServer(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = Object.assign(new URL(DEV_DATABASE_URL), { password: '', search: '' }).href;
    throw new Error(
      `Cannot reach PostgreSQL at ${address} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/quillseal_dev.',
    );
  });
  await work(client).finally(() => client.end());
}
