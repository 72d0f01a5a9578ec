import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../../core/contract';
import { Avatar } from '../../../components/atoms/Avatar';
import { Chip } from '../../../components/atoms/Chip';
import { Text } from '../../../components/atoms/Text';
import { useProfilePhoto } from '../../../hooks/useProfilePhoto';
import { useUser } from '../../../hooks/useUser';
import { styles } from '../styles';

const ROLE_NAMES: Record<Role, string> = {
  candidate: 'Candidate',
  proctor: 'Proctor',
  admin: 'Administrator',
};

export function Identity(): ReactElement {
  const { displayName, email, role } = useUser();
  const photo = useProfilePhoto();
  return (
    <View style={styles.identity}>
      <Avatar name={displayName} photo={photo} size={80} />
      <View style={styles.names}>
        <Text centered variant="bar">
          {displayName}
        </Text>
        <Text centered color="muted">
          {email}
        </Text>
      </View>
      <Chip label={ROLE_NAMES[role]} tone="note" />
    </View>
  );
}
