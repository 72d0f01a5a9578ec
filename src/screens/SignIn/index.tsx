import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { routes } from '../../../core/contract';
import { FailureNotice } from '../../components/account/FailureNotice';
import { FooterLink } from '../../components/account/FooterLink';
import { emailField, leadsOn, passwordField } from '../../components/account/fieldKinds';
import { Button } from '../../components/atoms/Button';
import { FormTextField } from '../../components/molecules/FormTextField';
import { Notice } from '../../components/molecules/Notice';
import { HeroScreen } from '../../components/templates/HeroScreen';
import { useServices } from '../../context/AppContext';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/stack';
import { styles } from './styles';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { sessions } = useServices();
  const expired = useStore(sessions.state, state => state.expired);
  const { form, submit, busy, failure } = useApiForm(
    routes.login,
    { email: '', password: '' },
    session => sessions.begin(session),
  );

  return (
    <HeroScreen
      title="Welcome back"
      subtitle="Sign in to see your scheduled tests"
      footer={
        <FooterLink
          question="New here?"
          label="Create an account"
          onPress={() => navigation.navigate('Register')}
        />
      }
    >
      {expired && (
        <Notice
          tone="info"
          icon={ShieldCheck}
          title="Your session has ended"
          message="Any answers saved on this device are safe, and will be sent when you sign in again."
        />
      )}
      <FormTextField
        {...emailField}
        {...leadsOn}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordField}
        control={form.control}
        name="password"
        onSubmitEditing={submit}
      />
      <Button
        compact
        variant="plain"
        label="Forgot password?"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <FailureNotice error={failure} />
      <Button capsule label="Sign In" busy={busy} onPress={submit} />
    </HeroScreen>
  );
}
