import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import { FailureNotice } from '../../../components/account/FailureNotice';
import { MailedCodeField } from '../../../components/account/MailedCodeField';
import { ResendCode } from '../../../components/account/ResendCode';
import { newPasswordField } from '../../../components/account/fieldKinds';
import { Button } from '../../../components/atoms/Button';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import { useApiForm } from '../../../hooks/useApiForm';

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { sessions } = useServices();
  const notify = useNotify();
  const { form, submit, busy, failure } = useApiForm(
    routes.resetPassword,
    { email, code: '', password: '' },
    async session => {
      await sessions.begin(session);
      notify('Password changed. Other devices are signed out.');
    },
  );

  return (
    <>
      <MailedCodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordField}
        label="New password"
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
      <Button capsule label="Change password" busy={busy} onPress={submit} />
      <ResendCode
        route={routes.requestPasswordReset}
        input={{ body: { email } }}
        onSent={() => form.resetField('code')}
      />
    </>
  );
}
