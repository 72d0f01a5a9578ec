import { ApiError, isApiError, isOnceOnly, pathFor, routes } from '../../../core/contract';
import type { InputOf, ReplyOf, Route, Session } from '../../../core/contract';
import type { SessionKeeper } from '../sessionKeeper';
import { TransportError } from './failures';
import type { Message, SecureChannel } from './secureChannel';

type Request = Omit<Message, 'credentials'>;

/** Calls the contract's routes as whoever is signed in. */
export class Api {
  private refreshing: Promise<void> | undefined;
  /** The latest write, until its outcome is known. Asking for it again is a retry. */
  private unsettled: { content: string; opId: string } | undefined;

  constructor(
    private readonly channel: Pick<SecureChannel, 'send'>,
    private readonly sessions: SessionKeeper,
    private readonly newId: () => string,
  ) {}

  async call<R extends Route>(route: R, input: InputOf<R>): Promise<ReplyOf<R>> {
    const request = { route, path: pathFor(route, input), body: input.body };
    const reply = isOnceOnly(route)
      ? await this.sendOnce(request)
      : await this.send({ ...request, opId: route.method === 'GET' ? undefined : this.newId() });
    return parseReply(route, reply);
  }

  private async sendOnce(request: Omit<Request, 'opId'>): Promise<unknown> {
    const content = JSON.stringify([
      this.sessions.current?.user.id,
      request.route.method,
      request.path,
      request.body,
    ]);
    const operation =
      this.unsettled?.content === content ? this.unsettled : { content, opId: this.newId() };
    this.unsettled = operation;
    let settled = true;
    try {
      return await this.send({ ...request, opId: operation.opId });
    } catch (error) {
      settled = error instanceof ApiError && !error.isPassing;
      throw error;
    } finally {
      if (settled && this.unsettled === operation) {
        this.unsettled = undefined;
      }
    }
  }

  private async send(request: Request): Promise<unknown> {
    if (request.route.access === 'public') {
      return this.channel.send({ ...request, credentials: undefined });
    }
    const session = this.sessions.current;
    try {
      return await this.channel.send({ ...request, credentials: this.latestOf(session) });
    } catch (error) {
      if (!session || !isApiError(error, 'unauthenticated')) {
        throw error;
      }
      return this.refreshAndResend(request, session);
    }
  }

  private async refreshAndResend(request: Request, refused: Session): Promise<unknown> {
    try {
      if (this.latestOf(refused).accessToken === refused.accessToken) {
        this.refreshing ??= this.refresh(refused).finally(() => (this.refreshing = undefined));
        await this.refreshing;
      }
      return await this.channel.send({ ...request, credentials: this.latestOf(refused) });
    } catch (error) {
      if (
        isApiError(error, 'unauthenticated') &&
        this.sessions.current?.sessionSecret === refused.sessionSecret
      ) {
        await this.sessions.end('expired');
      }
      throw error;
    }
  }

  private async refresh({ refreshToken }: Session): Promise<void> {
    const route = routes.refresh;
    const reply = await this.send({
      route,
      path: route.path,
      body: { refreshToken },
      opId: this.newId(),
    });
    await this.sessions.renew(parseReply(route, reply));
  }

  /** A call begun in one session is never finished in another, which may be someone else's. */
  private latestOf(session: Session | null): Session {
    const { current } = this.sessions;
    if (!current || current.sessionSecret !== session?.sessionSecret) {
      throw new ApiError('unauthenticated', 'Please sign in again.');
    }
    return current;
  }
}

function parseReply<R extends Route>(route: R, reply: unknown): ReplyOf<R> {
  const parsed = route.reply.safeParse(reply);
  if (!parsed.success) {
    throw new TransportError('outdated');
  }
  return parsed.data as ReplyOf<R>;
}
