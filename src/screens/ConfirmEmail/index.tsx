import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../core/contract';
import { FailureNotice } from '../../components/account/FailureNotice';
import { MailedCodeField } from '../../components/account/MailedCodeField';
import { ResendCode } from '../../components/account/ResendCode';
import { Button } from '../../components/atoms/Button';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useServices } from '../../context/AppContext';
import { useNotify } from '../../context/ToastContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/stack';
import { styles } from './styles';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { sessions } = useServices();
  const { email } = useUser();
  const notify = useNotify();
  const { form, submit, busy, failure } = useApiForm(
    routes.confirmEmail,
    { code: '' },
    async user => {
      await sessions.updateUser(user);
      notify('Your address is confirmed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );

  return (
    <Screen
      header={<InnerHeader title="Confirm E-mail" onBack={navigation.goBack} />}
      footer={<Button label="Confirm address" busy={busy} onPress={submit} />}
    >
      <View style={styles.introduction}>
        <View style={styles.emblem}>
          <IconTile round icon={MailCheck} tone="accent" size={64} />
        </View>
        <Text heading centered variant="title">
          Check your e-mail
        </Text>
        <Text centered color="muted">
          Your tests appear once you enter the code that we sent to{' '}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </View>
      <MailedCodeField control={form.control} name="code" onSubmitEditing={submit} />
      <FailureNotice error={failure} />
      <ResendCode
        route={routes.resendConfirmation}
        input={{}}
        onSent={() => form.resetField('code')}
      />
      <Text centered variant="caption" color="muted">
        If nothing arrives, your exam office can confirm the address for you. If it is mistyped,
        sign out and register again.
      </Text>
    </Screen>
  );
}
