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

const OBJECT_KEY_PATTERN = /^[\w-]+\/[\w-]+$/;

/** Returns `key`, or throws when it does not have the form that `FileStore` describes. */
export function validateObjectKey(key: string): string {
  if (!OBJECT_KEY_PATTERN.test(key))
    throw new Error(`Object key "${key}" does not match ${OBJECT_KEY_PATTERN}`);
  return key;
}

/** The store's server could not be reached, or refused the request. */
export class FileStoreUnavailableError extends Error {}

/** True when the store is unreachable or a volume is full, so that the client should retry later. */
export function isStorageUnavailableError(error: unknown): boolean {
  if (error instanceof FileStoreUnavailableError) return true;
  return error instanceof Error && 'code' in error && (error.code === 'ENOSPC' || error.code === 'EDQUOT');
}
