import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { PickerField } from '../../../components/molecules/PickerField';
import { Sheet } from '../../../components/organisms/Sheet';
import { useStyles } from '../styles';

interface SelectFieldProps<Value> {
  label: string;
  choices: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = choices.find(choice => choice.value === value);
  return (
    <>
      <PickerField
        label={label}
        value={chosen?.label ?? ''}
        hint={chosen?.description}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} style={styles.stack}>
          {choices.map(choice => (
            <ChoiceRow
              key={choice.value}
              kind="radio"
              label={choice.label}
              description={choice.description}
              checked={choice === chosen}
              onPress={() => {
                setOpen(false);
                onChange(choice.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
