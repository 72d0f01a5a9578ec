import type { AssignedTest } from '../../../core/contract';
import { windowPhase } from '../../../core/rules/schedule';

export type Standing = 'upcoming' | 'open' | 'awaiting_hand_in' | 'missed' | 'scored';

export function standingOf(test: AssignedTest, now: number): Standing {
  const { deadline } = test.attempt;
  if (test.result) {
    return 'scored';
  }
  if (deadline !== null) {
    return now < deadline ? 'open' : 'awaiting_hand_in';
  }
  const phase = windowPhase(test, now);
  return phase === 'closed' ? 'missed' : phase;
}
