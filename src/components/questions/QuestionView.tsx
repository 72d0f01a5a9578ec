import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Question } from '../../../core/contract';
import { BLANK_PATTERN } from '../../../core/rules/answers';
import { penaltyOf } from '../../../core/rules/outline';
import { counted, formatNumber } from '../../../core/text/words';
import { pageContent } from '../../theme';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Notice } from '../molecules/Notice';
import { ChoiceInput } from './ChoiceInput';
import { ClearButton } from './ClearButton';
import { DragInput } from './drag/DragInput';
import type { InputProps } from './inputProps';
import { instructionFor } from './instructions';
import { BlanksInput, WrittenInput } from './TypedInputs';
import { useScroller, type Scroller } from './useScroller';

/** Its views are reused from one question to the next; only the parts that hold state are keyed. */
export function QuestionView({ number, ...input }: InputProps & { number: number }): ReactElement {
  const { question, readOnly } = input;
  const scroller = useScroller(question.id);
  const penalty = penaltyOf(question);
  return (
    <View ref={scroller.viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        {...scroller.scrollViewProps}
      >
        <Row wraps spread>
          <Text heading variant="cardTitle">
            Question {number}
          </Text>
          <Row wraps>
            <Chip tone="success" label={`+${counted(question.marks, 'mark')}`} />
            {penalty > 0 && <Chip tone="danger" label={`${formatNumber(-penalty)} if wrong`} />}
          </Row>
        </Row>
        <Text variant="question">{promptOf(question)}</Text>
        {readOnly ? (
          <Notice tone="neutral" icon={Lock} message="This answer can no longer be changed" />
        ) : (
          <Notice message={instructionFor(question)} />
        )}
        <AnswerInput scroller={scroller} {...input} />
        {!readOnly && <ClearButton key={question.id} {...input} />}
      </ScrollView>
    </View>
  );
}

function AnswerInput({
  question,
  scroller,
  ...input
}: InputProps & { scroller: Scroller }): ReactElement {
  switch (question.type) {
    case 'mcq':
    case 'msq':
      return <ChoiceInput question={question} {...input} />;
    case 'short':
    case 'paragraph':
    case 'long':
      return <WrittenInput key={question.id} question={question} {...input} />;
    case 'fill':
      return <BlanksInput key={question.id} question={question} {...input} />;
    case 'drag':
      return <DragInput key={question.id} question={question} scroller={scroller} {...input} />;
  }
}

/** Numbers the blanks, to match their fields. */
function promptOf({ type, prompt }: Question): string {
  let blank = 0;
  return type === 'fill' ? prompt.replace(BLANK_PATTERN, () => `___(${++blank})___`) : prompt;
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
