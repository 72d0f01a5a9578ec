import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { Viewfinder } from '../../../components/camera/Viewfinder';
import { Notice } from '../../../components/molecules/Notice';
import { useServices } from '../../../context/AppContext';
import { useApiMutation } from '../../../hooks/useApi';
import { useShowChecks } from '../../../hooks/useChecks';
import { describeFailure } from '../../../services/api/failures';
import type { StepBodyProps } from '../hooks/useChecklist';
import { VIEWFINDER_SHAPE } from '../styles';

export function CameraStep({ attemptId, camera }: StepBodyProps): ReactElement {
  const { deviceId } = useServices();
  const { mutate, isPending, error } = useApiMutation(routes.confirmCamera, {
    onSuccess: useShowChecks(attemptId),
  });
  return (
    <>
      <Viewfinder camera={camera} purpose="take this test" aspectRatio={VIEWFINDER_SHAPE} />
      {error && <Notice tone="danger" message={describeFailure(error)} />}
      {!camera.obstacle && (
        <Button
          label="I’m clearly visible"
          icon={Check}
          disabled={!camera.isOn}
          busy={isPending}
          onPress={() => mutate({ attemptId, body: { deviceId } })}
        />
      )}
    </>
  );
}
