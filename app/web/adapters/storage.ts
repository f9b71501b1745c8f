import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const store = createStore('tuition-values', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    replaceItem: (replacedKey, key, value) =>
      store('readwrite', (objectStore) => {
        objectStore.put(value, key);
        objectStore.delete(replacedKey);
        return promisifyRequest(objectStore.transaction);
      }),
    listKeys: async (prefix) => (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
    runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
  };
}
