import { Mutex } from 'es-toolkit';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV({ id: 'tuition' });
  const mutexesByName = new Map<string, Mutex>();
  return {
    getItem: async (key) => mmkv.getString(key) ?? null,
    setItem: async (key, value) => mmkv.set(key, value),
    removeItem: async (key) => void mmkv.remove(key),
    // MMKV has no transactions. Both calls are synchronous, and this order cannot lose the value.
    async replaceItem(replacedKey, key, value) {
      mmkv.set(key, value);
      mmkv.remove(replacedKey);
    },
    listKeys: async (prefix) => mmkv.getAllKeys().filter((key) => key.startsWith(prefix)),
    async runExclusive(lockName, task) {
      const mutex = mutexesByName.get(lockName) ?? new Mutex();
      mutexesByName.set(lockName, mutex);
      await mutex.acquire();
      try {
        return await task();
      } finally {
        mutex.release();
      }
    },
  };
}
