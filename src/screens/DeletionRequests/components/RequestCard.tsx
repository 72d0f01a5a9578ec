import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../../core/contract';
import type { DeletionRequest, Role } from '../../../../core/contract';
import { nameOf } from '../../../../core/text/oversightWords';
import { formatDayAndTime } from '../../../../core/text/time';
import { Avatar } from '../../../components/atoms/Avatar';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useNotify } from '../../../context/ToastContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useServerTime } from '../../../hooks/useServerTime';
import { describeFailure } from '../../../services/api/failures';
import { styles } from '../styles';

const ROLE_WORDS: Record<Role, string> = {
  candidate: 'Candidate',
  proctor: 'Proctor',
  admin: 'Admin',
};

export function RequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { userId, email, role, requestedAt, obstacle } = request;
  const notify = useNotify();
  const [asking, setAsking] = useState(false);
  const when = useServerTime(now => formatDayAndTime(requestedAt, now));
  const { mutate, isPending } = useApiMutation(routes.completeDeletion, {
    onSuccess: () => notify('The account and its data are erased'),
    onError: error => notify(describeFailure(error), 'danger'),
  });
  return (
    <Card role="group" aria-label={nameOf(request)}>
      <Row>
        <Avatar name={nameOf(request)} />
        <View style={styles.names}>
          <Text variant="cardTitle">{nameOf(request)}</Text>
          <Text variant="caption" color="muted">
            {email}
          </Text>
          <Text variant="caption" color="muted">
            {ROLE_WORDS[role]} · {when}
          </Text>
        </View>
      </Row>
      {obstacle ? (
        <Notice tone="warning" icon={Hourglass} message={obstacle} />
      ) : (
        <Button
          label="Erase account"
          variant="destructive"
          icon={Trash}
          busy={isPending}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        visible={asking}
        icon={Trash}
        tone="danger"
        title="Erase this account?"
        message={`This erases ${email} with its photos, answers, results and logs. Only nameless scores stay, so that no rank moves. This cannot be undone.`}
        confirmLabel="Erase"
        confirmVariant="destructive"
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          mutate({ userId });
        }}
      />
    </Card>
  );
}
