import type { KeystorePort } from '../../../src/services/ports';

export const KEYSTORE_KEY = 'keystore';

export const keystore: KeystorePort = {
  read: async () => localStorage.getItem(KEYSTORE_KEY),
  write: async secret => localStorage.setItem(KEYSTORE_KEY, secret),
  clear: async () => localStorage.removeItem(KEYSTORE_KEY),
};
