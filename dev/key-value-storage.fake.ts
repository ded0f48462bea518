import type { KeyValueStorage } from '../src/services/key-value-storage';

export type FakeKeyValueStorage = KeyValueStorage & {
  items: Map<string, string>;
  /** While set, every read rejects with it. */
  readError: Error | null;
  /** While set, every write rejects with it. */
  writeError: Error | null;
};

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    items: new Map(),
    readError: null,
    writeError: null,
    async getItem(key) {
      if (storage.readError) throw storage.readError;
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeError) throw storage.writeError;
      storage.items.set(key, value);
    },
    async removeItem(key) {
      if (storage.writeError) throw storage.writeError;
      storage.items.delete(key);
    },
  };
  return storage;
}
