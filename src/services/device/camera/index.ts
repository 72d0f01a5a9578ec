import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionStatus } from 'react-native-vision-camera';
import type { CameraPermission, CameraPort } from '../../ports';
import { FrontCamera } from './FrontCamera';

const permissionByStatus: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const camera: CameraPort = {
  permission: async () => permissionByStatus[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
  Preview: FrontCamera,
};
