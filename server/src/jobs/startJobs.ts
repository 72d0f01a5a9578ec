import { parseCronItems, run } from 'graphile-worker';
import type { Runner } from 'graphile-worker';
import { forgetExpiredLimits } from '../accounts/rateLimits';
import { closeAbandonedAttempts } from '../attempts/abandoned';
import { MAIL_TASK, deliverMail } from '../mail/outbox';
import { contextNow } from '../services';
import type { Services } from '../services';
import { forgetExpiredSessions } from '../sessions/sessions';
import { forgetOldOperations } from '../transport/onceOnly';
import { jobLogger } from './jobLogger';

/** A worker exits if the database drops out as it finishes a job; by default the rest then stop too. */
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceLostWorkers',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

/** Every process may run this: the queue in PostgreSQL gives each job to one of them. */
export async function startJobs(services: Services): Promise<Runner> {
  const runner = await run({
    pgPool: services.pool,
    logger: jobLogger(services.logger),
    concurrency: 3,
    noHandleSignals: true,
    preset: { plugins: [replaceLostWorkers] },
    taskList: {
      [MAIL_TASK]: payload => deliverMail(services, payload),
      close_abandoned: () => closeAbandonedAttempts(contextNow(services)),
      async tidy() {
        for (const forget of [forgetOldOperations, forgetExpiredSessions, forgetExpiredLimits]) {
          await forget(contextNow(services));
        }
      },
    },
    parsedCronItems: parseCronItems([
      {
        task: 'close_abandoned',
        match: '* * * * *',
        options: { jobKey: 'close_abandoned', backfillPeriod: 0 },
      },
      { task: 'tidy', match: '17 * * * *', options: { jobKey: 'tidy', backfillPeriod: 0 } },
    ]),
  });
  // Deadlines may have passed while no server was running.
  await runner.addJob('close_abandoned', {}, { jobKey: 'close_abandoned' });
  return runner;
}
