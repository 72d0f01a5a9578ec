import type { z } from 'zod';
import { ApiError, idSchema, routes } from '../../../core/contract';
import type { Route } from '../../../core/contract';
import { MAX_CLOCK_SKEW_MS, requestPlaintextSchema } from '../../../core/envelope';
import type { RequestBinding } from '../../../core/envelope';
import type { Context } from '../services';
import { identifyCaller, requireLiveSession } from '../sessions/authenticate';
import type { Caller } from '../sessions/tokens';
import type { Handler } from './handler';

export interface OpenedRequest extends RequestBinding {
  plaintext: unknown;
  params: Record<string, string>;
  networkAddress: string;
}

/** Everything between opening a request and sealing its reply. Returns the reply's body. */
export async function dispatch(
  context: Context,
  handler: Handler | undefined,
  request: OpenedRequest,
): Promise<unknown> {
  const { method, path, params, networkAddress } = request;
  if (!handler) {
    throw notFound();
  }
  const { route } = handler;
  const {
    sentAt,
    opId = '',
    sessionSecret,
    body,
  } = parse(requestPlaintextSchema, request.plaintext);
  if (route !== routes.time && Math.abs(sentAt - context.now) > MAX_CLOCK_SKEW_MS) {
    throw new ApiError('clock_skew', 'This device’s clock is too far from the server’s.');
  }
  const caller = await authorise(context, handler, request.bearerToken, sessionSecret);
  if (route.method !== 'GET' && !opId) {
    throw new ApiError('invalid_request', 'A write needs an opId.', { field: 'opId' });
  }
  const reply = await handler.run({
    ...context,
    caller,
    networkAddress,
    sentAt,
    params: parseIds(params),
    body: parseBody(route, body),
    operation: { opId, userId: caller?.userId, request: [method, path, body] },
  });
  return route.reply.parse(reply);
}

async function authorise(
  context: Context,
  { route, checksSession }: Handler,
  bearerToken: string,
  sessionSecret: string | undefined,
): Promise<Caller | undefined> {
  if (route.access === 'public') {
    return undefined;
  }
  const caller = await identifyCaller(context, bearerToken, sessionSecret);
  if (!checksSession) {
    await requireLiveSession(context, caller);
  }
  if (!route.access.includes(caller.role)) {
    throw new ApiError('forbidden', 'Your account is not allowed to do this.');
  }
  return caller;
}

function parseIds(params: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, text]) => {
      const id = idSchema.safeParse(text).data;
      if (!id) {
        throw notFound();
      }
      return [name, id];
    }),
  );
}

function parseBody(route: Route, body: unknown): unknown {
  return route.body && parse(route.body, body ?? {});
}

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const [issue] = parsed.error.issues;
  throw new ApiError('invalid_request', issue?.message ?? 'The request is not valid.', {
    field: issue?.path.join('.'),
  });
}

function notFound(): ApiError {
  return new ApiError('not_found', 'There is nothing at this address.');
}
