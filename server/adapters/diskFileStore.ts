import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from '../src/ports/FileStore';

const OBJECT_KEY_PATTERN = /^[\w-]+\/[\w-]+$/;

export function createDiskFileStore(rootDirectory: string): FileStore {
  function resolveObjectPath(key: string): string {
    if (!OBJECT_KEY_PATTERN.test(key))
      throw new Error(`Object key "${key}" does not match ${OBJECT_KEY_PATTERN}`);
    return path.join(rootDirectory, key);
  }

  return {
    async writeObject(key, body) {
      const objectPath = resolveObjectPath(key);
      const temporaryPath = `${objectPath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(objectPath), { recursive: true });
      try {
        await pipeline(body, createWriteStream(temporaryPath, { flush: true }));
        await rename(temporaryPath, objectPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readObject(key) {
      try {
        return (await open(resolveObjectPath(key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deleteObject: (key) => rm(resolveObjectPath(key), { force: true }),
  };
}
