import type { BundledServer } from '../../config';
import { appLifecycle } from '../../platform/appLifecycle';
import { createAxiosHttp } from '../../platform/axiosHttp';
import { systemTime } from '../../platform/systemTime';
import type { Ports } from '../ports';
import { camera } from './camera';
import { createForegroundService } from './foregroundService';
import { keystore } from './keystore';
import { createNetwork } from './network';
import { share } from './share';
import { splash } from './splash';
import { storage } from './storage';
import { wakeLock } from './wakeLock';
import { webCrypto } from './webCrypto';

/** Call once, from the entry point: Android can run the foreground service with no screen mounted. */
export function createDevicePorts(server: BundledServer): Ports {
  return {
    serverPublicKey: server.publicKey,
    http: createAxiosHttp(server.address),
    webCrypto,
    keystore,
    storage,
    time: systemTime,
    network: createNetwork(),
    lifecycle: appLifecycle,
    wakeLock,
    foregroundService: createForegroundService(),
    camera,
    share,
    splash,
  };
}
