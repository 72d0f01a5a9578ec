import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { UnwrappingKey } from '../../core/envelope';
import { Admissions } from './attempts/admissions';
import { Papers } from './attempts/papers';
import { RoutineSaves } from './attempts/routineSaves';
import { createDatabase } from './database/database';
import type { Database } from './database/database';
import type { FaceMatcher } from './face/faceMatcher';
import type { Mailer } from './mail/mailer';
import { Secrets } from './secrets';
import { Tokens } from './sessions/tokens';

export interface Clock {
  /** Unix milliseconds. */
  now(): number;
}

/** What an entry point hands in. */
export interface Dependencies {
  pool: Pool;
  keys: UnwrappingKey[];
  rootSecret: string;
  clock: Clock;
  mailer: Mailer;
  faceMatcher: FaceMatcher;
  logger: Logger;
}

export interface Services extends Omit<Dependencies, 'rootSecret'> {
  db: Database;
  secrets: Secrets;
  tokens: Tokens;
  papers: Papers;
  admissions: Admissions;
  routineSaves: RoutineSaves;
}

/** The services at one instant. Inside a transaction, `db` is that transaction. */
export interface Context extends Services {
  now: number;
}

export function createServices({ rootSecret, ...dependencies }: Dependencies): Services {
  const secrets = new Secrets(rootSecret);
  return {
    ...dependencies,
    db: createDatabase(dependencies.pool),
    secrets,
    tokens: new Tokens(secrets),
    papers: new Papers(),
    admissions: new Admissions(),
    routineSaves: new RoutineSaves(dependencies.pool),
  };
}

export function contextNow(services: Services): Context {
  return { ...services, now: services.clock.now() };
}

export function inTransaction<Outer extends Context, Value>(
  context: Outer,
  work: (context: Outer) => Promise<Value>,
): Promise<Value> {
  return context.db.transaction().execute(db => work({ ...context, db }));
}
