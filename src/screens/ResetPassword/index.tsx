import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { FailureNotice } from '../../components/account/FailureNotice';
import { emailField } from '../../components/account/fieldKinds';
import { Button } from '../../components/atoms/Button';
import { FormTextField } from '../../components/molecules/FormTextField';
import { HeroScreen } from '../../components/templates/HeroScreen';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/stack';
import { NewPasswordForm } from './components/NewPasswordForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const [mailedTo, setMailedTo] = useState<string>();
  const { form, submit, busy, failure } = useApiForm(
    routes.requestPasswordReset,
    { email: route.params.email },
    (_reply, { body }) => setMailedTo(body.email),
  );
  // Going back from the code leads to the address, which may have been mistyped.
  usePreventRemove(mailedTo !== undefined, () => setMailedTo(undefined));

  return mailedTo ? (
    <HeroScreen
      title="Check your e-mail"
      subtitle={`A code is on its way to ${mailedTo}, if it has an account`}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={mailedTo} />
    </HeroScreen>
  ) : (
    <HeroScreen
      title="Reset your password"
      subtitle="We’ll e-mail you a code to choose a new one"
      onBack={navigation.goBack}
    >
      <FormTextField
        {...emailField}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
      <Button capsule label="Send code" busy={busy} onPress={submit} />
    </HeroScreen>
  );
}
