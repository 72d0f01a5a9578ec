import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import {
  ApiError,
  FACE_LOCKED_MESSAGE,
  PHOTO_REQUIRED_MESSAGE,
  routes,
} from '../../../../core/contract';
import { counted } from '../../../../core/text/words';
import { Button } from '../../../components/atoms/Button';
import { Viewfinder } from '../../../components/camera/Viewfinder';
import { Notice } from '../../../components/molecules/Notice';
import { useServices } from '../../../context/AppContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useShowChecks } from '../../../hooks/useChecks';
import { useUser } from '../../../hooks/useUser';
import { useStack } from '../../../navigation/stack';
import { describeFailure } from '../../../services/api/failures';
import type { StepBodyProps } from '../hooks/useChecklist';
import { VIEWFINDER_SHAPE } from '../styles';

export function FaceStep(props: StepBodyProps): ReactElement {
  const stack = useStack();
  const { profilePhotoRef } = useUser();
  if (props.checks.face.attemptsLeft === 0) {
    return (
      <Notice
        tone="danger"
        icon={Lock}
        title={FACE_LOCKED_MESSAGE}
        message="An admin can let you in or give you more attempts. This screen updates as soon as they do."
      />
    );
  }
  if (!profilePhotoRef) {
    return (
      <>
        <Notice
          tone="warning"
          icon={UserRound}
          title={PHOTO_REQUIRED_MESSAGE}
          message="It takes a moment, and you’ll come straight back here."
        />
        <Button
          label="Register photo"
          icon={Camera}
          onPress={() => stack.navigate('ProfilePhoto')}
        />
      </>
    );
  }
  return <FaceCapture {...props} />;
}

function FaceCapture({ attemptId, camera, checks }: StepBodyProps): ReactElement {
  const { deviceId } = useServices();
  const showChecks = useShowChecks(attemptId);
  const { mutate, variables, isPending, data, error } = useApiMutation(routes.verifyFace, {
    onSuccess: verdict => showChecks(verdict.checks),
  });
  const wasRefused = error instanceof ApiError;
  // With no reply the capture may have counted. Sending the same one cannot count twice.
  const unanswered = isPending || (error && !wasRefused) ? variables?.body.photo : undefined;
  const action = unanswered
    ? { label: 'Send again', icon: RotateCw }
    : { label: 'Capture', icon: Camera };

  async function match(): Promise<void> {
    const photo = unanswered ?? (await camera.capture());
    if (photo) {
      mutate({ attemptId, body: { deviceId, photo } });
    }
  }

  return (
    <>
      <Viewfinder
        camera={camera}
        purpose="verify your face"
        aspectRatio={VIEWFINDER_SHAPE}
        still={unanswered}
        outlined
      />
      {data?.passed === false && (
        <Notice
          tone="danger"
          title="That didn’t match your profile photo"
          message={`Face the light and look straight at the camera. ${counted(checks.face.attemptsLeft, 'attempt')} left.`}
        />
      )}
      {error && (
        <Notice
          tone="warning"
          message={`${describeFailure(error)}${wasRefused ? ' No attempt was used.' : ''}`}
        />
      )}
      {!camera.obstacle && (
        <Button
          label={isPending ? 'Matching…' : action.label}
          icon={action.icon}
          disabled={!camera.isOn}
          busy={isPending || camera.isCapturing}
          onPress={match}
        />
      )}
    </>
  );
}
