import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import type { AssignedTest } from '../../../../core/contract';
import { Card } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { HandInHere } from '../../../components/organisms/HandInHere';
import { useExamDesk } from '../../../hooks/useUser';
import { useStack } from '../../../navigation/stack';

/** An attempt whose time ran out on another phone, which has not handed it in. */
export function HandInCard({ test }: { test: AssignedTest }): ReactElement {
  const stack = useStack();
  const desk = useExamDesk();

  async function handIn(): Promise<void> {
    const { attemptId } = await desk.handInWithoutCopy(test.attempt.id);
    stack.navigate('Results', { attemptId });
  }

  return (
    <Card role="group" aria-label={test.title}>
      <ListRow
        bare
        icon={TimerOff}
        tone="warning"
        title={test.title}
        subtitle="Time is up, but the device you used has not handed it in."
      />
      <HandInHere handIn={handIn} />
    </Card>
  );
}
