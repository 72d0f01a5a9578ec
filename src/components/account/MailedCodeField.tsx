import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues, UseControllerProps } from 'react-hook-form';
import { MAILED_CODE_LIFETIME_MIN } from '../../../core/contract';
import { CodeField } from '../molecules/CodeField';

type MailedCodeFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> & { onSubmitEditing(): void };

export function MailedCodeField<Values extends FieldValues>({
  onSubmitEditing,
  ...controller
}: MailedCodeFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController(controller);
  return (
    <CodeField
      autoFocus
      label="Code from the e-mail"
      hint={`It works for ${MAILED_CODE_LIFETIME_MIN} minutes. Check spam too.`}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
