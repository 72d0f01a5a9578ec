import fastify from 'fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { handlers } from './handlers';
import { mountHealthChecks } from './health';
import type { Services } from './services';
import { mountTransport, refusePlainly } from './transport/transport';

export function createApp(
  services: Services,
  { trustProxy }: Pick<FastifyServerOptions, 'trustProxy'> = {},
): FastifyInstance {
  const app = fastify({
    trustProxy,
    frameworkErrors: (_error, _request, reply) => refusePlainly(reply, 'decrypt_failed'),
  });
  mountHealthChecks(app, services.pool);
  mountTransport(app, services, handlers);
  return app;
}
