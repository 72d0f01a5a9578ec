import { LRUCache } from 'lru-cache';
import { ApiError } from '../../../core/contract';
import type { AttemptTimes } from '../../../core/rules/schedule';
import { requireLiveSession } from '../sessions/authenticate';
import type { SignedInContext } from '../transport/handler';
import { findAttempt, timesOf } from './attempts';
import { deviceStanding } from './devices';

export interface Admission extends AttemptTimes {
  testId: string;
}

/** Which devices have been through Start. That never changes, so saves need not ask again. */
export class Admissions {
  private readonly known = new LRUCache<string, Admission>({ max: 50_000 });

  remember(
    { caller }: SignedInContext,
    attemptId: string,
    deviceId: string,
    admission: Admission,
  ): void {
    this.known.set(keyOf(caller.userId, attemptId, deviceId), admission);
  }

  async require(context: SignedInContext, attemptId: string, deviceId: string): Promise<Admission> {
    const known = this.known.get(keyOf(context.caller.userId, attemptId, deviceId));
    if (known) {
      return known;
    }
    await requireLiveSession(context, context.caller);
    const attempt = await findAttempt(context, attemptId);
    const admission = { testId: attempt.testId, ...timesOf(attempt) };
    if (!(await deviceStanding(context, attempt, deviceId)).admitted) {
      throw new ApiError('checks_required', 'Start the test on this device first.');
    }
    this.remember(context, attemptId, deviceId, admission);
    return admission;
  }
}

function keyOf(userId: string, attemptId: string, deviceId: string): string {
  return `${userId} ${attemptId} ${deviceId}`;
}
