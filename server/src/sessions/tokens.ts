import { SignJWT, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Role } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import type { Secrets } from '../secrets';

export const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_LIFETIME_MS = 30 * 24 * 60 * MINUTE_MS;

export interface Caller {
  userId: string;
  institutionId: string;
  role: Role;
  sessionId: string;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

interface Access {
  caller: Caller;
  sessionSecret: string;
  expiresAt: number;
}

type Kind = 'access' | 'refresh';

/** Tokens are signed and the session secret derived, so the database holds nothing to steal. */
export class Tokens {
  // A phone presents one token for every save over 15 minutes; its signature is checked once.
  private readonly verified = new LRUCache<string, Access>({ max: 20_000 });

  constructor(private readonly secrets: Secrets) {}

  sessionSecret(sessionId: string): string {
    return this.secrets.digest('session secret', sessionId).toString('base64url');
  }

  signAccess(caller: Caller, now: number): Promise<string> {
    return this.sign('access', caller, now + ACCESS_LIFETIME_MS);
  }

  signRefresh(claims: RefreshClaims, now: number): Promise<string> {
    return this.sign('refresh', claims, now + REFRESH_LIFETIME_MS);
  }

  async readAccess(token: string, now: number): Promise<Access | undefined> {
    const known = this.verified.get(token);
    if (known) {
      return now < known.expiresAt ? known : undefined;
    }
    const claims = await this.verify<Caller>('access', token, now);
    if (!claims) {
      return undefined;
    }
    const { exp, ...caller } = claims;
    const access = {
      caller,
      sessionSecret: this.sessionSecret(caller.sessionId),
      expiresAt: exp * 1000,
    };
    this.verified.set(token, access);
    return access;
  }

  readRefresh(token: string, now: number): Promise<RefreshClaims | undefined> {
    return this.verify<RefreshClaims>('refresh', token, now);
  }

  private sign(kind: Kind, claims: object, expiresAt: number): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(expiresAt))
      .sign(this.keyFor(kind));
  }

  private async verify<Claims>(
    kind: Kind,
    token: string,
    now: number,
  ): Promise<(Claims & { exp: number }) | undefined> {
    try {
      const options = { algorithms: ['HS256'], currentDate: new Date(now) };
      return (await jwtVerify<Claims & { exp: number }>(token, this.keyFor(kind), options)).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return undefined;
      }
      throw error;
    }
  }

  private keyFor(kind: Kind): Uint8Array {
    return new Uint8Array(this.secrets.digest('token key', kind));
  }
}
