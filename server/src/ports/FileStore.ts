import type { Readable } from 'node:stream';

/** Stores objects under keys of the form `{workspaceId}/{fileId}`. */
export interface FileStore {
  /** Stores the stream atomically: when `body` fails, no partial object is visible under `key`. */
  writeObject(key: string, body: Readable): Promise<void>;
  /** Returns null when no object has that key. */
  readObject(key: string): Promise<Readable | null>;
  /** Succeeds when no object has that key. */
  deleteObject(key: string): Promise<void>;
}
