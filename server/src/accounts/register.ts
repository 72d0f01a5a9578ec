import { ApiError } from '../../../core/contract';
import type { Session, routes } from '../../../core/contract';
import { openSession } from '../sessions/sessions';
import type { Call } from '../transport/handler';
import { mailCode } from './mailedCodes';
import { hashPassword } from './passwords';
import { limitNetwork } from './rateLimits';
import { nameFromAddress } from './users';

type Registration = Call<typeof routes.register>;

export async function prepareRegistration(call: Registration): Promise<string> {
  await limitNetwork(call);
  return hashPassword(call.body.password);
}

/** An address that was assigned a test already has a row, and registering claims it. */
export async function register(call: Registration, passwordHash: string): Promise<Session> {
  const { db, body } = call;
  const institution = await db
    .selectFrom('institutions')
    .select('id')
    .executeTakeFirstOrThrow(() => notSetUp());
  const account = {
    passwordHash,
    displayName: body.displayName || nameFromAddress(body.email),
    emailConfirmedAt: null,
  };
  const user = await db
    .insertInto('users')
    .values({ ...account, institutionId: institution.id, email: body.email })
    .onConflict(conflict =>
      conflict
        .columns(['institutionId', 'email'])
        .doUpdateSet(account)
        .where('users.passwordHash', 'is', null)
        .where('users.role', '=', 'candidate'),
    )
    .returningAll()
    .executeTakeFirstOrThrow(() => addressTaken());
  await mailCode(call, user.id, 'confirm');
  return openSession(call, user);
}

function notSetUp(): ApiError {
  return new ApiError(
    'conflict',
    'Your institution has not finished setting up Quillseal. Ask its exam office when you can register.',
  );
}

function addressTaken(): ApiError {
  return new ApiError(
    'email_taken',
    'This address already has an account. Sign in, or reset its password.',
    { field: 'email' },
  );
}
