import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useProfilePhoto } from '../../hooks/useProfilePhoto';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/stack';
import { PhotoBooth } from './components/PhotoBooth';
import { PrivacyNote } from './components/PrivacyNote';
import { styles } from './styles';

export function ProfilePhotoScreen({
  route,
  navigation,
}: ScreenProps<'ProfilePhoto'>): ReactElement {
  const { profilePhotoRef, displayName } = useUser();
  const photo = useProfilePhoto();
  const [isTaking, setIsTaking] = useState(profilePhotoRef === null);
  const header = <InnerHeader title="Profile Photo" onBack={navigation.goBack} />;
  if (isTaking) {
    return <PhotoBooth header={header} canWait={route.params?.canWait} />;
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Replace photo" icon={Camera} onPress={() => setIsTaking(true)} />}
    >
      <View style={styles.column}>
        <View style={styles.portrait}>
          <Avatar name={displayName} photo={photo} size={200} />
          <Text heading variant="bar" centered>
            Your photo is registered
          </Text>
        </View>
        <PrivacyNote />
        <Notice
          tone="info"
          message="If you replace it after a test with a face check has been assigned, the admin is told that it changed."
        />
      </View>
    </Screen>
  );
}
