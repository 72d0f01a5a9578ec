import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '../../../core/text/words';
import { spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';

export function TestFacts({
  durationMin,
  questionCount,
  totalMarks,
}: Record<'durationMin' | 'questionCount' | 'totalMarks', number>): ReactElement {
  const facts = [
    { icon: Timer, text: `${durationMin} min` },
    { icon: ListChecks, text: counted(questionCount, 'question') },
    { icon: Award, text: counted(totalMarks, 'mark') },
  ];
  return (
    <Row wraps style={styles.facts}>
      {facts.map(({ icon, text }) => (
        <Row key={text} style={styles.fact}>
          <Icon icon={icon} size={16} color="muted" />
          <Text variant="caption" color="muted">
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: 14 }, fact: { gap: spacing.xs } });
