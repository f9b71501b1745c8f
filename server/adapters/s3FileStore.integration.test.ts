import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { createInstitute, createWorksheetPdf, startTestServer, uploadFile } from '@tuition/dev/testing';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startSeaweedFs } from '../../dev/testing/startSeaweedFs';
import { startTcpProxy } from '../../dev/testing/startTcpProxy';
import { FileStoreUnavailableError } from '../src/ports/FileStore';
import { createKey, defineFileStoreTests } from './fileStore.cases';
import { createS3FileStore } from './s3FileStore';

const seaweedFs = await startSeaweedFs();
afterAll(() => seaweedFs.stop());
const { environment } = seaweedFs;
const fileStore = await createS3FileStore(environment);

describe('the FileStore contract', () => defineFileStoreTests(fileStore));

test('an upload through the API reaches the bucket', async () => {
  const server = await startTestServer({ services: { fileStore } });
  onTestFinished(() => server.stop());
  const { owner, workspaceId } = await createInstitute(server);
  const pdf = await createWorksheetPdf();
  const fileId = await uploadFile(owner, workspaceId, pdf);
  expect(await readBuffer(await fileStore.readObject(`${workspaceId}/${fileId}`))).toEqual(pdf.buffer);
});

test.each([{ S3_SECRET_ACCESS_KEY: 'wrong-secret' }, { S3_BUCKET: 'unknown-bucket' }])(
  'the setting %o is refused at startup',
  async (override) => {
    await expect(createS3FileStore({ ...environment, ...override })).rejects.toThrow(
      'Cannot open the bucket',
    );
  },
);

test('an unreachable server is reported as unavailable', async () => {
  const proxy = await startTcpProxy(environment.S3_ENDPOINT);
  const proxiedStore = await createS3FileStore({ ...environment, S3_ENDPOINT: proxy.url });
  proxy.stop();
  await expect(proxiedStore.writeObject(createKey(), Readable.from('content'))).rejects.toThrow(
    FileStoreUnavailableError,
  );
});
