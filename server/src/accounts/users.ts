import type { Selectable, Updateable } from 'kysely';
import { MAX_NAME_LENGTH } from '../../../core/contract';
import type { User } from '../../../core/contract';
import { toInstant } from '../database/columns';
import type { Context } from '../services';
import { signedOut } from '../sessions/authenticate';
import type { SignedInContext } from '../transport/handler';
import type { AccountTables } from './tables';

export type UserRow = Selectable<AccountTables['users']>;

export function presentUser(row: UserRow): User {
  return {
    id: row.id,
    institutionId: row.institutionId,
    email: row.email,
    emailConfirmed: row.emailConfirmedAt !== null,
    role: row.role,
    displayName: row.displayName,
    profilePhotoRef: row.profilePhotoId,
    themePref: row.themePref,
    deletionRequestedAt: toInstant(row.deletionRequestedAt),
  };
}

/** The row may be only a placeholder for an assigned address. */
export function findByAddress({ db }: Context, email: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('institutionId', '=', db.selectFrom('institutions').select('id'))
    .where('email', '=', email)
    .executeTakeFirst();
}

export function loadCaller({ db, caller }: SignedInContext): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', caller.userId)
    .where('institutionId', '=', caller.institutionId)
    .executeTakeFirstOrThrow(() => signedOut());
}

export function updateUser(
  { db }: Context,
  { id }: UserRow,
  changes: Updateable<AccountTables['users']>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => signedOut());
}

/** "asha.menon+exams@college.edu" gives "Asha Menon". */
export function nameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._-]+/g) ?? ['candidate'];
  return words
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, MAX_NAME_LENGTH);
}
