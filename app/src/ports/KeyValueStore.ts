/** Durable text storage. A write is on disk when its promise resolves. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Sets `key` and removes `replacedKey` in one step. */
  replaceItem(replacedKey: string, key: string, value: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Runs the tasks of one `lockName` one at a time, across every browser tab that shares this store. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
}
