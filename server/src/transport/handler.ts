import { ApiError } from '../../../core/contract';
import type { BodyOf, ParamsOf, ReplyOf, Route } from '../../../core/contract';
import type { Context } from '../services';
import type { Caller } from '../sessions/tokens';
import { firstOutcome, onceOnly } from './onceOnly';
import type { Operation } from './onceOnly';

/** An opened, authorised and validated request. */
export interface Call<R extends Route> extends Context {
  params: ParamsOf<R>;
  body: BodyOf<R>;
  caller: CallerFor<R['access']>;
  operation: Operation;
  networkAddress: string;
  sentAt: number;
}

type CallerFor<Access> = Access extends 'public' ? undefined : Caller;

export interface SignedInContext extends Context {
  caller: Caller;
}

export interface Handler {
  route: Route;
  /** Its own statement finds out whether the session was revoked, which saves a round trip. */
  checksSession?: true;
  run(call: Call<Route>): Promise<unknown>;
}

type Harmless = Route & ({ method: 'GET' } | { repeatable: true });
type Write = Route & { method: 'POST' | 'PUT' | 'DELETE'; repeatable?: undefined };

/** For reads and repeatable writes. The types let no other route skip the once-only record. */
export function serve<R extends Harmless>(
  route: R,
  run: (call: Call<R>) => Promise<ReplyOf<R>>,
): Handler {
  return handlerFor(route, run);
}

/** `commit` runs in one transaction. Throw a refusal to roll back; return one to commit. */
export function write<R extends Write>(
  route: R,
  commit: (call: Call<R>) => Promise<ReplyOf<R> | ApiError>,
): Handler {
  return handlerFor(route, call => onceOnly(call, commit));
}

/** Slow work, such as hashing or matching a face, goes in `prepare`, outside the transaction. */
export function slowWrite<R extends Write, Prepared>(
  route: R,
  prepare: (call: Call<R>) => Promise<Prepared>,
  commit: (call: Call<R>, prepared: Prepared) => Promise<ReplyOf<R> | ApiError>,
): Handler {
  return handlerFor(route, async call => {
    const first = await firstOutcome<ReplyOf<R>>(call);
    if (first) {
      return first.value;
    }
    const prepared = await prepare(call).catch((error: unknown) =>
      error instanceof ApiError ? error : Promise.reject(error),
    );
    return onceOnly(call, async transaction =>
      prepared instanceof ApiError ? prepared : commit(transaction, prepared),
    );
  });
}

/** Only what `commit` returns is recorded; `present` adds the bulk, afresh for each repeat. */
export function bulkyWrite<R extends Write, Outcome>(
  route: R,
  commit: (call: Call<R>) => Promise<Outcome>,
  present: (call: Call<R>, outcome: Outcome) => Promise<ReplyOf<R>>,
): Handler {
  return handlerFor(route, async call => present(call, await onceOnly(call, commit)));
}

function handlerFor<R extends Route>(
  route: R,
  run: (call: Call<R>) => Promise<ReplyOf<R>>,
): Handler {
  return { route, run: call => run(call as Call<R>) };
}
