import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeystorePort } from '../ports';

const service = 'org.quillseal.session';

export const keystore: KeystorePort = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    const saved = await setGenericPassword('session', secret, {
      service,
      // Answers must still sync while the phone is locked, on iOS and on Android.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keystore did not save the session');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
