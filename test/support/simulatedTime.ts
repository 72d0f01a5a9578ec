import { setImmediate as nextTurn } from 'node:timers/promises';

/** Time that passes only when told to, and never while real work is under way. */
export class SimulatedTime {
  private instant = Date.now();
  private timers: { at: number; run: () => void }[] = [];
  private readonly underWay = new Set<Promise<unknown>>();

  now = () => this.instant;

  after(delayMs: number, run: () => void) {
    const timer = { at: this.instant + Math.ceil(delayMs), run };
    this.timers = [...this.timers, timer].sort((left, right) => left.at - right.at);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  sleep(delayMs: number) {
    return new Promise<void>(resolve => this.after(delayMs, resolve));
  }

  /** Holds time still until this real work has finished. */
  track<Value>(work: Promise<Value>): Promise<Value> {
    this.underWay.add(work);
    return work.finally(() => this.underWay.delete(work));
  }

  async pass(milliseconds: number) {
    const until = this.instant + milliseconds;
    await this.settle();
    while (this.timers.length > 0 && this.timers[0].at <= until) {
      const timer = this.timers.shift()!;
      this.instant = timer.at;
      timer.run();
      await this.settle();
    }
    this.instant = until;
  }

  async settle() {
    do {
      await Promise.allSettled(this.underWay);
      await nextTurn();
    } while (this.underWay.size > 0);
  }
}
