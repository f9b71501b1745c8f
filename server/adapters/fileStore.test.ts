import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { createDiskFileStore } from './diskFileStore';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-file-store-'));
afterAll(() => rm(rootDirectory, { recursive: true }));
const diskFileStore = createDiskFileStore(rootDirectory);

function createKey() {
  return `${randomUUID()}/${randomUUID()}`;
}

async function* generateFailingBody() {
  yield Buffer.from('partial');
  throw new Error('Connection reset');
}

describe.each([{ name: 'disk', fileStore: diskFileStore }])(
  'the FileStore contract: $name',
  ({ fileStore }) => {
    test('an object is read back byte for byte', async () => {
      const key = createKey();
      const bytes = randomBytes(300_000);
      await fileStore.writeObject(key, Readable.from(bytes));
      expect(bytes.equals(await readBuffer(await fileStore.readObject(key)))).toBe(true);
    });

    test('an unknown key reads as null', async () => {
      expect(await fileStore.readObject(createKey())).toBeNull();
    });

    test('a second write replaces the object', async () => {
      const key = createKey();
      await fileStore.writeObject(key, Readable.from('first version'));
      await fileStore.writeObject(key, Readable.from('second'));
      expect(await readText(await fileStore.readObject(key))).toBe('second');
    });

    test('a failed write leaves the previous object', async () => {
      const key = createKey();
      await fileStore.writeObject(key, Readable.from('complete'));
      await expect(fileStore.writeObject(key, Readable.from(generateFailingBody()))).rejects.toThrow(
        'Connection reset',
      );
      expect(await readText(await fileStore.readObject(key))).toBe('complete');
    });

    test('a deleted object reads as null', async () => {
      const key = createKey();
      await fileStore.writeObject(key, Readable.from('content'));
      await fileStore.deleteObject(key);
      expect(await fileStore.readObject(key)).toBeNull();
    });

    test('deleting an unknown key succeeds', async () => {
      await expect(fileStore.deleteObject(createKey())).resolves.toBeUndefined();
    });
  },
);

test('a failed write leaves no temporary file on disk', async () => {
  const key = createKey();
  await expect(diskFileStore.writeObject(key, Readable.from(generateFailingBody()))).rejects.toThrow(
    'Connection reset',
  );
  expect(await readdir(path.join(rootDirectory, path.dirname(key)))).toEqual([]);
});

test.each(['no-directory', 'workspace/../file', 'workspace/nested/file'])(
  'the disk store refuses the key %s',
  async (key) => {
    await expect(diskFileStore.readObject(key)).rejects.toThrow('does not match');
  },
);
