import { ApiError } from '../../../core/contract';
import { TransportError, describeFailure } from '../api/failures';
import type { TimePort } from '../ports';
import type { AnswerBook } from './answerBook';
import { retryDelayMs } from './backoff';
import { Deliveries } from './deliveries';
import { isWaitingForOtherDevice } from './selectors';
import type { EngineDependencies, SittingState } from './types';

const SLOW_CALL_MS = 4000;
const OTHER_DEVICE_POLL_MS = 10_000;
/** How long typing gathers before it is sent. */
export const GATHER_MS = 3000;

/** Decides when to send: one call in flight, and never giving up. */
export class Courier {
  private readonly time: TimePort;
  private readonly deliveries: Deliveries;
  private running = false;
  private sending = false;
  private failures = 0;
  /** On the monotonic clock. */
  private dueAt = Infinity;
  private cancelTimer: (() => void) | undefined;

  constructor(
    dependencies: EngineDependencies,
    private readonly book: AnswerBook,
  ) {
    this.time = dependencies.ports.time;
    this.deliveries = new Deliveries(dependencies, book);
  }

  start(): void {
    this.running = true;
    this.sendNow();
  }

  stop(): void {
    this.running = false;
    this.cancelTimer?.();
  }

  /** Leaves a backoff to run its course: a struggling server needs no call for each tap. */
  sendWithin(delayMs: number): void {
    if (this.failures === 0) {
      this.plan(delayMs);
    }
  }

  sendNow(): void {
    this.failures = 0;
    this.plan(0);
  }

  private plan(delayMs: number): void {
    const now = this.time.monotonic();
    this.dueAt = Math.min(this.dueAt, now + delayMs);
    this.cancelTimer?.();
    if (this.running && !this.sending) {
      this.cancelTimer = this.time.after(Math.max(this.dueAt - now, 0), () => this.send());
    }
  }

  private async send(): Promise<void> {
    this.dueAt = Infinity;
    const deliver = this.deliveries.next();
    if (!deliver) {
      return;
    }
    const { state } = this.book;
    this.sending = true;
    const cancelSlowWarning = this.time.after(SLOW_CALL_MS, () => {
      // A slow log must not count: coming back online is logged in its turn.
      if (isAnythingUrgent(state.getState())) {
        state.setState({ offline: true });
      }
    });
    try {
      await this.book.flush();
      await deliver();
      this.failures = 0;
      state.setState({ offline: false, refusal: null });
    } catch (error) {
      this.failures += 1;
      this.book.mayBeStale = true;
      this.dueAt = Infinity;
      const offline = mayPass(error);
      state.setState({ offline, refusal: offline ? null : describeFailure(error) });
    }
    cancelSlowWarning();
    this.sending = false;
    if (this.deliveries.next()) {
      const pause = pauseBetweenCalls(state.getState());
      this.plan(this.failures > 0 ? retryDelayMs(this.failures, this.time.jitter()) : pause);
    }
  }
}

function isAnythingUrgent(state: SittingState): boolean {
  return state.handIn ? !isWaitingForOtherDevice(state) : state.tally.unsent > 0;
}

function pauseBetweenCalls(state: SittingState): number {
  if (isWaitingForOtherDevice(state)) {
    return OTHER_DEVICE_POLL_MS;
  }
  return state.handIn ? 0 : GATHER_MS;
}

function mayPass(error: unknown): boolean {
  if (error instanceof TransportError) {
    return error.kind === 'offline' || error.kind === 'insecure';
  }
  return error instanceof ApiError && (error.isPassing || error.code === 'clock_skew');
}
