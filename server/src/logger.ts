import { pino } from 'pino';
import type { DestinationStream, Level, Logger } from 'pino';

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutValues } }, destination);
}

/** An error's message and fields can quote what a user sent, so only its kind and place are kept. */
function withoutValues({ name, code, stack = '' }: NodeJS.ErrnoException): object {
  return {
    name,
    code,
    stack: stack.split('\n').filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line)),
  };
}
