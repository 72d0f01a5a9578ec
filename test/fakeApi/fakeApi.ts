import { webcrypto } from 'node:crypto';
import { ApiError, isOnceOnly, plainErrorText, routes } from '../../core/contract';
import type { Role, Route } from '../../core/contract';
import {
  ENVELOPE_HEADER,
  openRequest,
  requestPlaintextSchema,
  sealReply,
  webCipher,
} from '../../core/envelope';
import type { RequestBinding } from '../../core/envelope';
import { DEV_PRIVATE_KEY } from '../../dev/devKeys';
import { DEV_PASSWORD } from '../../dev/logins';
import { importUnwrappingKey } from '../../server/src/transport/nodeCrypto';
import type { HttpPort, HttpRequest } from '../../src/services/ports';
import { accountHandlers, addUser, refuse } from './accounts';
import { adminHandlers } from './admin';
import { attemptHandlers } from './attempts';
import type { Records } from './records';

type RouteName = keyof typeof routes;
type Fault = 'unreachable' | 401 | 423 | 500 | { delayMs: number };

const handlers: Record<string, (call: any) => unknown> = {
  ...accountHandlers,
  ...attemptHandlers,
  ...adminHandlers,
};
const CODE_BY_STATUS = { 401: 'unauthenticated', 423: 'proctor_locked', 500: 'internal' } as const;
const cipher = webCipher(webcrypto);
const key = importUnwrappingKey(DEV_PRIVATE_KEY);

/** The API in memory, in real envelopes under the dev key. Hand it in as the HTTP port. */
export class FakeApi implements HttpPort {
  private readonly records: Records = { users: [], sessions: [], tests: [], attempts: [] };
  private readonly faults = new Map<string, Fault[]>();
  private readonly outcomes = new Map<string | undefined, Promise<unknown>>();

  addUser(role: Role) {
    const email = `${role}${this.records.users.length}@ridgeway.test`;
    return addUser(this.records, { role, email, password: DEV_PASSWORD, emailConfirmed: true });
  }

  /** The route's next calls meet these, one each. */
  misbehave(name: RouteName, ...faults: Fault[]) {
    this.faults.set(name, faults);
  }

  async send({ method, path, headers, body }: HttpRequest) {
    const binding = {
      method,
      path,
      bearerToken: headers.authorization?.slice('Bearer '.length) ?? '',
    };
    const opened = await openRequest(cipher, key, binding, body ?? headers[ENVELOPE_HEADER]).catch(
      () => undefined,
    );
    if (!opened) {
      return { status: 400, body: plainErrorText('decrypt_failed') };
    }
    const { status, ...outcome } = await this.answer(binding, opened.plaintext).then(
      reply => ({ status: 200, body: reply }),
      error =>
        error instanceof ApiError
          ? { status: error.status, error: error.toJson() }
          : Promise.reject(error),
    );
    const envelope = await sealReply(cipher, opened.requestKey, status, {
      serverTime: Date.now(),
      ...outcome,
    });
    return { status, body: JSON.stringify(envelope) };
  }

  private async answer(binding: RequestBinding, plaintext: unknown) {
    const { name, route, params } = match(binding);
    await suffer(this.faults.get(name)?.shift());
    const { opId, sessionSecret, body } = requestPlaintextSchema.parse(plaintext);
    const user = this.records.sessions.find(
      session =>
        session.accessToken === binding.bearerToken && session.sessionSecret === sessionSecret,
    )?.user;
    if (
      route.access !== 'public' &&
      !route.access.includes(user?.role ?? refuse('unauthenticated'))
    ) {
      refuse('forbidden');
    }
    const run = async () => {
      const parsed = route.body && (route.body.safeParse(body).data ?? refuse('invalid_request'));
      return route.reply.parse(
        handlers[name]({ ...params, body: parsed, user, records: this.records, now: Date.now() }),
      );
    };
    if (isOnceOnly(route) && !this.outcomes.has(opId)) {
      this.outcomes.set(opId, run());
    }
    return this.outcomes.get(opId) ?? run();
  }
}

function match({ method, path }: RequestBinding) {
  for (const [name, route] of Object.entries<Route>(routes)) {
    const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (found && route.method === method && name in handlers) {
      return { name, route, params: found.groups };
    }
  }
  return refuse('not_found');
}

async function suffer(fault?: Fault) {
  if (fault === 'unreachable') {
    throw new Error('Unreachable');
  }
  return typeof fault === 'number'
    ? refuse(CODE_BY_STATUS[fault])
    : fault && new Promise(resolve => setTimeout(resolve, fault.delayMs));
}
