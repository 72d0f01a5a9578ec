import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { asList } from '../../../core/rules/answers';
import { ChoiceRow } from '../molecules/ChoiceRow';
import type { InputProps } from './inputProps';

export function ChoiceInput({
  question,
  value,
  onChange,
  readOnly,
}: InputProps<'mcq' | 'msq'>): ReactElement {
  const single = question.type === 'mcq';
  const chosen = asList(value);
  const toggled = (id: string): string[] =>
    chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id];
  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label="Options" style={styles.options}>
      {question.options.map(({ id, text }, index) => (
        <Option
          key={index}
          kind={single ? 'radio' : 'checkbox'}
          label={text}
          checked={single ? value === id : chosen.includes(id)}
          disabled={readOnly}
          answerIfPressed={single ? id : toggled(id)}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

type OptionProps = Omit<ComponentProps<typeof ChoiceRow>, 'onPress'> &
  Pick<InputProps, 'onChange'> & { answerIfPressed: InputProps['value'] };

const Option = memo(({ answerIfPressed, onChange, ...row }: OptionProps) => (
  <ChoiceRow {...row} onPress={() => onChange(answerIfPressed)} />
));

const styles = StyleSheet.create({ options: { gap: 10 } });
