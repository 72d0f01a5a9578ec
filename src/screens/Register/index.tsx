import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { routes } from '../../../core/contract';
import { FailureNotice } from '../../components/account/FailureNotice';
import { FooterLink } from '../../components/account/FooterLink';
import {
  emailField,
  leadsOn,
  nameField,
  newPasswordField,
} from '../../components/account/fieldKinds';
import { Button } from '../../components/atoms/Button';
import { FormTextField } from '../../components/molecules/FormTextField';
import { HeroScreen } from '../../components/templates/HeroScreen';
import { useServices } from '../../context/AppContext';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/stack';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { sessions } = useServices();
  const { form, submit, busy, failure } = useApiForm(
    routes.register,
    { displayName: '', email: '', password: '' },
    session => sessions.begin(session),
  );

  return (
    <HeroScreen
      title="Create your account"
      subtitle="Use the address your institution has for you"
      onBack={navigation.goBack}
      footer={
        <FooterLink question="Already registered?" label="Sign in" onPress={navigation.goBack} />
      }
    >
      <FormTextField
        {...nameField}
        {...leadsOn}
        pill
        icon={User}
        control={form.control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...emailField}
        {...leadsOn}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordField}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <FailureNotice error={failure} />
      <Button capsule label="Register" busy={busy} onPress={submit} />
    </HeroScreen>
  );
}
