import type { Selectable } from 'kysely';
import type { User } from '../../../core/contract';
import { toInstant } from '../database/columns';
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
