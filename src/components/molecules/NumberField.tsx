import { useState, type ComponentProps, type ReactElement } from 'react';
import { TextField } from './TextField';

interface NumberFieldProps<Value> extends Pick<
  ComponentProps<typeof TextField>,
  'label' | 'error' | 'hint' | 'placeholder' | 'style'
> {
  value: Value;
  /** Turns what was typed into the value. */
  read(typed: string): Value;
  onChange(value: Value): void;
  decimal?: boolean;
}

const written = (value: number | null): string => (Number.isFinite(value) ? String(value) : '');

/** Shows the text as it was typed ("2," on the way to "2,5") for as long as it means `value`. */
export function NumberField<Value extends number | null>({
  value,
  read,
  onChange,
  decimal,
  ...fieldProps
}: NumberFieldProps<Value>): ReactElement {
  const [typed, setTyped] = useState(written(value));
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      selectTextOnFocus
      value={Object.is(read(typed), value) ? typed : written(value)}
      onChangeText={text => {
        setTyped(text);
        onChange(read(text));
      }}
      {...fieldProps}
    />
  );
}
