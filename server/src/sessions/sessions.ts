import type { ApiError, Session } from '../../../core/contract';
import { presentUser } from '../accounts/users';
import type { UserRow } from '../accounts/users';
import type { Context } from '../services';
import { signedOut } from './authenticate';
import { REFRESH_LIFETIME_MS } from './tokens';
import type { RefreshClaims } from './tokens';

export async function openSession(context: Context, user: UserRow): Promise<Session> {
  const claims = await context.db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt: new Date(context.now + REFRESH_LIFETIME_MS) })
    .returning(['id as sessionId', 'generation'])
    .executeTakeFirstOrThrow();
  return presentSession(context, user, claims);
}

/** A token works until its successor has been used, so a phone that lost the reply can ask again. */
export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<Session | ApiError> {
  const { db, tokens, now } = context;
  const claims = await tokens.readRefresh(refreshToken, now);
  if (!claims) {
    return signedOut();
  }
  const { sessionId } = claims;
  const generation = claims.generation + 1;
  const user = await db
    .updateTable('sessions')
    .from('users')
    .set({ generation, expiresAt: new Date(now + REFRESH_LIFETIME_MS) })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.id', '=', sessionId)
    .where('sessions.generation', '<=', generation)
    .returningAll('users')
    .executeTakeFirst();
  if (!user) {
    // Two holders have used this session's tokens, and there is no telling which is the thief.
    await endSession(context, sessionId);
    return signedOut();
  }
  return presentSession(context, user, { sessionId, generation });
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionsOf({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function forgetExpiredSessions({ db, now }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', new Date(now)).execute();
}

async function presentSession(
  { tokens, now }: Context,
  user: UserRow,
  claims: RefreshClaims,
): Promise<Session> {
  const { id: userId, institutionId, role } = user;
  return {
    accessToken: await tokens.signAccess(
      { userId, institutionId, role, sessionId: claims.sessionId },
      now,
    ),
    refreshToken: await tokens.signRefresh(claims, now),
    sessionSecret: tokens.sessionSecret(claims.sessionId),
    user: presentUser(user),
  };
}
