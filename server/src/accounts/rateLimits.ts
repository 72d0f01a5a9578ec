import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../../core/contract';
import { MAX_CANDIDATES, MINUTE_MS } from '../../../core/rules/limits';
import { counted } from '../../../core/text/words';
import type { Context } from '../services';
import type { CodePurpose } from './tables';

interface Limit {
  points: number;
  minutes: number;
  wayOut?: string;
}

const OR_RESET = ', or reset your password';

export const RATE_LIMITS = {
  /** For one account from one network. */
  passwordGuesses: { points: 10, minutes: 15, wayOut: OR_RESET },
  /** For one account from all networks. Past it, each network gets only `FIRST_GUESSES`. */
  laterPasswordGuesses: { points: 30, minutes: 15, wayOut: OR_RESET },
  codeGuesses: { points: 5, minutes: 15 },
  codeMails: { points: 5, minutes: 60 },
  /** Every candidate of the largest test may be behind one address, and mistype. */
  network: { points: 5 * MAX_CANDIDATES, minutes: 60 },
};

export const FIRST_GUESSES = 2;

/** Limits take a connection of their own, so they run before a write's transaction. */
type Request = Context & { networkAddress: string };

/**
 * A guess is counted before it is checked, or parallel ones would all get through; the returned
 * function forgives the count. A new password starts a new count.
 */
export async function limitPasswordGuesses(
  request: Request,
  email: string,
  passwordHash: string | null | undefined,
): Promise<() => Promise<unknown>> {
  const guesses = counter(request, 'passwordGuesses', email, passwordHash, networkOf(request));
  if ((await guesses.spend()) > FIRST_GUESSES) {
    await counter(request, 'laterPasswordGuesses', email, passwordHash).spend();
  }
  await limitNetwork(request);
  return guesses.forgive;
}

/** Counted by address, whether or not it has an account, and whichever code is current. */
export async function limitCodes(
  request: Request,
  limit: 'codeGuesses' | 'codeMails',
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await counter(request, limit, purpose, email).spend();
  await limitNetwork(request);
}

export async function limitNetwork(request: Request): Promise<void> {
  await counter(request, 'network', networkOf(request)).spend();
}

export async function forgetExpiredLimits({ db, now }: Context): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', now).execute();
}

function counter(
  { pool, secrets }: Context,
  limit: keyof typeof RATE_LIMITS,
  ...subject: unknown[]
): { spend(): Promise<number>; forgive(): Promise<unknown> } {
  const { points, minutes, wayOut = '' }: Limit = RATE_LIMITS[limit];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points,
    duration: minutes * 60,
  });
  const key = secrets.digest('rate limit', limit, ...subject).toString('base64url');
  return {
    spend: async () =>
      (await limiter.consume(key).catch(rejection => refuse(rejection, wayOut))).consumedPoints,
    forgive: () => limiter.delete(key),
  };
}

function refuse(rejection: unknown, wayOut: string): never {
  if (!(rejection instanceof RateLimiterRes)) {
    throw rejection;
  }
  const wait = counted(Math.max(Math.ceil(rejection.msBeforeNext / MINUTE_MS), 1), 'minute');
  throw new ApiError(
    'rate_limited',
    `There have been too many tries. Try again in ${wait}${wayOut}.`,
  );
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf({ networkAddress }: Request): string {
  if (!ipaddr.isValid(networkAddress)) {
    return 'unknown';
  }
  return ipaddr.process(networkAddress).toByteArray().slice(0, 8).join();
}
