import type { AssignedTest } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { answeringEndsAt, fullTimeMin, phaseAt } from '../../../core/rules/schedule';
import type { Phase } from '../../../core/rules/schedule';
import { formatDuration } from '../../../core/text/duration';
import { formatTime, formatWait } from '../../../core/text/time';

type TimedTest = Pick<
  AssignedTest,
  'windowStart' | 'windowEnd' | 'durationMin' | 'kind' | 'outline' | 'attempt' | 'result'
>;

/** Whether this candidate can enter the exam yet, or still. */
export function entryPhase(
  { windowStart, windowEnd, attempt, result }: TimedTest,
  now: number,
): Phase {
  return result
    ? 'closed'
    : phaseAt({ opensAt: windowStart, closesAt: attempt.deadline ?? windowEnd }, now);
}

/** What a candidate must be told when Start would not give them the full time now. */
export function timingNote(test: TimedTest, now: number): string {
  const { windowStart, windowEnd, attempt, result } = test;
  const phase = entryPhase(test, now);
  if (result) {
    return 'You have already submitted this test. Your result is in My Tests.';
  }
  if (phase === 'closed') {
    return attempt.deadline ? 'Your time for this test is over.' : 'This test has closed.';
  }
  if (phase === 'upcoming') {
    return `This test opens in ${formatWait(windowStart, now)}.`;
  }
  if (attempt.deadline) {
    return `This test is already running, with ${wholeMinutes(attempt.deadline - now)} left. The answers that reached the server will be here.`;
  }
  const timeLeft = answeringEndsAt(test, now) - now;
  const fullTime = fullTimeMin(test) * MINUTE_MS;
  return timeLeft < fullTime
    ? `This test closes at ${formatTime(windowEnd)}, so you have ${wholeMinutes(timeLeft)} instead of the full ${wholeMinutes(fullTime)}.`
    : '';
}

/** Rounded down, so that it never promises time that isn't there. */
function wholeMinutes(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / MINUTE_MS);
  return minutes > 0 ? formatDuration(minutes * 60) : 'under a minute';
}
