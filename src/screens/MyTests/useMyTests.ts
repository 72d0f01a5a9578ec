import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { routes, type AssignedTest } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { useApiQuery } from '../../hooks/useApi';
import { useServerTime } from '../../hooks/useServerTime';
import { useExamDesk } from '../../hooks/useUser';
import type { Sitting } from '../../services/attempt/sitting';
import { standingOf, type Standing } from './standing';

interface MyTests {
  query: UseQueryResult;
  /** Attempts under way on this device, which are known without a network. */
  sittings: Sitting[];
  open: AssignedTest[];
  upcoming: AssignedTest[];
  completed: AssignedTest[];
}

export function useMyTests(): MyTests {
  const desk = useExamDesk();
  const stages = useStore(desk.state, state => state.stages);
  // Beneath other screens this one stays mounted, and should cost the server nothing.
  const query = useApiQuery(
    routes.assignedTests,
    {},
    { enabled: useIsFocused(), refetchInterval: MINUTE_MS },
  );

  const underWay = Object.keys(stages).filter(attemptId => stages[attemptId] !== 'done');
  const tests = (query.data?.tests ?? [])
    .filter(({ attempt }) => !underWay.includes(attempt.id))
    .map(test => ({
      ...test,
      result: test.result ?? desk.sitting(test.attempt.id)?.state.getState().result ?? null,
    }));
  const standings = useServerTime(now => tests.map(test => standingOf(test, now)).join()).split(
    ',',
  );
  const standing = (...wanted: Standing[]): AssignedTest[] =>
    tests.filter((_test, index) => wanted.includes(standings[index] as Standing));

  return {
    query,
    sittings: underWay.flatMap(attemptId => desk.sitting(attemptId) ?? []),
    open: standing('open'),
    upcoming: standing('upcoming'),
    completed: standing('awaiting_hand_in', 'missed', 'scored').reverse(),
  };
}
