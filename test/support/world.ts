import { createScratchDatabase } from '../../dev/databases';
import { DEV_PRIVATE_KEY, DEV_ROOT_SECRET } from '../../dev/devKeys';
import { createSourceFaceMatcher } from '../../dev/faceMatcher';
import { openInbox } from '../../dev/inbox';
import { insertAssignment, insertTest, insertUser } from '../../dev/seed/records';
import type { NewTest, NewUser } from '../../dev/seed/records';
import type { UserRow } from '../../server/src/accounts/users';
import { createApp } from '../../server/src/app';
import { createPool } from '../../server/src/database/database';
import { migrate } from '../../server/src/database/migrate';
import { startJobs } from '../../server/src/jobs/startJobs';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { contextNow, createServices } from '../../server/src/services';
import type { Dependencies } from '../../server/src/services';
import { openSession } from '../../server/src/sessions/sessions';
import { importUnwrappingKey } from '../../server/src/transport/nodeCrypto';
import { createAxiosHttp } from '../../src/platform/axiosHttp';
import type { ConnectionPorts } from '../../src/services/api/connect';
import { createClient } from './client';

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real server on loopback, with a database, an SMTP inbox and a clock of its own. */
export async function startWorld(overrides: Partial<Dependencies> = {}) {
  const database = await createScratchDatabase();
  const inbox = await openInbox();
  const faceMatcher = createSourceFaceMatcher();
  const cleanups: (() => Promise<unknown>)[] = [
    database.drop,
    inbox.close,
    () => faceMatcher.close(),
  ];
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: line => logLines.push(line) });

  let clockOffset = 0;
  const clock = {
    now: () => Date.now() + clockOffset,
    advance(milliseconds: number) {
      clockOffset += milliseconds;
    },
  };

  /** One more server instance on the same database, sharing no memory with the others. */
  async function addServer(more: Partial<Dependencies> = {}) {
    const pool = createPool(database.url, logger);
    await migrate(pool, logger);
    const services = createServices({
      pool,
      keys: [importUnwrappingKey(DEV_PRIVATE_KEY)],
      rootSecret: DEV_ROOT_SECRET,
      mailer: createSmtpMailer(inbox.smtpUrl, 'exams@ridgeway.test'),
      clock,
      faceMatcher,
      logger,
      ...overrides,
      ...more,
    });
    const app = createApp(services);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    cleanups.push(
      () => pool.end(),
      () => Promise.all([app.close(), app.server.closeAllConnections()]),
    );
    return { app, services, url, http: createAxiosHttp(url) };
  }

  const server = await addServer();
  const context = () => contextNow(server.services);

  /** Signed in as `user`, or a stranger. */
  async function clientFor(user?: UserRow, ports: Partial<ConnectionPorts> = {}) {
    const client = await createClient({ http: server.http, ...ports });
    if (user) {
      await client.sessions.begin(await openSession(context(), user));
    }
    return client;
  }

  return {
    ...server,
    db: server.services.db,
    databaseUrl: database.url,
    clock,
    inbox,
    logLines,
    context,
    addServer,
    clientFor,
    addUser: (user?: NewUser) => insertUser(context(), user),
    addTest: (test: NewTest) => insertTest(context(), test),

    /** A new candidate, assigned to the test and signed in. */
    async enrol(testId: string, details?: NewUser) {
      const user = await insertUser(context(), details);
      const attemptId = await insertAssignment(context(), testId, user.id);
      return { user, attemptId, ...(await clientFor(user)) };
    },

    /** Mail and the closing of abandoned attempts wait for this. */
    async runJobs() {
      const runner = await startJobs(server.services);
      cleanups.push(() => runner.stop());
    },

    async stop() {
      for (const cleanup of cleanups.reverse()) {
        await cleanup();
      }
    },
  };
}
