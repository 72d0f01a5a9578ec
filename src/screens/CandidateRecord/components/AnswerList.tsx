import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../../core/contract';
import type { ReviewedAnswer } from '../../../../core/contract';
import { isAttempted } from '../../../../core/rules/answers';
import { formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Pager } from '../../../components/molecules/Pager';
import type { Paging } from '../../../components/molecules/Pager';
import { Fetched } from '../../../components/organisms/Fetched';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { describeAnswer } from '../describeAnswer';
import { useStyles } from '../styles';

const ARRIVAL_WORDS = { late: 'Arrived late', after_hand_in: 'Arrived after the hand-in' };

export function AnswerList({
  attemptId,
  paging,
}: {
  attemptId: string;
  paging: Paging;
}): ReactElement {
  const query = useLiveQuery(routes.candidateAnswers, { attemptId, body: { page: paging.page } });
  return (
    <Fetched query={query} what="answers">
      {({ total, answers }) => (
        <>
          {total === 0 && (
            <EmptyState
              icon={FileText}
              title="No answers"
              message="This candidate has not started the test."
            />
          )}
          {answers.map(answer => (
            <AnswerCard key={answer.number} answer={answer} />
          ))}
          <Pager total={total} {...paging} />
        </>
      )}
    </Fetched>
  );
}

function AnswerCard({ answer }: { answer: ReviewedAnswer }): ReactElement {
  const styles = useStyles();
  const { number, question, value, marks, latecomers } = answer;
  return (
    <Card role="group" aria-label={`Question ${number}`}>
      <Row wraps>
        <Text variant="cardTitle" heading style={styles.grow}>
          Question {number}
        </Text>
        <MarksChip {...answer} />
      </Row>
      <Text>{question.prompt}</Text>
      {!latecomers.some(({ counted }) => counted) && (
        <View style={styles.answer}>
          <Text color={isAttempted(value) ? 'heading' : 'muted'} selectable>
            {describeAnswer(question, value)}
          </Text>
        </View>
      )}
      {latecomers.map((late, index) => (
        <View key={index} style={[styles.answer, styles.lateAnswer]}>
          <Text variant="captionStrong" color="warning">
            {ARRIVAL_WORDS[late.arrival]} · {late.counted ? 'counted' : 'not counted'}
          </Text>
          <Text color="heading" selectable>
            {describeAnswer(question, late.value)}
          </Text>
        </View>
      ))}
      {'answerKey' in question && marks !== question.marks && (
        <View>
          <Text variant="captionStrong" color="success">
            Right answer
          </Text>
          <Text variant="caption">{describeAnswer(question, question.answerKey)}</Text>
        </View>
      )}
    </Card>
  );
}

function MarksChip({ question, value, marks }: ReviewedAnswer): ReactElement {
  if (marks === null) {
    return <Chip label="To grade" tone="note" />;
  }
  const label = `${formatNumber(marks)} / ${question.marks}`;
  if (marks > 0) {
    return <Chip label={label} tone={marks === question.marks ? 'success' : 'warning'} />;
  }
  return <Chip label={label} tone={isAttempted(value) ? 'danger' : 'neutral'} />;
}
