import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { withItem, withoutItem } from '../../../../core/authoring/edits';
import type { KeyedQuestionOf } from '../../../../core/contract';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import type { FieldsProps } from '../hooks/useQuestionForm';
import { useStyles } from '../styles';
import { PartField, PartsCard } from './Parts';

type ChoiceQuestion = KeyedQuestionOf<'mcq' | 'msq'>;

const LOOKS = {
  mcq: {
    role: 'radio',
    off: Circle,
    on: CircleCheck,
    hint: 'Tap the circle beside the correct one.',
  },
  msq: { role: 'checkbox', off: Square, on: SquareCheck, hint: 'Tick every correct one.' },
} as const;

const LEADS_ON = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

function withKey(question: ChoiceQuestion, correct: string[]): ChoiceQuestion {
  return question.type === 'msq'
    ? { ...question, answerKey: correct }
    : { ...question, answerKey: correct.at(-1) ?? null };
}

export function ChoiceForm({
  question,
  errors,
  onChange,
}: FieldsProps<ChoiceQuestion>): ReactElement {
  const styles = useStyles();
  const inputs = useRef<(TextInput | null)[]>([]);
  const { options } = question;
  const look = LOOKS[question.type];
  const correct = [question.answerKey ?? []].flat();

  return (
    <PartsCard
      title="Options"
      hint={look.hint}
      error={errors.options ?? errors.answerKey}
      addLabel="Add option"
      onAdd={id => onChange({ ...question, options: [...options, { id, text: '' }] })}
    >
      {options.map(({ id, text }, index) => {
        const label = `Option ${index + 1}`;
        const isCorrect = correct.includes(id);
        const others = correct.filter(other => other !== id);
        const whenTapped = isCorrect && question.type === 'msq' ? others : [...others, id];
        return (
          <PartField
            key={id}
            label={label}
            ref={input => {
              inputs.current[index] = input;
            }}
            {...(index < options.length - 1 && LEADS_ON)}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            value={text}
            onChangeText={typed =>
              onChange({ ...question, options: withItem(options, { id, text: typed }) })
            }
            onRemove={() =>
              onChange({ ...withKey(question, others), options: withoutItem(options, id) })
            }
            leading={
              <Touchable
                role={look.role}
                aria-label={`${label} is correct`}
                aria-checked={isCorrect}
                onPress={() => onChange(withKey(question, whenTapped))}
                style={[styles.pick, isCorrect && styles.picked]}
              >
                <Icon
                  icon={isCorrect ? look.on : look.off}
                  size={24}
                  color={isCorrect ? 'onAccent' : 'muted'}
                />
              </Touchable>
            }
          />
        );
      })}
    </PartsCard>
  );
}
