import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { AssignedTest } from '../../../../core/contract';
import { formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { DateTile } from '../../../components/atoms/DateTile';
import { Icon } from '../../../components/atoms/Icon';
import { ScoreRing } from '../../../components/atoms/ScoreRing';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { useStack } from '../../../navigation/stack';
import { HandInCard } from './HandInCard';

export function CompletedCard({ test }: { test: AssignedTest }): ReactElement {
  const stack = useStack();
  const { title, attempt, result } = test;
  if (attempt.deadline === null && !result) {
    return (
      <Card>
        <ListRow
          bare
          leading={<DateTile instant={test.windowEnd} />}
          title={title}
          subtitle="Closed before you started"
        />
      </Card>
    );
  }
  if (!result) {
    return <HandInCard test={test} />;
  }

  const { score, totalMarks, rank, rankOf, gradingPending } = result;
  const percent = `${formatNumber(Math.round((score / totalMarks) * 100))}%`;
  const details = [
    `${formatNumber(score)} / ${totalMarks}`,
    rank && `rank ${rank} of ${rankOf}`,
    gradingPending && 'being graded',
  ];
  return (
    <Card onPress={() => stack.navigate('Results', { attemptId: attempt.id })}>
      <ListRow
        bare
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Icon icon={ChevronRight} color="muted" />}
        leading={
          <ScoreRing value={score} max={totalMarks} label={percent} size={52}>
            <Text variant="chip" color="heading" allowFontScaling={false}>
              {percent}
            </Text>
          </ScoreRing>
        }
      />
    </Card>
  );
}
