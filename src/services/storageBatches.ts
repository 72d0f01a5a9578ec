import type { StoragePort } from './ports';

/** Before Android 12, SQLite refuses a statement that names over 999 keys. */
const MOST_KEYS = 900;

export function inBatches(storage: StoragePort, size: number = MOST_KEYS): StoragePort {
  async function inTurn<Item>(
    items: Item[],
    run: (batch: Item[]) => Promise<unknown>,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += size) {
      await run(items.slice(start, start + size));
    }
  }

  return {
    keys: storage.keys,
    async getMany(keys) {
      const found = {};
      await inTurn(keys, async batch => Object.assign(found, await storage.getMany(batch)));
      return found;
    },
    setMany: entries =>
      inTurn(Object.entries(entries), batch => storage.setMany(Object.fromEntries(batch))),
    removeMany: keys => inTurn(keys, storage.removeMany),
  };
}
