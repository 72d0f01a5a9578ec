import closeWithGrace from 'close-with-grace';
import { join } from 'node:path';
import { createApp } from '../app';
import { createFaceMatcher } from '../face/createFaceMatcher';
import { startJobs } from '../jobs/startJobs';
import { createLogger } from '../logger';
import { createSmtpMailer } from '../mail/mailer';
import { createServices } from '../services';
import { openDatabase } from './openDatabase';
import { readSettings, serverSettings } from './settings';

/** A hall connects all at once; Node's default of 511 would reset many of them. */
const LISTEN_BACKLOG = 16_384;
const SHUTDOWN_LIMIT_MS = 20_000;

export async function serve(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const services = createServices({
    logger,
    pool: await openDatabase(settings.DATABASE_URL, logger, settings.DATABASE_CONNECTIONS),
    keys: settings.KEYS_DIR,
    rootSecret: settings.ROOT_SECRET,
    clock: Date,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    faceMatcher: createFaceMatcher({
      modelsDirectory: join(__dirname, 'models'),
      workerFile: join(__dirname, 'faceWorker.js'),
      workers: settings.FACE_WORKERS,
    }),
  });
  const jobs = await startJobs(services);
  const app = createApp(services, { trustProxy: settings.TRUSTED_PROXIES });

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
    await Promise.all([jobs.stop(), services.faceMatcher.close()]);
    await services.pool.end();
  });

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG })
    .catch((error: Error) => {
      throw new Error(`HOST and PORT: cannot listen there (${error.message})`);
    });
  logger.info({ url, keyIds: services.keys.map(({ id }) => id) }, 'Listening');
}
