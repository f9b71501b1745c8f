import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStore } from '../src/ports/FileStore';

/** Above 5 MB, S3 receives an object in parts. */
const OBJECT_SIZES = [300_000, 12_000_000];

export function createKey() {
  return `${randomUUID()}/${randomUUID()}`;
}

export async function* generateFailingBody(byteCount: number) {
  yield Buffer.alloc(byteCount);
  throw new Error('Connection reset');
}

/** Defines the tests that every FileStore must pass. */
export function defineFileStoreTests(fileStore: FileStore): void {
  test.each(OBJECT_SIZES)('an object of %i bytes is read back byte for byte', async (byteCount) => {
    const key = createKey();
    const bytes = randomBytes(byteCount);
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

  test.each(OBJECT_SIZES)(
    'a write that fails after %i bytes leaves the previous object',
    async (byteCount) => {
      const key = createKey();
      await fileStore.writeObject(key, Readable.from('complete'));
      await expect(fileStore.writeObject(key, Readable.from(generateFailingBody(byteCount)))).rejects.toThrow(
        'Connection reset',
      );
      expect(await readText(await fileStore.readObject(key))).toBe('complete');
    },
  );

  test('a deleted object reads as null', async () => {
    const key = createKey();
    await fileStore.writeObject(key, Readable.from('content'));
    await fileStore.deleteObject(key);
    expect(await fileStore.readObject(key)).toBeNull();
  });

  test('deleting an unknown key succeeds', async () => {
    await expect(fileStore.deleteObject(createKey())).resolves.toBeUndefined();
  });

  test.each(['no-directory', 'workspace/../file', 'workspace/nested/file'])(
    'the key %s is refused',
    async (key) => {
      await expect(fileStore.readObject(key)).rejects.toThrow('does not match');
    },
  );
}
