import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import type { AssignedTest } from '../../../../core/contract';
import { requiredChecks } from '../../../../core/rules/checks';
import { fullTimeMin } from '../../../../core/rules/schedule';
import { formatWhen } from '../../../../core/text/time';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { CheckChips } from '../../../components/molecules/CheckChips';
import { Notice } from '../../../components/molecules/Notice';
import { TestFacts } from '../../../components/molecules/TestFacts';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStack } from '../../../navigation/stack';
import { totalsOf } from '../../../../core/rules/outline';

export function OpenCard({ test }: { test: AssignedTest }): ReactElement {
  const stack = useStack();
  const { id: attemptId, deadline } = test.attempt;
  const closing = useServerTime(now => formatWhen(deadline ?? test.windowEnd, now));
  return (
    <Card highlighted role="group" aria-label={test.title}>
      <Row wraps spread>
        <Text heading variant="bar">
          {test.title}
        </Text>
        <Chip tone="success" label={`Closes ${closing}`} />
      </Row>
      <TestFacts durationMin={fullTimeMin(test)} {...totalsOf(test.outline)} />
      <CheckChips test={test} />
      {deadline !== null && (
        <Notice
          tone="warning"
          message="You have started this test, and its timer is running. You can carry on here."
        />
      )}
      <Button
        label={requiredChecks(test).length > 0 ? 'Begin checks' : 'Begin'}
        trailingIcon={ArrowRight}
        onPress={() => stack.navigate('PreTestChecks', { attemptId })}
      />
    </Card>
  );
}
