import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import type { GradingProgress } from '../../../../core/contract';
import { counted } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Fetched } from '../../../components/organisms/Fetched';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStack } from '../../../navigation/stack';

export function GradingList({ testId }: { testId: string }): ReactElement {
  const query = useLiveQuery(routes.gradingProgress, { testId });
  return (
    <Fetched query={query} what="questions to grade">
      {({ questions }) =>
        questions.length === 0 ? (
          <EmptyState
            icon={ListChecks}
            title="Nothing to grade"
            message="This test has no paragraph or long answers, so it is scored by itself."
          />
        ) : (
          questions.map(question => (
            <QuestionCard key={question.questionId} testId={testId} question={question} />
          ))
        )
      }
    </Fetched>
  );
}

function QuestionCard({
  testId,
  question,
}: {
  testId: string;
  question: GradingProgress;
}): ReactElement {
  const stack = useStack();
  const { questionId, number, prompt, marks, answerCount, gradedCount } = question;
  return (
    <Card onPress={() => stack.navigate('GradeQuestion', { testId, questionId })}>
      <Row wraps spread>
        <Text variant="cardTitle">Question {number}</Text>
        <ProgressChip {...question} />
      </Row>
      <Text numberOfLines={2}>{prompt}</Text>
      <ProgressBar value={gradedCount} max={answerCount} label="Answers graded" />
      <Text variant="caption" color="muted">
        {gradedCount} of {answerCount} graded · {counted(marks, 'mark')}
      </Text>
    </Card>
  );
}

function ProgressChip({ answerCount, gradedCount }: GradingProgress): ReactElement {
  if (answerCount === 0) {
    return <Chip label="No answers yet" />;
  }
  return gradedCount < answerCount ? (
    <Chip label={`${answerCount - gradedCount} to grade`} tone="warning" />
  ) : (
    <Chip label="Graded" tone="success" icon={Check} />
  );
}
