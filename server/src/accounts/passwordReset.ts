import { randomUUID } from 'node:crypto';
import { routes } from '../../../core/contract';
import type { Session } from '../../../core/contract';
import type { Context } from '../services';
import { endSessionsOf, openSession } from '../sessions/sessions';
import { slowWrite } from '../transport/handler';
import type { Call, Handler } from '../transport/handler';
import { mailCode, redeemCode, wrongCode } from './mailedCodes';
import { hashPassword } from './passwords';
import { limitCodes } from './rateLimits';
import { findByAddress, nameFromAddress, updateUser } from './users';
import type { UserRow } from './users';

export const passwordResetHandlers: Handler[] = [
  slowWrite(
    routes.requestPasswordReset,
    call => limitCodes(call, 'codeMails', 'reset', call.body.email),
    async call => {
      const user = await findByAddress(call, call.body.email);
      await mailCode(call, user?.id ?? randomUUID(), 'reset');
      return {};
    },
  ),
  slowWrite(
    routes.resetPassword,
    async call => {
      await limitCodes(call, 'codeGuesses', 'reset', call.body.email);
      return hashPassword(call.body.password);
    },
    resetPassword,
  ),
];

async function resetPassword(
  call: Call<typeof routes.resetPassword>,
  passwordHash: string,
): Promise<Session> {
  const before = await findByAddress(call, call.body.email);
  if (!before) {
    throw wrongCode();
  }
  await redeemCode(call, before.id, 'reset', call.body.code);
  // This waits for any sign-in under way, so its session is among those that end next.
  const user = await updateUser(call, before, {
    passwordHash,
    displayName: before.displayName || nameFromAddress(before.email),
  });
  await endSessionsOf(call, user.id);
  return openSession(call, user.emailConfirmedAt ? user : await reclaim(call, user));
}

/** Anyone may have registered an unconfirmed address, so their photo and request don't carry over. */
async function reclaim(context: Context, user: UserRow): Promise<UserRow> {
  await context.db.deleteFrom('profilePhotos').where('userId', '=', user.id).execute();
  return updateUser(context, user, {
    emailConfirmedAt: new Date(context.now),
    deletionRequestedAt: null,
  });
}
