import { createStore } from 'zustand/vanilla';
import {
  ApiError,
  PLAIN_STATUS_BY_CODE,
  isApiError,
  plainErrorText,
  routes,
  sizeLimitOf,
} from '../../../core/contract';
import type { Route, Session } from '../../../core/contract';
import {
  ENVELOPE_HEADER,
  KEY_ID_HEADER,
  openReply,
  replyPlaintextSchema,
  sealRequest,
  travelsInHeader,
} from '../../../core/envelope';
import type { Cipher, RequestPlaintext, WrappingKey } from '../../../core/envelope';
import type { HttpPort, HttpResponse } from '../ports';
import type { ServerClock } from '../serverClock';
import { TransportError } from './failures';

const DECRYPT_RETRIES = 3;
const TIMEOUT_MS = 20_000;
/** Its reply is the whole paper. */
const START_TIMEOUT_MS = 90_000;
/** A large upload gets as long as it needs at this speed, about that of 2G. */
const SLOWEST_BYTES_PER_MS = 8;

export interface Message {
  route: Route;
  path: string;
  body: unknown;
  opId: string | undefined;
  credentials: Pick<Session, 'accessToken' | 'sessionSecret'> | undefined;
}

interface ChannelDependencies {
  http: HttpPort;
  cipher: Cipher;
  serverKey: WrappingKey;
  clock: Pick<ServerClock, 'beginExchange'>;
}

/** The only place where the app meets HTTP. It believes nothing but an envelope that opens. */
export class SecureChannel {
  /** How often a call has been sent again because an envelope did not open. */
  readonly state = createStore(() => ({ retries: 0 }));

  constructor(private readonly dependencies: ChannelDependencies) {}

  /** Resolves with the reply's body; rejects with an ApiError or a TransportError. */
  async send(message: Message): Promise<unknown> {
    try {
      return await this.sendUntilOpened(message, DECRYPT_RETRIES);
    } catch (error) {
      if (isApiError(error, 'clock_skew')) {
        // The refusal itself has corrected the clock.
        return this.sendUntilOpened(message, DECRYPT_RETRIES);
      }
      throw error;
    }
  }

  private async sendUntilOpened(message: Message, retriesLeft: number): Promise<unknown> {
    try {
      return await this.exchange(message);
    } catch (error) {
      if (!(error instanceof TransportError && error.kind === 'insecure' && retriesLeft > 0)) {
        throw error;
      }
      this.state.setState(({ retries }) => ({ retries: retries + 1 }));
      return this.sendUntilOpened(message, retriesLeft - 1);
    }
  }

  private async exchange(message: Message): Promise<unknown> {
    const { cipher, serverKey, clock } = this.dependencies;
    const { route, path, body, opId, credentials } = message;
    const { sentAt, settle } = clock.beginExchange();

    const binding = { method: route.method, path, bearerToken: credentials?.accessToken ?? '' };
    const plaintext: RequestPlaintext = {
      sentAt,
      opId,
      sessionSecret: credentials?.sessionSecret,
      body,
    };
    const { envelope, requestKey } = await sealRequest(cipher, serverKey, binding, plaintext);

    const response = await this.transmit(message, JSON.stringify(envelope));
    const opened = await openReply(cipher, requestKey, response.status, response.body).catch(() =>
      Promise.reject(explainUnopened(response)),
    );
    const reply = replyPlaintextSchema.parse(opened);
    settle(reply.serverTime);
    if (reply.error) {
      throw ApiError.fromJson(reply.error, response.status);
    }
    return reply.body;
  }

  private async transmit(
    { route, path, credentials }: Message,
    envelopeText: string,
  ): Promise<HttpResponse> {
    const { http, serverKey } = this.dependencies;
    if (envelopeText.length > sizeLimitOf(route)) {
      throw new TransportError('too_large');
    }
    const inHeader = travelsInHeader(route.method);
    const headers: Record<string, string> = {
      [KEY_ID_HEADER]: serverKey.id,
      ...(credentials && { authorization: `Bearer ${credentials.accessToken}` }),
      ...(inHeader ? { [ENVELOPE_HEADER]: envelopeText } : { 'content-type': 'application/json' }),
    };
    const timeoutMs =
      (route === routes.start ? START_TIMEOUT_MS : TIMEOUT_MS) +
      Math.round(envelopeText.length / SLOWEST_BYTES_PER_MS);
    return http
      .send({
        method: route.method,
        path,
        headers,
        body: inHeader ? undefined : envelopeText,
        timeoutMs,
      })
      .catch(() => Promise.reject(new TransportError('offline')));
  }
}

function explainUnopened({ status, body }: HttpResponse): TransportError {
  if (body === plainErrorText('unknown_key')) {
    return new TransportError('outdated');
  }
  if (status === PLAIN_STATUS_BY_CODE.too_large) {
    return new TransportError('too_large');
  }
  // A damaged envelope may no longer be JSON, but a portal's page never has these names.
  const wasEnvelope = /"(wrappedKey|ciphertext)"/.test(body);
  return new TransportError(
    wasEnvelope || body === plainErrorText('decrypt_failed') ? 'insecure' : 'offline',
  );
}
