import { randomUUID } from 'node:crypto';
import type { KeyedSection, Role, TestSettings } from '../../core/contract';
import { hashPassword } from '../../server/src/accounts/passwords';
import type { UserRow } from '../../server/src/accounts/users';
import { toTestColumns } from '../../server/src/authoring/testColumns';
import { hashProctorCode } from '../../server/src/proctoring/proctorCode';
import type { Context } from '../../server/src/services';
import { DEV_PASSWORD } from '../logins';
import { openTestSettings } from './questions';

export interface NewUser {
  role?: Role;
  email?: string;
  displayName?: string;
  confirmed?: boolean;
}

export interface NewTest extends Partial<TestSettings> {
  sections: KeyedSection[];
  published?: boolean;
  proctorCode?: string;
}

let devPasswordHash: Promise<string> | undefined;

export async function ensureInstitution({ db }: Context): Promise<string> {
  await db
    .insertInto('institutions')
    .values({ name: 'Ridgeway College' })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return (await db.selectFrom('institutions').select('id').executeTakeFirstOrThrow()).id;
}

/** A confirmed candidate unless told otherwise, with the dev password. */
export async function insertUser(
  context: Context,
  { confirmed = true, ...user }: NewUser = {},
): Promise<UserRow> {
  devPasswordHash ??= hashPassword(DEV_PASSWORD);
  return context.db
    .insertInto('users')
    .values({
      institutionId: await ensureInstitution(context),
      email: `${randomUUID()}@ridgeway.test`,
      displayName: 'Sam Candidate',
      passwordHash: await devPasswordHash,
      emailConfirmedAt: confirmed ? new Date(context.now) : null,
      ...user,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertTest(
  context: Context,
  { sections, published = true, proctorCode, ...overrides }: NewTest,
): Promise<string> {
  const id = randomUUID();
  const settings: TestSettings = {
    ...openTestSettings(context.now),
    proctorRequired: proctorCode !== undefined,
    ...overrides,
  };
  await context.db
    .insertInto('tests')
    .values({
      ...toTestColumns(settings, sections),
      id,
      published,
      institutionId: await ensureInstitution(context),
      proctorCodeHash: proctorCode ? hashProctorCode(context.secrets, id, proctorCode) : null,
    })
    .execute();
  return id;
}

/** Returns the attempt's id. */
export async function insertAssignment(
  { db, now }: Context,
  testId: string,
  userId: string,
): Promise<string> {
  const { id } = await db
    .insertInto('attempts')
    .values({ testId, userId, assignedAt: new Date(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
