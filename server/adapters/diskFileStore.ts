import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { validateObjectKey, type FileStore } from '../src/ports/FileStore';

/** A write in progress is named `{start time in ms}.{uuid}.partial`, in the root directory. */
const PARTIAL_FILE_PATTERN = /^\d+\.[\w-]+\.partial$/;
const ABANDONED_WRITE_AGE_MS = 3_600_000;

/** Deletes the partial files that killed processes have left. It creates `rootDirectory` if needed. */
export async function deleteAbandonedWrites(rootDirectory: string): Promise<void> {
  await mkdir(rootDirectory, { recursive: true });
  for (const name of await readdir(rootDirectory)) {
    if (PARTIAL_FILE_PATTERN.test(name) && Date.now() - Number.parseInt(name, 10) > ABANDONED_WRITE_AGE_MS)
      await rm(path.join(rootDirectory, name), { force: true });
  }
}

/** Makes the directory's entries survive a power loss. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  function resolveObjectPath(key: string): string {
    return path.join(rootDirectory, validateObjectKey(key));
  }

  return {
    async writeObject(key, body) {
      const objectPath = resolveObjectPath(key);
      const temporaryPath = path.join(rootDirectory, `${Date.now()}.${randomUUID()}.partial`);
      const createdDirectory = await mkdir(path.dirname(objectPath), { recursive: true });
      if (createdDirectory) await flushDirectory(rootDirectory);
      try {
        await pipeline(body, createWriteStream(temporaryPath, { flush: true }));
        await rename(temporaryPath, objectPath);
        await flushDirectory(path.dirname(objectPath));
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
