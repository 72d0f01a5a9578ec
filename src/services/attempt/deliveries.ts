import { utf8fromString } from '@exodus/bytes/utf8.js';
import { MAX_LOGS_PER_CALL, routes } from '../../../core/contract';
import type { LogEntry, Revision } from '../../../core/contract';
import type { AnswerBook } from './answerBook';
import { unsentRevisions } from './selectors';
import type { EngineDependencies, HandIn } from './types';

/** Far below the server's limit, so that a weak signal can still finish each call. */
const BATCH_BYTES = 128 * 1024;

/** What an answer book owes the server, one call at a time. */
export class Deliveries {
  constructor(
    private readonly dependencies: Pick<EngineDependencies, 'api' | 'deviceId'>,
    private readonly book: AnswerBook,
  ) {}

  /** The most pressing call, or nothing once the server has everything. */
  next(): (() => Promise<void>) | undefined {
    const state = this.book.state.getState();
    const { handIn, result } = state;
    const unsent = unsentRevisions(state);
    const batch = firstBatch(unsent);
    const logs = this.book.unsentLogs.slice(0, MAX_LOGS_PER_CALL);
    if (result) {
      return undefined;
    }
    if (handIn && batch.length === unsent.length) {
      return () => this.handIn(handIn, batch, logs);
    }
    const heldIds = this.book.mayBeStale
      ? Object.values(state.answers).map(({ revision }) => revision.id)
      : undefined;
    if (batch.length > 0 || heldIds) {
      return () => this.saveAnswers(batch, heldIds).then(() => this.saveLogs(logs));
    }
    return logs.length > 0 ? () => this.saveLogs(logs) : undefined;
  }

  private async saveAnswers(responses: Revision[], heldIds?: string[]): Promise<void> {
    const { api, deviceId } = this.dependencies;
    const { attemptId, deadline } = this.book.attempt;
    const reply = await api.call(routes.saveResponses, {
      attemptId,
      body: { deviceId, responses, heldIds },
    });
    this.book.acknowledge(reply.receipts);
    if (heldIds) {
      this.book.mayBeStale = false;
      this.book.adopt(reply.missing ?? []);
    }
    if (reply.handedIn && !this.book.state.getState().handIn) {
      // Another phone or the admin has handed in. Doing so again only fetches the result.
      this.book.setHandIn({ auto: false, submittedAt: deadline });
    }
  }

  private async saveLogs(logs: LogEntry[]): Promise<void> {
    if (logs.length > 0) {
      await this.dependencies.api.call(routes.saveLogs, {
        attemptId: this.book.attempt.attemptId,
        body: { logs },
      });
      this.book.forgetLogs(logs);
    }
  }

  private async handIn(handIn: HandIn, responses: Revision[], logs: LogEntry[]): Promise<void> {
    const { api, deviceId } = this.dependencies;
    const body = { ...handIn, deviceId, responses, logs, timeSpentSec: this.book.timeSpentSec() };
    const { receipts, result, awaitsOtherDevice } = await api.call(routes.submit, {
      attemptId: this.book.attempt.attemptId,
      body,
    });
    this.book.acknowledge(receipts);
    this.book.forgetLogs(logs);
    if (awaitsOtherDevice) {
      this.book.state.setState({ awaitsOtherDevice });
      return;
    }
    if (!result) {
      // This device's clock ran ahead, and the reply has just put it right.
      this.book.setHandIn(null);
      return;
    }
    // This reply can be the first to show that the clock was wrong.
    if (this.book.logAnyClockJump()) {
      await this.saveLogs(this.book.unsentLogs.slice(-1));
    }
    await this.book.close(result);
  }
}

function firstBatch(revisions: Revision[]): Revision[] {
  let bytes = 0;
  const overflow = revisions.findIndex(
    revision => (bytes += utf8fromString(JSON.stringify(revision)).length) > BATCH_BYTES,
  );
  return overflow === -1 ? revisions : revisions.slice(0, Math.max(overflow, 1));
}
