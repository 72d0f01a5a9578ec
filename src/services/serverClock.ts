import type { StoragePort, TimePort, Unsubscribe } from './ports';

const STORAGE_KEY = 'v1/clock';
/** A disagreement this large is someone setting the clock, not drift or a slow network. */
const JUMP_MS = 30_000;
/** Up to this much too far ahead, the clock waits for the server, so no timer counts upwards. */
const MAX_WAIT_MS = 5000;
/** A checkpoint also covers what is shown until the next one, a second later. */
const CHECKPOINT_LEAD_MS = 1500;

interface Checkpoint {
  wallOffset: number;
  notBefore: number;
}

export interface Exchange {
  sentAt: number;
  settle(serverTime: number): void;
}

/** The server's time, as well as this device can know it. Only the server can turn it back. */
export class ServerClock {
  private monotonicOffset: number;
  private wallOffset = 0;
  private floor = 0;
  private inFront = true;
  private rewinds = 0;
  private jumpUnreported = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly time: TimePort,
    private readonly storage: StoragePort,
  ) {
    this.monotonicOffset = time.wall() - time.monotonic();
  }

  async restore(): Promise<void> {
    const stored = (await this.storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
    if (stored) {
      const { wallOffset, notBefore } = JSON.parse(stored) as Checkpoint;
      this.wallOffset = wallOffset;
      this.moveTo(Math.max(this.byWallClock(), notBefore));
      this.absorbWallClock();
    }
  }

  now(): number {
    return Math.floor(Math.max(this.estimate(), this.floor));
  }

  setInFront(inFront: boolean): void {
    this.absorbWallClock();
    this.inFront = inFront;
    this.announce();
  }

  /** The server read its clock between our sending and now; an estimate that allows this stands. */
  beginExchange(): Exchange {
    const sentAt = Math.floor(this.estimate());
    const rewindsAtSending = this.rewinds;
    return {
      sentAt,
      settle: serverTime => {
        const wasAhead = serverTime < sentAt && rewindsAtSending === this.rewinds;
        if (wasAhead) {
          this.rewinds += 1;
          // The reply may have waited long to be opened, so only the proven error is taken off.
          this.correctTo(this.estimate() - (sentAt - serverTime), sentAt - serverTime);
        } else if (serverTime > this.estimate()) {
          this.correctTo(serverTime, serverTime - this.estimate());
        }
      },
    };
  }

  /** Called each second of an exam, so that a restart cannot win back time already shown. */
  checkpoint(): Promise<void> {
    return this.store(CHECKPOINT_LEAD_MS);
  }

  /** Whether the device's clock has jumped since this was last asked. */
  takeJump(): boolean {
    this.absorbWallClock();
    const jumped = this.jumpUnreported;
    this.jumpUnreported = false;
    return jumped;
  }

  /** Hears whenever the time may have moved other than by passing. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private estimate(): number {
    // The monotonic clock stops while the device sleeps, which it can only do in the background.
    if (!this.inFront) {
      this.moveTo(Math.max(this.time.monotonic() + this.monotonicOffset, this.byWallClock()));
    }
    return this.time.monotonic() + this.monotonicOffset;
  }

  private byWallClock(): number {
    return this.time.wall() + this.wallOffset;
  }

  private moveTo(instant: number): void {
    this.monotonicOffset = instant - this.time.monotonic();
  }

  private absorbWallClock(): void {
    const drift = this.estimate() - this.byWallClock();
    this.jumpUnreported ||= Math.abs(drift) > JUMP_MS;
    this.wallOffset += drift;
  }

  private correctTo(serverTime: number, errorMs: number): void {
    this.absorbWallClock();
    this.floor = errorMs > MAX_WAIT_MS ? 0 : this.now();
    this.jumpUnreported ||= errorMs > JUMP_MS;
    this.moveTo(serverTime);
    this.wallOffset = serverTime - this.time.wall();
    if (errorMs > CHECKPOINT_LEAD_MS) {
      // In an exam the next checkpoint reports a failing disk; outside one the next reply will do.
      this.store(0).catch(() => {});
      this.announce();
    }
  }

  private store(leadMs: number): Promise<void> {
    this.absorbWallClock();
    const checkpoint: Checkpoint = { wallOffset: this.wallOffset, notBefore: this.now() + leadMs };
    return this.storage.setMany({ [STORAGE_KEY]: JSON.stringify(checkpoint) });
  }

  private announce(): void {
    [...this.listeners].forEach(listener => listener());
  }
}
