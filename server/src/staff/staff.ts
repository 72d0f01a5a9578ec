import { randomBytes } from 'node:crypto';
import type { Role } from '../../../core/contract';
import { hashPassword } from '../accounts/passwords';
import type { Database } from '../database/database';

interface Founder {
  institution: string;
  email: string;
  name: string;
}

/** Creates the institution and its first admin. Returns that admin's random password. */
export async function foundInstitution(db: Database, founder: Founder): Promise<string> {
  const institution = await db
    .insertInto('institutions')
    .values({ name: founder.institution })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error('This database already has its institution. Use "grant" to add an admin.'),
    );
  // In groups of four, since it will be typed on a phone.
  const password = randomBytes(10)
    .toString('hex')
    .replace(/.{4}(?!$)/g, '$&-');
  await db
    .insertInto('users')
    .values({
      institutionId: institution.id,
      email: founder.email,
      displayName: founder.name,
      role: 'admin',
      passwordHash: await hashPassword(password),
      emailConfirmedAt: new Date(),
    })
    .execute();
  return password;
}

export async function grantRole(
  db: Database,
  { email, role }: { email: string; role: Role },
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'emailConfirmedAt'])
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .executeTakeFirstOrThrow(
      () => new Error(`${email} has no account. Ask them to register in the app first.`),
    );
  if (!user.emailConfirmedAt) {
    throw new Error(
      `${email} is not confirmed, so the account may be anyone’s. Ask them to confirm it in the app first.`,
    );
  }
  await db.updateTable('users').set({ role }).where('id', '=', user.id).execute();
  // Tokens carry the role.
  await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
