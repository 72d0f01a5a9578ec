import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ROLES, emailSchema } from '../../../core/contract';
import { createDatabase } from '../database/database';
import type { Database } from '../database/database';
import { createLogger } from '../logger';
import { foundInstitution, grantRole } from '../staff/staff';
import { openDatabase } from './openDatabase';
import { serve } from './serve';
import { databaseSettings, readSettings } from './settings';

const USAGE = `Usage:
  node main.js serve
  node main.js init --institution NAME --email ADDRESS --name ADMIN_NAME
  node main.js grant --email ADDRESS --role ${ROLES.join('|')}`;

const required = z.string('this option is missing');
const email = required.pipe(emailSchema);
const role = required.toLowerCase().pipe(z.enum(ROLES, `must be one of ${ROLES.join(', ')}`));

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { institution: text, email: text, name: text, role: text },
  });

  switch (positionals.join(' ')) {
    case 'serve':
      return serve();
    case 'init': {
      const founder = readSettings(
        z.object({ institution: required, email, name: required }),
        values,
      );
      const password = await withDatabase(db => foundInstitution(db, founder));
      return console.log(
        `Created ${founder.institution}. Sign in as ${founder.email} with this password, shown only once:\n${password}`,
      );
    }
    case 'grant': {
      const grant = readSettings(z.object({ email, role }), values);
      await withDatabase(db => grantRole(db, grant));
      return console.log(
        `${grant.email} now has the ${grant.role} role, and needs to sign in again.`,
      );
    }
    default:
      throw new Error(USAGE);
  }
}

async function withDatabase<Value>(work: (db: Database) => Promise<Value>): Promise<Value> {
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const db = createDatabase(await openDatabase(DATABASE_URL, createLogger('warn')));
  return db
    .transaction()
    .execute(work)
    .finally(() => db.destroy());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
