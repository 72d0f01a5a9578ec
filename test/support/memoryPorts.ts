import type { KeystorePort, StoragePort } from '../../src/services/ports';

export function memoryStorage(entries = new Map<string, string>()): StoragePort {
  return {
    keys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}

export function memoryKeystore(): KeystorePort {
  let stored: string | null = null;
  return {
    read: async () => stored,
    async write(secret) {
      stored = secret;
    },
    async clear() {
      stored = null;
    },
  };
}
