import closeWithGrace from 'close-with-grace';
import type { Plugin } from 'vite';
import { createApp } from '../server/src/app';
import { createPool } from '../server/src/database/database';
import { migrate } from '../server/src/database/migrate';
import { startJobs } from '../server/src/jobs/startJobs';
import { createLogger } from '../server/src/logger';
import { createSmtpMailer } from '../server/src/mail/mailer';
import { contextNow, createServices } from '../server/src/services';
import { importUnwrappingKey } from '../server/src/transport/nodeCrypto';
import { DEV_DATABASE_URL, createDatabaseIfMissing } from './databases';
import { DEV_PRIVATE_KEY, DEV_ROOT_SECRET } from './devKeys';
import { createSourceFaceMatcher } from './faceMatcher';
import { openInbox } from './inbox';
import { DEV_PROCTOR_CODE, logins } from './logins';
import { seed } from './seed/seed';
import { VITE_CONFIG_FILE, apiProxy } from './viteSetup';

async function main(): Promise<void> {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const logger = createLogger('warn');
  const pool = createPool(DEV_DATABASE_URL, logger);
  await migrate(pool, logger);

  const inbox = await openInbox();
  const services = createServices({
    pool,
    logger,
    keys: [importUnwrappingKey(DEV_PRIVATE_KEY)],
    rootSecret: DEV_ROOT_SECRET,
    clock: Date,
    mailer: createSmtpMailer(inbox.smtpUrl, 'Ridgeway College <exams@ridgeway.test>'),
    faceMatcher: createSourceFaceMatcher(),
  });
  await seed(contextNow(services));
  const apiUrl = await createApp(services).listen({ host: '127.0.0.1', port: 4000 });
  const jobs = await startJobs(services);
  closeWithGrace(() => jobs.stop());

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG_FILE,
    server: { port: 5173, strictPort: true, proxy: apiProxy(apiUrl) },
    plugins: [serveJson('/dev/mail', inbox.received)],
  });
  await vite.listen();

  console.log(`\nQuillseal is at ${vite.resolvedUrls?.local[0]} and its API at ${apiUrl}\n`);
  console.table(logins, ['role', 'email', 'password']);
  console.log(`The sample tests’ proctor code is ${DEV_PROCTOR_CODE}.`);
}

function serveJson(path: string, value: unknown): Plugin {
  return {
    name: `serve ${path}`,
    configureServer({ middlewares }) {
      middlewares.use(path, (_request, response) =>
        response.setHeader('content-type', 'application/json').end(JSON.stringify(value)),
      );
    },
  };
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
