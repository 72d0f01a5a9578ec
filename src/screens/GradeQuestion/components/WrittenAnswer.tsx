import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { AnswerToGrade } from '../../../../core/contract';
import { byAdmin, nameOf } from '../../../../core/text/oversightWords';
import { formatDayAndTime } from '../../../../core/text/time';
import { Avatar } from '../../../components/atoms/Avatar';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { styles } from '../styles';

export function WrittenAnswer({
  answer,
  outOf,
}: {
  answer: AnswerToGrade;
  outOf: number;
}): ReactElement {
  const { grade } = answer;
  const gradedAt = useServerTime(now => grade !== null && formatDayAndTime(grade.at, now));
  return (
    <Card role="article" aria-label={`Answer by ${nameOf(answer)}`}>
      <Row>
        <Avatar name={nameOf(answer)} size={36} />
        <Text variant="cardTitle" style={styles.fill}>
          {nameOf(answer)}
        </Text>
        {grade && <Chip label={`${grade.marks} / ${outOf}`} tone="success" icon={Check} />}
      </Row>
      <Text selectable>{answer.text}</Text>
      {grade && (
        <Text variant="caption" color="muted">
          Graded {byAdmin(grade.adminName)} · {gradedAt}
        </Text>
      )}
    </Card>
  );
}
