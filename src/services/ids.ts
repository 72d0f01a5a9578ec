import uuid from 'react-native-uuid';
import type { Cipher } from '../../core/envelope';
import type { StoragePort } from './ports';

const DEVICE_ID_KEY = 'v1/device-id';

export function idMaker(cipher: Cipher): () => string {
  // Left to itself, the library draws from Math.random.
  return () => uuid.v4({ random: [...cipher.randomBytes(16)] });
}

export async function loadDeviceId(storage: StoragePort, newId: () => string): Promise<string> {
  const stored = (await storage.getMany([DEVICE_ID_KEY]))[DEVICE_ID_KEY];
  if (stored) {
    return stored;
  }
  const deviceId = newId();
  await storage.setMany({ [DEVICE_ID_KEY]: deviceId });
  return deviceId;
}
