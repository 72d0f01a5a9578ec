import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { LogEntry, Receipt, Result, Revision } from '../../../core/contract';
import { tallyOf } from './selectors';
import { entriesOf, sittingPrefix } from './storedSitting';
import type { Attempt, StoredEntries, StoredSitting } from './storedSitting';
import type { Answer, EngineDependencies, HandIn, SittingState } from './types';
import { WriteBuffer } from './writeBuffer';

/** A crash may cost this much of one question's recorded time. */
const TIME_GRAIN_MS = 5000;

type Change = Partial<Pick<Revision, 'value' | 'updatedAt' | 'markedForReview'>>;

/** One attempt's record. Every change to it goes to the device's storage as it is made. */
export class AnswerBook {
  readonly attempt: Attempt;
  readonly state: StoreApi<SittingState>;
  /** The app has been away or offline, so its clock and its answers may be out of date. */
  mayBeStale = false;
  private readonly writes: WriteBuffer;
  private readonly timeSpentMs: Record<string, number>;
  private logs: LogEntry[];
  private counter: number;

  constructor(
    private readonly dependencies: EngineDependencies,
    userId: string,
    { attempt, answers, timeSpentMs, currentQuestionId = '', logs, handIn }: StoredSitting,
  ) {
    this.attempt = attempt;
    this.timeSpentMs = timeSpentMs;
    this.logs = logs;
    this.counter = Math.max(0, ...Object.values(answers).map(({ revision }) => revision.counter));
    this.state = createStore<SittingState>(() => ({
      currentQuestionId,
      answers,
      tally: tallyOf(answers),
      sectionPhases: {},
      handIn,
      result: null,
      offline: false,
      refusal: null,
      awaitsOtherDevice: false,
      storageFailed: false,
    }));
    this.writes = new WriteBuffer(
      dependencies.ports.storage,
      sittingPrefix(userId, attempt.attemptId),
      succeeded => this.reportWrite(succeeded),
    );
  }

  get unsentLogs(): LogEntry[] {
    return this.logs;
  }

  storeWhole(fresh: StoredSitting): Promise<void> {
    Object.entries(entriesOf(fresh)).forEach(([key, value]) => this.writes.put(key, value));
    return this.flush();
  }

  flush(): Promise<void> {
    return this.writes.flush();
  }

  revise(questionId: string, change: Change): void {
    const { clock, newId } = this.dependencies;
    const { startedAt } = this.attempt;
    // Keeping pace with time means that a number is not used twice even if storing it failed.
    this.counter = Math.max(this.counter + 1, clock.now() - startedAt);
    const revision: Revision = {
      value: null,
      markedForReview: false,
      updatedAt: startedAt,
      ...this.state.getState().answers[questionId]?.revision,
      ...change,
      id: newId(),
      questionId,
      counter: this.counter,
      timeSpentSec: toSeconds(this.timeSpentMs[questionId] ?? 0),
    };
    this.setAnswers([{ revision, delivery: 'unsent' }]);
  }

  /** A receipt for a revision that has since been replaced changes nothing. */
  acknowledge(receipts: Receipt[]): void {
    const statusById = new Map(receipts.map(({ id, status }) => [id, status]));
    const settled = Object.values(this.state.getState().answers).flatMap(
      ({ revision }): Answer[] => {
        const status = statusById.get(revision.id);
        return status ? [{ revision, delivery: status === 'stored' ? 'synced' : 'refused' }] : [];
      },
    );
    this.setAnswers(settled);
  }

  /** Takes over what was answered on another device, or never reached this one's storage. */
  adopt(revisions: Revision[]): void {
    const { answers } = this.state.getState();
    this.counter = Math.max(this.counter, ...revisions.map(({ counter }) => counter));
    this.setAnswers(
      revisions
        .filter(
          ({ questionId, updatedAt }) => updatedAt > (answers[questionId]?.revision.updatedAt ?? 0),
        )
        .map(revision => ({ revision, delivery: 'synced' })),
    );
  }

  turnTo(questionId: string): void {
    const left = this.state.getState().currentQuestionId;
    if (left) {
      this.put(`time/${left}`, this.timeSpentMs[left] ?? 0);
    }
    this.put('currentQuestionId', questionId);
    this.state.setState({ currentQuestionId: questionId });
  }

  addTime(questionId: string, elapsedMs: number): void {
    const before = this.timeSpentMs[questionId] ?? 0;
    const after = before + elapsedMs;
    this.timeSpentMs[questionId] = after;
    if (Math.floor(after / TIME_GRAIN_MS) > Math.floor(before / TIME_GRAIN_MS)) {
      this.put(`time/${questionId}`, after);
    }
  }

  timeSpentSec(): Record<string, number> {
    return Object.fromEntries(
      Object.entries(this.timeSpentMs).map(([id, spent]) => [id, toSeconds(spent)]),
    );
  }

  log(event: LogEntry['event']): void {
    const { clock, newId } = this.dependencies;
    this.setLogs([...this.logs, { id: newId(), at: clock.now(), event }]);
  }

  /** Returns whether the clock had jumped. */
  logAnyClockJump(): boolean {
    const jumped = this.dependencies.clock.takeJump();
    if (jumped) {
      this.log('clock_jump');
    }
    return jumped;
  }

  forgetLogs(sent: LogEntry[]): void {
    this.setLogs(this.logs.filter(entry => !sent.includes(entry)));
  }

  setHandIn(handIn: HandIn | null): void {
    this.put('handIn', handIn);
    this.state.setState({ handIn });
  }

  /** If erasing fails, the next launch hands in again, gets the same result, and erases then. */
  async close(result: Result): Promise<void> {
    await this.writes.erase().catch(() => this.reportWrite(false));
    this.state.setState({ result });
  }

  private setAnswers(changed: Answer[]): void {
    const answers = { ...this.state.getState().answers };
    for (const answer of changed) {
      answers[answer.revision.questionId] = answer;
      this.put(`answer/${answer.revision.questionId}`, answer);
    }
    this.state.setState({ answers, tally: tallyOf(answers) });
  }

  private setLogs(logs: LogEntry[]): void {
    this.logs = logs;
    this.put('logs', logs);
  }

  private put<Key extends keyof StoredEntries>(key: Key, value: StoredEntries[Key]): void {
    this.writes.put(key, value);
  }

  private reportWrite(succeeded: boolean): void {
    if (this.state.getState().storageFailed === succeeded) {
      this.state.setState({ storageFailed: !succeeded });
    }
  }
}

function toSeconds(milliseconds: number): number {
  return Math.round(milliseconds / 1000);
}
