import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

/** For load balancers, which hold no key. These are the only replies that are not envelopes or refusals. */
export function mountHealthChecks(app: FastifyInstance, pool: Pool): void {
  app.get('/healthz', async () => ({ status: 'alive' }));
  app.get('/readyz', (_request, reply) =>
    pool.query('select').then(
      () => ({ status: 'ready' }),
      () => reply.code(503).send({ status: 'no database' }),
    ),
  );
}
