import { createStore } from 'zustand/vanilla';
import { ApiError, routes } from '../../../core/contract';
import type { Result, StartedAttempt } from '../../../core/contract';
import type { Unsubscribe } from '../ports';
import { AnswerBook } from './answerBook';
import { Holds } from './holds';
import { isAnyAnswering, stageOf, unsentRevisions } from './selectors';
import { Sitting } from './sitting';
import { readSittings } from './storedSitting';
import type { StoredSitting } from './storedSitting';
import type { EngineDependencies, SittingStage } from './types';

interface DeskState {
  /** By attempt id, for each attempt that this device holds. */
  stages: Record<string, SittingStage>;
  latestResult: Result | null;
}

/** One user's attempts on this device. They run while that user is signed in, and wait otherwise. */
export class ExamDesk {
  readonly state = createStore<DeskState>(() => ({ stages: {}, latestResult: null }));
  private readonly sittings = new Map<string, Sitting>();
  private readonly holds: Holds;
  private restoring: Promise<void> | undefined;
  private stopWatchingLifecycle: Unsubscribe | undefined;

  constructor(
    private readonly dependencies: EngineDependencies,
    private readonly userId: string,
  ) {
    this.holds = new Holds([dependencies.ports.wakeLock, dependencies.ports.foregroundService]);
  }

  /** Picks up what is stored, with no network. Safe to repeat. */
  open(): Promise<void> {
    if (!this.isOpen) {
      this.stopWatchingLifecycle = this.dependencies.ports.lifecycle.subscribe(
        inFront => inFront && this.holds.reassert(),
      );
      this.sittings.forEach(sitting => sitting.resume());
      this.publish();
    }
    return this.restore();
  }

  close(): void {
    this.stopWatchingLifecycle?.();
    this.stopWatchingLifecycle = undefined;
    this.sittings.forEach(sitting => sitting.pause());
    this.publish();
  }

  sitting(attemptId: string): Sitting | undefined {
    return this.sittings.get(attemptId);
  }

  /** What only this device has. */
  unsent(): { answers: number; handIns: number } {
    const states = [...this.sittings.values()].map(sitting => sitting.state.getState());
    return {
      answers: states.flatMap(unsentRevisions).length,
      handIns: states.filter(state => stageOf(state) === 'handing_in').length,
    };
  }

  async start(attemptId: string): Promise<Sitting> {
    const { api, clock, deviceId } = this.dependencies;
    // The server's copy must never overwrite answers that are waiting here.
    await this.restore();
    const held = this.sitting(attemptId);
    if (held) {
      return held;
    }
    const started = await api.call(routes.start, { attemptId, body: { deviceId } });
    // How wrong the clock was before Start is no concern of this attempt.
    clock.takeJump();
    return this.sitting(attemptId) ?? this.begin(freshSitting(started));
  }

  /** Hands in what the server holds, for an attempt whose own phone is gone. */
  async handInWithoutCopy(attemptId: string): Promise<Result> {
    const { api, clock, deviceId } = this.dependencies;
    const { result } = await api.call(routes.submit, {
      attemptId,
      body: { deviceId, auto: true, otherDeviceGone: true, submittedAt: clock.now() },
    });
    if (!result) {
      throw new ApiError('conflict', 'There is still time left in this test.');
    }
    this.state.setState({ latestResult: result });
    return result;
  }

  private get isOpen(): boolean {
    return this.stopWatchingLifecycle !== undefined;
  }

  private restore(): Promise<void> {
    this.restoring ??= readSittings(this.dependencies.ports.storage, this.userId).then(
      stored =>
        stored.forEach(sitting =>
          this.seat(new AnswerBook(this.dependencies, this.userId, sitting)),
        ),
      (error: unknown) => {
        this.restoring = undefined;
        throw error;
      },
    );
    return this.restoring;
  }

  private async begin(fresh: StoredSitting): Promise<Sitting> {
    const book = new AnswerBook(this.dependencies, this.userId, fresh);
    const stored = book.storeWhole(fresh);
    const sitting = this.seat(book);
    await stored;
    return sitting;
  }

  private seat(book: AnswerBook): Sitting {
    const sitting = new Sitting(this.dependencies, book);
    this.sittings.set(sitting.attemptId, sitting);
    sitting.state.subscribe((state, previous) => {
      if (state.result !== previous.result) {
        this.state.setState({ latestResult: state.result });
      }
      if (stageOf(state) !== stageOf(previous)) {
        this.publish();
      }
    });
    if (this.isOpen) {
      sitting.resume();
    }
    this.publish();
    return sitting;
  }

  private publish(): void {
    const stages = Object.fromEntries(
      [...this.sittings].map(([attemptId, sitting]) => [
        attemptId,
        stageOf(sitting.state.getState()),
      ]),
    );
    this.state.setState({ stages });
    this.holds.set(this.isOpen && isAnyAnswering(stages));
  }
}

function freshSitting({ responses, ...attempt }: StartedAttempt): StoredSitting {
  const sitting: StoredSitting = { attempt, answers: {}, timeSpentMs: {}, logs: [], handIn: null };
  for (const revision of responses) {
    sitting.answers[revision.questionId] = { revision, delivery: 'synced' };
    sitting.timeSpentMs[revision.questionId] = revision.timeSpentSec * 1000;
  }
  return sitting;
}
