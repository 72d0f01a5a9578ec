import type { KeystorePort, StoragePort } from '../../../src/services/ports';

const STORAGE_KEY = 'quillseal.storage';
const KEYSTORE_KEY = 'quillseal.keystore';

// Every entry lives in one item, which makes each write all or nothing.
function load(): Record<string, string> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

function save(entries: Record<string, string>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
}

export const storage: StoragePort = {
  keys: async () => Object.keys(load()),
  async getMany(keys) {
    const stored = load();
    return Object.fromEntries(keys.map(key => [key, stored[key] ?? null]));
  },
  setMany: async entries => save({ ...load(), ...entries }),
  removeMany: async keys =>
    save(Object.fromEntries(Object.entries(load()).filter(([key]) => !keys.includes(key)))),
};

export const keystore: KeystorePort = {
  read: async () => localStorage.getItem(KEYSTORE_KEY),
  write: async secret => localStorage.setItem(KEYSTORE_KEY, secret),
  clear: async () => localStorage.removeItem(KEYSTORE_KEY),
};
