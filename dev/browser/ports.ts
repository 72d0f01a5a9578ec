import { appLifecycle } from '../../src/platform/appLifecycle';
import { systemTime } from '../../src/platform/systemTime';
import type { Ports } from '../../src/services/ports';
import { camera } from './adapters/camera';
import { recordedHold, resetDeviceState } from './adapters/deviceState';
import { keystore } from './adapters/keystore';
import { http, network } from './adapters/network';
import { share } from './adapters/share';
import { storage } from './adapters/storage';

/** Defined in the Vite config. */
declare const SERVER_PUBLIC_KEY: string;

export function createBrowserPorts(): Ports {
  resetDeviceState();
  return {
    serverPublicKey: SERVER_PUBLIC_KEY,
    http,
    webCrypto: crypto,
    keystore,
    storage,
    time: systemTime,
    network,
    lifecycle: appLifecycle,
    wakeLock: recordedHold('wakeLock'),
    foregroundService: { ...recordedHold('foregroundService'), async requestPermission() {} },
    camera,
    share,
    splash: { async hide() {} },
  };
}
