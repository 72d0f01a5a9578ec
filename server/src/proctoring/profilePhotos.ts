import type { Selectable } from 'kysely';
import type { FlagKind } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import type { UserRow } from '../accounts/users';
import type { Context } from '../services';
import type { Face } from './readFace';
import type { ProctoringTables } from './tables';

export type ProfilePhoto = Selectable<ProctoringTables['profilePhotos']>;

const RECENT_MS = 60 * MINUTE_MS;

export function findProfilePhoto(
  { db }: Context,
  userId: string,
): Promise<ProfilePhoto | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('profilePhotos', 'profilePhotos.id', 'users.profilePhotoId')
    .selectAll('profilePhotos')
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

/** Replacing a photo drops the old one, so it must not overlap a match that is about to cite it. */
export async function lockProfilePhoto(
  context: Context,
  userId: string,
): Promise<ProfilePhoto | undefined> {
  await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return findProfilePhoto(context, userId);
}

export async function saveProfilePhoto(
  context: Context,
  userId: string,
  face: Face,
): Promise<UserRow> {
  const { db, now } = context;
  const previous = await lockProfilePhoto(context, userId);
  const { id } = await db
    .insertInto('profilePhotos')
    .values({
      ...face,
      userId,
      createdAt: new Date(now),
      firstRegisteredAt: previous && firstRegistrationOf(previous),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return db
    .updateTable('users')
    .set({ profilePhotoId: id })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A match proves little if the photo could have been put there for this very test. */
export function flagsFor(photo: ProfilePhoto, assignedAt: Date, now: number): FlagKind[] {
  const flags: FlagKind[] = [];
  if (photo.firstRegisteredAt && photo.createdAt > assignedAt) {
    flags.push('photo_replaced');
  }
  if (now - firstRegistrationOf(photo).getTime() <= RECENT_MS) {
    flags.push('photo_recent');
  }
  return flags;
}

function firstRegistrationOf(photo: ProfilePhoto): Date {
  return photo.firstRegisteredAt ?? photo.createdAt;
}
