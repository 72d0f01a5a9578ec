import type { HoldPort } from '../ports';

/** Keeps the device awake and the process alive. */
export class Holds {
  private wanted = false;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly holds: HoldPort[]) {}

  set(wanted: boolean): void {
    if (wanted !== this.wanted) {
      this.wanted = wanted;
      this.reassert();
    }
  }

  /** Android refuses a foreground service from the background. The exam carries on without it. */
  reassert(): void {
    this.lastChange = this.lastChange.then(() =>
      Promise.allSettled(this.holds.map(hold => (this.wanted ? hold.acquire() : hold.release()))),
    );
  }
}
