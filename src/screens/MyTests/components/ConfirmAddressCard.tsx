import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import { MINUTE_MS } from '../../../../core/rules/limits';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { useApiQuery } from '../../../hooks/useApi';
import { useUser } from '../../../hooks/useUser';
import { useStack } from '../../../navigation/stack';

export function ConfirmAddressCard(): ReactElement {
  const stack = useStack();
  const { email } = useUser();
  // The admin can confirm it too.
  useApiQuery(routes.me, {}, { refetchInterval: MINUTE_MS });
  return (
    <Card highlighted>
      <ListRow
        bare
        icon={MailCheck}
        tone="info"
        title="Confirm your e-mail address"
        subtitle={`Your tests appear once you enter the code that we sent to ${email}.`}
      />
      <Button label="Enter the code" onPress={() => stack.navigate('ConfirmEmail')} />
    </Card>
  );
}
