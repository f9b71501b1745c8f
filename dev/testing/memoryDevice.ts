import type { FileStorage, SavedFile } from '../../app/src/ports/FileStorage';
import type { KeyValueStore } from '../../app/src/ports/KeyValueStore';
import { KeyedQueue } from '../../server/src/db/KeyedQueue';

/** A device's two stores, in memory. Files have a size and an age but no content. */
export function createMemoryDevice() {
  const valuesByKey = new Map<string, string>();
  const filesByKey = new Map<string, SavedFile>();
  const locks = new KeyedQueue();

  const storage: KeyValueStore = {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    async replaceItem(replacedKey, key, value) {
      valuesByKey.set(key, value);
      valuesByKey.delete(replacedKey);
    },
    // Sorted like IndexedDB's, so that nothing can rely on the order of insertion.
    listKeys: async (prefix) => [...valuesByKey.keys()].filter((key) => key.startsWith(prefix)).sort(),
    runExclusive: (lockName, task) => locks.runTask(lockName, task),
  };
  const fileStorage: Pick<FileStorage, 'getFileUri' | 'listFiles' | 'deleteFiles'> = {
    getFileUri: async (key) => (filesByKey.has(key) ? `memory:${key}` : null),
    listFiles: async (directory) =>
      [...filesByKey.values()].filter(({ key }) => key.startsWith(`${directory}/`)),
    deleteFiles: async (key) => void filesByKey.delete(key),
  };
  return {
    storage,
    fileStorage,
    addFile(key: string, details: Partial<SavedFile> = {}): void {
      filesByKey.set(key, { key, sizeBytes: 1_000, savedAt: Date.now(), ...details });
    },
    listFileKeys: () => [...filesByKey.keys()],
  };
}
