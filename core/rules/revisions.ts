import type { Revision } from '../contract';
import { GRACE_MS } from './limits';

/** How a revision reached the server. Each kind is stored beside the others, never over them. */
export type Arrival = 'on_time' | 'late' | 'after_hand_in';

export interface ReceivedRevision extends Revision {
  deviceId: string;
  arrival: Arrival;
}

/** The admin's decisions on answers that arrived out of time. */
export interface CountingPolicy {
  countLate: boolean;
  countAfterHandIn: boolean;
}

export function isWithinGrace(instant: number, closesAt: number): boolean {
  return instant <= closesAt + GRACE_MS;
}

/** The answer that counts for each question, by question id. */
export function countedAnswers<Received extends ReceivedRevision>(
  revisions: Received[],
  policy: CountingPolicy,
): Map<string, Received> {
  const counts: Record<Arrival, boolean> = {
    on_time: true,
    late: policy.countLate,
    after_hand_in: policy.countAfterHandIn,
  };
  return newestByQuestion(revisions.filter(revision => counts[revision.arrival]));
}

/** Two passes, so that the outcome does not depend on the order of arrival. */
export function newestByQuestion<Received extends ReceivedRevision>(
  revisions: Received[],
): Map<string, Received> {
  const byDevice = greatestBy(
    revisions,
    revision => revision.questionId + revision.deviceId,
    (left, right) => left.counter - right.counter,
  );
  return greatestBy(
    [...byDevice.values()],
    revision => revision.questionId,
    (left, right) =>
      left.updatedAt - right.updatedAt ||
      left.counter - right.counter ||
      (left.deviceId > right.deviceId ? 1 : -1),
  );
}

function greatestBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  compare: (left: Item, right: Item) => number,
): Map<string, Item> {
  const greatest = new Map<string, Item>();
  for (const item of items) {
    const rival = greatest.get(keyOf(item));
    if (rival === undefined || compare(item, rival) > 0) {
      greatest.set(keyOf(item), item);
    }
  }
  return greatest;
}
