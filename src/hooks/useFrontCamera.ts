import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Dispatch, RefObject, SetStateAction } from 'react';
import { useServices } from '../context/AppContext';
import type { CameraHandle, CameraPermission } from '../services/ports';
import { useInFront } from './useInFront';

type Feed = 'off' | 'on' | 'failed';
type Obstacle = Exclude<CameraPermission, 'granted'> | 'failed';

export interface FrontCamera {
  isPermitted: boolean;
  obstacle: Obstacle | undefined;
  /** Asks for permission, opens the phone's settings or tries again, as the obstacle needs. */
  clearObstacle(): void;
  /** Permitted, working, and on a screen that is in view. */
  mayRun: boolean;
  isOn: boolean;
  /** A JPEG in base64, or nothing if the camera failed, which is then the obstacle. */
  capture(): Promise<string | undefined>;
  isCapturing: boolean;
  setFeed: Dispatch<SetStateAction<Feed>>;
  handle: RefObject<CameraHandle | null>;
}

/** The state of the front camera, which runs only while a `CameraFeed` shows it. */
export function useFrontCamera(onSwitch?: (on: boolean) => void): FrontCamera {
  const port = useServices().ports.camera;
  const inFront = useInFront();
  const inView = useIsFocused() && inFront;
  const [permission, setPermission] = useState<CameraPermission>();
  const [feed, setFeed] = useState<Feed>('off');
  const [isCapturing, setIsCapturing] = useState(false);
  const handle = useRef<CameraHandle>(null);

  // Read on each return, since it may have been changed in the phone's settings.
  useEffect(() => {
    if (inView) {
      void port.permission().then(found =>
        // Android reports one refusal as undetermined, which would prompt again at once.
        setPermission(known => (known === 'denied' && found === 'undetermined' ? known : found)),
      );
    }
  }, [port, inView]);

  const isOn = feed === 'on';
  const report = useEffectEvent((on: boolean) => onSwitch?.(on));
  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    report(true);
    return () => report(false);
  }, [isOn]);

  const isPermitted = permission === 'granted';
  const failure = feed === 'failed' ? feed : undefined;
  const obstacle = isPermitted ? failure : permission;

  function clearObstacle(): void {
    if (obstacle === 'undetermined') {
      port.requestPermission().then(setPermission, () => setPermission('denied'));
    } else if (obstacle === 'denied') {
      void port.openSettings();
    } else {
      setFeed('off');
    }
  }

  async function capture(): Promise<string | undefined> {
    setIsCapturing(true);
    try {
      return await handle.current?.capture();
    } catch {
      setFeed('failed');
      return undefined;
    } finally {
      setIsCapturing(false);
    }
  }

  return {
    isPermitted,
    obstacle,
    clearObstacle,
    mayRun: inView && isPermitted && !failure,
    isOn,
    capture,
    isCapturing,
    setFeed,
    handle,
  };
}
