import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { DAY_MS } from '@tuition/core/common';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDiskFileStore, deleteAbandonedWrites } from './diskFileStore';
import { createKey, defineFileStoreTests, generateFailingBody } from './fileStore.cases';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-file-store-'));
afterAll(() => rm(rootDirectory, { recursive: true }));
const diskFileStore = createDiskFileStore(rootDirectory);

async function listPartialFiles() {
  return (await readdir(rootDirectory, { recursive: true })).filter((name) => name.endsWith('.partial'));
}

describe('the FileStore contract: disk', () => defineFileStoreTests(diskFileStore));

test('a failed write leaves no temporary file on disk', async () => {
  await expect(
    diskFileStore.writeObject(createKey(), Readable.from(generateFailingBody(10))),
  ).rejects.toThrow('Connection reset');
  expect(await listPartialFiles()).toEqual([]);
});

test('an abandoned write is deleted, and a running one is kept', async () => {
  const runningName = `${Date.now()}.running.partial`;
  onTestFinished(() => rm(path.join(rootDirectory, runningName)));
  for (const name of [runningName, `${Date.now() - DAY_MS}.abandoned.partial`])
    await writeFile(path.join(rootDirectory, name), 'content');
  await deleteAbandonedWrites(rootDirectory);
  expect(await listPartialFiles()).toEqual([runningName]);
});
