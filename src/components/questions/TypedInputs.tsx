import { useRef, type ReactElement } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { asList, asText } from '../../../core/rules/answers';
import { MAX_CHARS } from '../../../core/rules/limits';
import { TextField } from '../molecules/TextField';
import type { InputProps } from './inputProps';

/** A keyboard's corrections would change an answer that is matched letter by letter. */
const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

export function WrittenInput({
  question,
  value,
  onChange,
  readOnly,
}: InputProps<'short' | 'paragraph' | 'long'>): ReactElement {
  const text = asText(value);
  const count = `${text.length} / ${question.maxChars} characters`;
  return (
    <TextField
      label="Your answer"
      // Not `defaultValue`, to which iOS puts a field back when the theme or text size changes.
      value={text}
      onChangeText={onChange}
      maxLength={question.maxChars}
      editable={!readOnly}
      hint={count}
      error={text.length >= question.maxChars ? `${count}. That is the limit.` : undefined}
      {...(question.type === 'short'
        ? VERBATIM
        : { multiline: true, height: question.type === 'long' ? 220 : 160 })}
    />
  );
}

export function BlanksInput({
  question,
  value,
  onChange,
  readOnly,
}: InputProps<'fill'>): ReactElement[] {
  const fields = useRef<(TextInput | null)[]>([]);
  const texts = Array.from(
    { length: question.blanks },
    (_unused, index) => asList(value)[index] ?? '',
  );
  return texts.map((text, index) => (
    <TextField
      key={index}
      ref={field => {
        fields.current[index] = field;
      }}
      label={`Blank ${index + 1}`}
      value={text}
      onChangeText={typed =>
        onChange(texts.map((other, place) => (place === index ? typed : other)))
      }
      maxLength={MAX_CHARS.blank}
      editable={!readOnly}
      {...(index < texts.length - 1 && { returnKeyType: 'next', submitBehavior: 'submit' })}
      onSubmitEditing={() => fields.current[index + 1]?.focus()}
      {...VERBATIM}
    />
  ));
}
