import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AnswerToGrade } from '../../../../core/contract';
import { byAdmin, nameOf } from '../../../../core/text/oversightWords';
import { formatDayAndTime } from '../../../../core/text/time';
import { Avatar } from '../../../components/atoms/Avatar';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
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
      <View style={styles.row}>
        <Avatar name={nameOf(answer)} size={36} />
        <Text variant="cardTitle" style={styles.fill}>
          {nameOf(answer)}
        </Text>
        {grade && <Chip label={`${grade.marks} / ${outOf}`} tone="success" icon={Check} />}
      </View>
      <Text selectable>{answer.text}</Text>
      {grade && (
        <Text variant="caption" color="muted">
          Graded {byAdmin(grade.adminName)} · {gradedAt}
        </Text>
      )}
    </Card>
  );
}
