import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { withPrompt } from '../../../../core/authoring/blankForms';
import type { KeyedQuestionOf } from '../../../../core/contract';
import { MAX_PARTS } from '../../../../core/rules/limits';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { FieldMessage } from '../../../components/molecules/FieldMessage';
import { TextField } from '../../../components/molecules/TextField';
import type { FieldsProps } from '../hooks/useQuestionForm';
import { ChoiceForm } from './ChoiceForm';
import { DragForm } from './DragForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function KeyForm({ question, ...fields }: FieldsProps): ReactElement | null {
  switch (question.type) {
    case 'mcq':
    case 'msq':
      return <ChoiceForm question={question} {...fields} />;
    case 'short':
      return <ShortForm question={question} {...fields} />;
    case 'fill':
      return <FillForm question={question} {...fields} />;
    case 'drag':
      return <DragForm question={question} {...fields} />;
    case 'paragraph':
    case 'long':
      return null;
  }
}

function ShortForm({
  question,
  errors,
  onChange,
}: FieldsProps<KeyedQuestionOf<'short'>>): ReactElement {
  return (
    <Card>
      <TextField
        label="Correct answer"
        value={question.answerKey}
        onChangeText={answerKey => onChange({ ...question, answerKey })}
        hint="Capitals count: “Hz” is not “hz”. Extra spaces don’t."
        error={errors.answerKey}
        {...VERBATIM}
      />
    </Card>
  );
}

function FillForm({
  question,
  errors,
  onChange,
}: FieldsProps<KeyedQuestionOf<'fill'>>): ReactElement {
  const { answerKey, prompt } = question;
  return (
    <Card>
      {answerKey.map((answer, blank) => (
        <TextField
          key={blank}
          label={`Answer for blank ${blank + 1}`}
          value={answer}
          onChangeText={typed =>
            onChange({
              ...question,
              answerKey: answerKey.map((text, index) => (index === blank ? typed : text)),
            })
          }
          {...VERBATIM}
        />
      ))}
      <FieldMessage
        hint="Capitals and extra spaces don’t count in these answers."
        error={errors.answerKey}
      />
      <Button
        compact
        variant="outlined"
        icon={Plus}
        label="Add a blank at the end"
        disabled={answerKey.length >= MAX_PARTS}
        onPress={() => onChange(withPrompt(question, `${prompt.trimEnd()} ___ `.trimStart()))}
      />
    </Card>
  );
}
