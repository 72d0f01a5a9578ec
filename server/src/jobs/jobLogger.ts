import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function jobLogger(logger: Logger): JobLogger {
  // The queue's metadata can hold a job's payload, so only the message is passed on.
  return new JobLogger(() => (level, message) => logger[LEVELS[level]](message));
}
