import { runOnce } from 'graphile-worker';
import { jobLogger } from '../../server/src/jobs/jobLogger';
import { MAIL_TASK, deliverMail } from '../../server/src/mail/outbox';
import type { Services } from '../../server/src/services';
import type { World } from './world';

/** Gives each mail that is due one try. */
export async function sendQueuedMail(services: Services) {
  await runOnce({
    pgPool: services.pool,
    logger: jobLogger(services.logger),
    noHandleSignals: true,
    taskList: { [MAIL_TASK]: payload => deliverMail(services, payload) },
  });
  // The runner returns before it has recorded how its last job ended.
  const running =
    'select from graphile_worker.jobs where task_identifier = $1 and locked_at is not null';
  while ((await services.pool.query(running, [MAIL_TASK])).rowCount) {}
}

/** The code in the newest mail to this address. */
export async function mailedCode(world: World, address: string) {
  await sendQueuedMail(world.services);
  const newest = world.inbox.received.filter(({ to }) => to === address).at(-1);
  const code = newest?.text.match(/^[A-Z0-9]{6}$/m)?.[0];
  if (!code) {
    throw new Error(`No code was mailed to ${address}`);
  }
  return code;
}
