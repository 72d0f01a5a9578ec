import type { CameraPort } from '../../../src/services/ports';
import { panelLink } from '../panelLink';
import { CameraPreview } from './CameraPreview';
import { recordDeviceState } from './deviceState';
import { closeWebcam, openWebcam } from './webcam';

export const camera: CameraPort = {
  async permission() {
    if (panelLink.read('picture')) {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      if ((await camera.permission()) !== 'granted') {
        closeWebcam(await openWebcam());
      }
      return 'granted';
    } catch (error) {
      // A missing or busy webcam is no refusal: the preview reports it.
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'denied'
        : 'granted';
    }
  },
  openSettings: async () => recordDeviceState('settingsOpened', true),
  Preview: CameraPreview,
};
