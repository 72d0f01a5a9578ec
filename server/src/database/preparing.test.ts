import { sql } from 'kysely';
import { createScratchDatabase } from '../../../dev/databases';
import { createLogger } from '../logger';
import { createDatabase, createPool } from './database';

test('a running server recovers when a newer one adds a column', async () => {
  const database = await createScratchDatabase();
  const db = createDatabase(createPool(database.url, createLogger('error'), 1));
  const read = async () => (await sql`select * from notes where id = ${1}`.execute(db)).rows;
  try {
    await sql`create table notes as select 1 as id`.execute(db);
    await read();
    await sql`alter table notes add column pinned boolean`.execute(db);

    expect(await read().catch(read)).toEqual([{ id: 1, pinned: null }]);
  } finally {
    await db.destroy();
    await database.drop();
  }
});
