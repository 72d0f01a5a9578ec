import type { StoragePort } from '../ports';
import { eraseSitting } from './storedSitting';

/** Writes values under one prefix, in order. What fails to be written waits for the next flush. */
export class WriteBuffer {
  private unwritten: Record<string, string> = {};
  private lastWrite: Promise<void> = Promise.resolve();
  private erased = false;

  constructor(
    private readonly storage: StoragePort,
    private readonly prefix: string,
    private readonly onWritten: (succeeded: boolean) => void,
  ) {}

  /** Values put in the same turn of the event loop are written together. */
  put(key: string, value: unknown): void {
    this.unwritten[this.prefix + key] = JSON.stringify(value);
    void this.flush();
  }

  /** Resolves when all that was put has been written, or has failed to be. */
  flush(): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.writeUnwritten());
    return this.lastWrite;
  }

  async erase(): Promise<void> {
    this.erased = true;
    await this.lastWrite;
    await eraseSitting(this.storage, this.prefix);
  }

  private async writeUnwritten(): Promise<void> {
    const entries = this.unwritten;
    if (this.erased || Object.keys(entries).length === 0) {
      return;
    }
    this.unwritten = {};
    try {
      await this.storage.setMany(entries);
      this.onWritten(true);
    } catch {
      this.unwritten = { ...entries, ...this.unwritten };
      this.onWritten(false);
    }
  }
}
