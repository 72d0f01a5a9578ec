import { ApiError } from '../../../core/contract';
import type { Session, routes } from '../../../core/contract';
import { openSession } from '../sessions/sessions';
import type { Call } from '../transport/handler';
import { isPassword } from './passwords';
import { limitPasswordGuesses } from './rateLimits';
import { findByAddress } from './users';
import type { UserRow } from './users';

type SignIn = Call<typeof routes.login>;

export async function checkPassword(call: SignIn): Promise<UserRow> {
  const user = await findByAddress(call, call.body.email);
  const forgive = await limitPasswordGuesses(call, call.body.email, user?.passwordHash);
  const matches = await isPassword(user?.passwordHash, call.body.password);
  if (!user || !matches) {
    throw wrongCredentials();
  }
  await forgive();
  return user;
}

/** The lock orders this against a reset, which then either refuses it or ends its session. */
export async function signIn(call: SignIn, { id, passwordHash }: UserRow): Promise<Session> {
  const user = await call.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirstOrThrow(() => wrongCredentials());
  return openSession(call, user);
}

function wrongCredentials(): ApiError {
  return new ApiError('wrong_credentials', 'That e-mail address and password don’t match.');
}
