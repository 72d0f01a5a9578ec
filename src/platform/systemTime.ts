import type { TimePort } from '../services/ports';

declare const performance: { now(): number };

export const systemTime: TimePort = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  jitter: Math.random,
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
