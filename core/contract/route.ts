import type { z } from 'zod';

export const ROLES = ['candidate', 'proctor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const KIB = 1024;
const MIB = 1024 * KIB;

/** The most bytes that a request's envelope may take. */
export const SIZE_LIMITS = { auth: 16 * KIB, usual: MIB, photo: 4 * MIB, paper: 8 * MIB } as const;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` stands for a UUID. */
  path: string;
  access: 'public' | readonly Role[];
  size?: keyof typeof SIZE_LIMITS;
  /** A write whose items carry their own ids, so that repeating it is harmless. */
  repeatable?: true;
  body?: z.ZodType;
  /** An allow-list: the server drops whatever it does not name. */
  reply: z.ZodType;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type BodyOf<R extends Route> = R extends { body: infer Schema } ? z.output<Schema> : unknown;
export type ReplyOf<R extends Route> = z.output<R['reply']>;

/** What a caller supplies: the path's ids by name, and `body` where the route has one. */
export type InputOf<R extends Route> = ParamsOf<R> &
  (R extends { body: infer Schema } ? { body: z.input<Schema> } : { body?: unknown });

export function pathFor(route: Route, params: Record<string, unknown>): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => String(params[name]));
}

export function sizeLimitOf(route: Route): number {
  return SIZE_LIMITS[route.size ?? 'usual'];
}

/** Whether the server records the call's `opId` with its outcome. */
export function isOnceOnly(route: Route): boolean {
  return route.method !== 'GET' && !route.repeatable;
}
