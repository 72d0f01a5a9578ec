import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../context/AppContext';
import type { FrontCamera } from '../../hooks/useFrontCamera';

/** The live picture, filling its parent. This is the one place that turns the camera on. */
export function CameraFeed({ camera }: { camera: FrontCamera }): ReactElement | null {
  const { Preview } = useServices().ports.camera;
  const { mayRun, handle, setFeed } = camera;

  useEffect(
    () => (mayRun ? () => setFeed(feed => (feed === 'on' ? 'off' : feed)) : undefined),
    [mayRun, setFeed],
  );

  const fail = (): void => setFeed('failed');
  // On a device with no front camera, the preview throws as it renders.
  return mayRun ? (
    <ErrorBoundary fallback={null} onError={fail}>
      <Preview
        ref={handle}
        onStarted={() => setFeed('on')}
        onInterrupted={() => setFeed('off')}
        onError={fail}
      />
    </ErrorBoundary>
  ) : null;
}
