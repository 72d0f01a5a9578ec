import type { ReactElement } from 'react';
import { ChoiceInput } from './ChoiceInput';
import { ClearButton } from './ClearButton';
import { DragInput } from './drag/DragInput';
import type { InputProps } from './inputProps';
import { BlanksInput, WrittenInput } from './TypedInputs';
import type { Scroller } from './useScroller';

export interface AnswerAreaProps extends InputProps {
  scroller: Scroller;
}

/** Its views are reused from one question to the next; only the inputs that hold state are keyed. */
export function AnswerArea({ scroller, ...input }: AnswerAreaProps): ReactElement {
  return (
    <>
      <AnswerInput scroller={scroller} {...input} />
      {!input.readOnly && <ClearButton {...input} />}
    </>
  );
}

function AnswerInput({ question, scroller, ...input }: AnswerAreaProps): ReactElement {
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
