import { ApiError } from '../../../core/contract';
import { isSameSecret } from '../secrets';
import type { Context } from '../services';
import type { Caller } from './tokens';

export function signedOut(): ApiError {
  return new ApiError('unauthenticated', 'Your session has ended. Please sign in again.');
}

/** A proxy can see the bearer token, but never the secret that has to come with it. */
export async function identifyCaller(
  { tokens, now }: Context,
  bearerToken: string,
  sessionSecret: string = '',
): Promise<Caller> {
  const access = await tokens.readAccess(bearerToken, now);
  if (!access || !isSameSecret(Buffer.from(access.sessionSecret), Buffer.from(sessionSecret))) {
    throw signedOut();
  }
  return access.caller;
}

export async function requireLiveSession({ db }: Context, { sessionId }: Caller): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => signedOut());
}
