import type { StoragePort } from '../../../src/services/ports';

function read(keys: string[]): Record<string, string | null> {
  return Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)]));
}

function write(entries: Record<string, string | null>): void {
  Object.entries(entries).forEach(([key, value]) =>
    value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value),
  );
}

export const storage: StoragePort = {
  keys: async () => Object.keys(localStorage),
  getMany: async keys => read(keys),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  async setMany(entries) {
    const before = read(Object.keys(entries));
    try {
      write(entries);
    } catch (error) {
      write(before);
      throw error;
    }
  },
};
