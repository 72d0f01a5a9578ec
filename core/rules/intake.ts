import { revisionSchema } from '../contract';
import type { Paper, Receipt } from '../contract';
import { fitsQuestion } from './answers';
import { isWithinGrace, newestByQuestion } from './revisions';
import type { ReceivedRevision } from './revisions';
import { scheduleOf } from './schedule';
import type { AttemptTimes } from './schedule';

export interface Delivery extends AttemptTimes {
  paper: Paper;
  deviceId: string;
  handedIn: boolean;
  receivedAt: number;
}

export interface Intake {
  /** One for each item, in the batch's order. */
  receipts: Receipt[];
  /** At most one for each question. */
  accepted: ReceivedRevision[];
  /** An answer came long before its section's turn, which takes a wrong clock. */
  aheadOfSchedule: boolean;
}

/** Judges each item of a batch alone, so that a bad one cannot hold up the rest. */
export function takeIn(items: { id: string }[], delivery: Delivery): Intake {
  const { paper, deviceId, handedIn, receivedAt } = delivery;
  const schedule = scheduleOf(paper, delivery);
  const accepted: ReceivedRevision[] = [];
  let aheadOfSchedule = false;

  const receipts = items.map((item): Receipt => {
    const revision = revisionSchema.safeParse(item).data;
    const place = revision && schedule.questions.get(revision.questionId);
    if (!revision || !place || !fitsQuestion(place.question, revision.value)) {
      return { id: item.id, status: 'invalid' };
    }
    const { opensAt, closesAt } = place.span;
    if (!isWithinGrace(revision.updatedAt, closesAt)) {
      return { id: item.id, status: 'too_late' };
    }
    const timing = isWithinGrace(receivedAt, closesAt) ? 'on_time' : 'late';
    aheadOfSchedule ||= !isWithinGrace(opensAt, receivedAt);
    accepted.push({
      ...revision,
      // A date in the future would outrank every later answer from another phone.
      updatedAt: Math.min(revision.updatedAt, receivedAt),
      deviceId,
      arrival: handedIn ? 'after_hand_in' : timing,
    });
    return { id: item.id, status: 'stored' };
  });

  return { receipts, accepted: [...newestByQuestion(accepted).values()], aheadOfSchedule };
}
