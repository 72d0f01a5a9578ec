import { useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../../ports';
import { captureJpeg } from './captureJpeg';

export function FrontCamera({
  ref,
  onStarted,
  onInterrupted,
  onError,
}: CameraPreviewProps): ReactElement {
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3 });
  useImperativeHandle(ref, () => ({ capture: () => captureJpeg(photoOutput) }), [photoOutput]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive
      outputs={[photoOutput]}
      // Upright as the preview shows it, however the phone is tilted.
      orientationSource="interface"
      // Android's default surface cannot be layered or given rounded corners.
      implementationMode="compatible"
      onPreviewStarted={onStarted}
      onInterruptionStarted={onInterrupted}
      onInterruptionEnded={onStarted}
      onError={onError}
    />
  );
}
