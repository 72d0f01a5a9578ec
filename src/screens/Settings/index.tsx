import Camera from 'lucide-react-native/icons/camera';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '../../components/atoms/GroupLabel';
import { ListRow } from '../../components/molecules/ListRow';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/stack';
import { DataDeletion } from './components/DataDeletion';
import { Identity } from './components/Identity';
import { NameRow } from './components/NameRow';
import { SignOut } from './components/SignOut';
import { ThemeChoice } from './components/ThemeChoice';
import { styles } from './styles';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const user = useUser();
  return (
    <Screen header={<InnerHeader title="Settings" onBack={navigation.goBack} />}>
      <Identity />
      <View style={styles.group}>
        <GroupLabel>Profile</GroupLabel>
        {!user.emailConfirmed && (
          <ListRow
            icon={MailWarning}
            tone="warning"
            title="Confirm your address"
            subtitle="Your tests appear once it is confirmed"
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        <NameRow />
        {user.role === 'candidate' && (
          <ListRow
            icon={Camera}
            tone="accent"
            title="Profile photo"
            subtitle={
              user.profilePhotoRef
                ? 'Registered for face checks'
                : 'Add one for tests with a face check'
            }
            onPress={() => navigation.navigate('ProfilePhoto')}
          />
        )}
      </View>
      <View style={styles.group}>
        <GroupLabel>Dark mode</GroupLabel>
        <ThemeChoice />
      </View>
      <View style={styles.group}>
        <GroupLabel>Account</GroupLabel>
        <DataDeletion />
        <SignOut />
      </View>
    </Screen>
  );
}
