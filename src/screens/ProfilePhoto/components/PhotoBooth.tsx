import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { Text } from '../../../components/atoms/Text';
import { Viewfinder } from '../../../components/camera/Viewfinder';
import { Notice } from '../../../components/molecules/Notice';
import { Screen } from '../../../components/templates/Screen';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useFrontCamera } from '../../../hooks/useFrontCamera';
import { useStack } from '../../../navigation/stack';
import { describeFailure } from '../../../services/api/failures';
import { styles } from '../styles';
import { PrivacyNote } from './PrivacyNote';

export function PhotoBooth({
  header,
  canWait,
}: {
  header: ReactElement;
  canWait?: boolean;
}): ReactElement {
  const { sessions } = useServices();
  const stack = useStack();
  const notify = useNotify();
  const camera = useFrontCamera();
  const [photo, setPhoto] = useState<string>();
  const { mutate, reset, isPending, error } = useApiMutation(routes.saveProfilePhoto, {
    onSuccess: user => sessions.updateUser(user),
  });

  function retake(): void {
    reset();
    setPhoto(undefined);
  }

  function onSuccess(): void {
    notify('Profile photo saved');
    stack.goBack();
  }

  const footer = photo ? (
    <>
      {error && <Notice tone="danger" message={describeFailure(error)} />}
      <View style={styles.actions}>
        <Button
          label="Retake"
          variant="outlined"
          disabled={isPending}
          onPress={retake}
          style={styles.action}
        />
        <Button
          label="Save photo"
          variant="accent"
          busy={isPending}
          onPress={() => mutate({ body: { photo } }, { onSuccess })}
          style={styles.action}
        />
      </View>
    </>
  ) : (
    <View style={styles.actions}>
      {canWait && (
        <Button label="Not now" variant="outlined" onPress={stack.goBack} style={styles.action} />
      )}
      <Button
        label="Take photo"
        icon={Camera}
        disabled={!camera.isOn}
        busy={camera.isCapturing}
        onPress={() => camera.capture().then(setPhoto)}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.column}>
        <View>
          <Text heading variant="bar">
            {photo ? 'Is your face clear?' : 'Centre your face in the outline'}
          </Text>
          <Text color="muted">Use even light, with nobody else in view.</Text>
        </View>
        <Viewfinder
          camera={camera}
          purpose="register your photo"
          aspectRatio={7 / 8}
          still={photo}
          outlined
        />
        <PrivacyNote />
      </View>
    </Screen>
  );
}
