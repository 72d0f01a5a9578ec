import type { AssignedTest } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { deadlineFor, phaseAt } from '../../../core/rules/schedule';
import type { Phase } from '../../../core/rules/schedule';
import { formatCountdown, formatTime, formatWait } from '../../../core/text/time';

type TimedTest = Pick<
  AssignedTest,
  'windowStart' | 'windowEnd' | 'durationMin' | 'attempt' | 'result'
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
  const { windowStart, windowEnd, durationMin, attempt, result } = test;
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
    return `This test is already running, with ${formatCountdown(attempt.deadline - now)} left. The answers that reached the server will be here.`;
  }
  const timeLeft = deadlineFor(test, now) - now;
  return timeLeft < durationMin * MINUTE_MS
    ? `This test closes at ${formatTime(windowEnd)}, so you have ${formatCountdown(timeLeft)} instead of the full ${durationMin} min.`
    : '';
}
