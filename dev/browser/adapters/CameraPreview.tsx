import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraPreviewProps } from '../../../src/services/ports';
import { useLinked } from '../useLinked';
import { recordDeviceState } from './deviceState';
import { encodeJpeg } from './encodeJpeg';
import { closeWebcam, openWebcam } from './webcam';

let mountedPreviews = 0;

/** The picture chosen in the panel, or else the webcam. */
export function CameraPreview(props: CameraPreviewProps): ReactElement {
  const picture = useLinked('picture');
  useEffect(() => {
    mountedPreviews += 1;
    recordDeviceState('cameraOn', true);
    return () => {
      mountedPreviews -= 1;
      recordDeviceState('cameraOn', mountedPreviews > 0);
    };
  }, []);
  return picture ? <PicturePreview picture={picture} {...props} /> : <WebcamPreview {...props} />;
}

function PicturePreview({
  picture,
  ref,
  onStarted,
}: CameraPreviewProps & { picture: string }): ReactElement {
  useImperativeHandle(ref, () => ({ capture: async () => picture }), [picture]);
  return (
    <img
      className="camera"
      alt=""
      src={`data:image/jpeg;base64,${picture}`}
      onLoad={() => onStarted()}
    />
  );
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  // A video that has only just loaded has no frame to read yet.
  await new Promise(resolve => video.requestVideoFrameCallback(resolve));
  return encodeJpeg(video);
}

function WebcamPreview({ ref, onStarted, onError }: CameraPreviewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(
    ref,
    () => ({ capture: () => captureFrame(video.current as HTMLVideoElement) }),
    [],
  );

  useEffect(() => {
    const opening = openWebcam();
    opening.then(
      stream => {
        if (video.current) {
          video.current.srcObject = stream;
          stream
            .getVideoTracks()[0]
            ?.addEventListener('ended', () => reportError(new Error('The webcam stopped.')));
        }
      },
      (error: Error) => video.current && reportError(error),
    );
    return () => {
      opening.then(closeWebcam, () => undefined);
    };
  }, []);

  return (
    <video
      ref={video}
      className="camera"
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onStarted()}
    />
  );
}
