import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pageContent } from '../../theme';
import { ChoiceInput } from './ChoiceInput';
import { ClearButton } from './ClearButton';
import { DragInput } from './drag/DragInput';
import type { InputProps } from './inputProps';
import { Prompt } from './Prompt';
import { BlanksInput, WrittenInput } from './TypedInputs';
import { useScroller, type Scroller } from './useScroller';

/** Its views are reused from one question to the next; only the parts that hold state are keyed. */
export function QuestionView({ number, ...input }: InputProps & { number: number }): ReactElement {
  const { question, readOnly } = input;
  const scroller = useScroller(question.id);
  return (
    <View ref={scroller.viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        {...scroller.scrollViewProps}
      >
        <Prompt question={question} number={number} readOnly={readOnly} />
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

const styles = StyleSheet.create({ viewport: { flex: 1 } });
