import type { ListedTest } from '../../../../core/contract';
import { windowPhase, type Phase } from '../../../../core/rules/schedule';
import { useServerTime } from '../../../hooks/useServerTime';

export type Stage = Phase | 'draft';

interface TestGroup {
  key: Stage;
  title: string;
  data: ListedTest[];
}

const GROUPS: Omit<TestGroup, 'data'>[] = [
  { key: 'open', title: 'Open now' },
  { key: 'upcoming', title: 'Upcoming' },
  { key: 'draft', title: 'Drafts' },
  { key: 'closed', title: 'Closed' },
];

/** A test moves to its next group as the time comes. Closed tests show the latest first. */
export function useTestGroups(tests: ListedTest[]): TestGroup[] {
  const stages = useServerTime(now =>
    tests.map(test => (test.state === 'draft' ? 'draft' : windowPhase(test, now))).join(),
  ).split(',');
  return GROUPS.map(group => {
    const data = tests.filter((_test, index) => stages[index] === group.key);
    return { ...group, data: group.key === 'closed' ? data.reverse() : data };
  }).filter(group => group.data.length > 0);
}
