import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  ApiError,
  PLAIN_STATUS_BY_CODE,
  plainErrorText,
  sizeLimitOf,
} from '../../../core/contract';
import type { PlainErrorCode } from '../../../core/contract';
import {
  ENVELOPE_HEADER,
  KEY_ID_HEADER,
  openRequest,
  sealReply,
  travelsInHeader,
} from '../../../core/envelope';
import type { ReplyPlaintext } from '../../../core/envelope';
import { contextNow } from '../services';
import type { Services } from '../services';
import { dispatch } from './dispatch';
import type { OpenedRequest } from './dispatch';
import type { Handler } from './handler';
import { nodeCipher } from './nodeCrypto';

/** For each route apart, so that a rush to sign in cannot crowd out saves. */
const MOST_UNDER_WAY = 500;

/** The only place where the API meets HTTP. Handlers never see a request or a reply. */
export function mountTransport(
  app: FastifyInstance,
  services: Services,
  handlers: Handler[],
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));

  for (const handler of handlers) {
    let underWay = 0;
    app.route({
      method: handler.route.method,
      url: handler.route.path,
      bodyLimit: sizeLimitOf(handler.route),
      exposeHeadRoute: false,
      async handler(request, reply) {
        if (underWay >= MOST_UNDER_WAY) {
          return refusePlainly(reply, 'overloaded');
        }
        underWay += 1;
        return exchange(services, handler, request, reply).finally(() => (underWay -= 1));
      },
    });
  }
  app.setNotFoundHandler((request, reply) => exchange(services, undefined, request, reply));

  // Only a request that was never opened gets here.
  app.setErrorHandler((error: FastifyError, _request, reply) =>
    refusePlainly(reply, error.statusCode === 413 ? 'too_large' : 'decrypt_failed'),
  );
}

export function refusePlainly(reply: FastifyReply, code: PlainErrorCode): FastifyReply {
  return send(reply, PLAIN_STATUS_BY_CODE[code], plainErrorText(code));
}

async function exchange(
  services: Services,
  handler: Handler | undefined,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { headers, method, url: path } = request;
  const keyId = headers[KEY_ID_HEADER];
  const key = services.keys.find(({ id }) => id === keyId);
  if (!key) {
    return refusePlainly(reply, keyId ? 'unknown_key' : 'decrypt_failed');
  }

  const binding = {
    method,
    path,
    bearerToken: headers.authorization?.replace(/^Bearer /i, '') ?? '',
  };
  const envelopeText = String(travelsInHeader(method) ? headers[ENVELOPE_HEADER] : request.body);
  const { plaintext, requestKey } = await openRequest(nodeCipher, key, binding, envelopeText);

  const params = request.params as Record<string, string>;
  const [status, outcome] = await outcomeOf(services, handler, {
    ...binding,
    plaintext,
    params,
    networkAddress: request.ip,
  });
  const envelope = await sealReply(nodeCipher, requestKey, status, {
    serverTime: services.clock.now(),
    ...outcome,
  });
  return send(reply, status, JSON.stringify(envelope));
}

async function outcomeOf(
  services: Services,
  handler: Handler | undefined,
  request: OpenedRequest,
): Promise<[status: number, outcome: Omit<ReplyPlaintext, 'serverTime'>]> {
  try {
    return [200, { body: await dispatch(contextNow(services), handler, request) }];
  } catch (error) {
    if (error instanceof ApiError) {
      return [error.status, { error: error.toJson() }];
    }
    services.logger.error(
      { err: error, method: request.method, route: handler?.route.path },
      'A request failed',
    );
    return [
      500,
      { error: new ApiError('internal', 'The server had a problem. Please try again.').toJson() },
    ];
  }
}

function send(reply: FastifyReply, status: number, json: string): FastifyReply {
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(json);
}
