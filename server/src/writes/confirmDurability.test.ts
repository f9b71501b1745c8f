import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInstitute, createWorksheetPdf, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildDatabaseUrl, startMongod } from '../../../dev/support/startMongod';
import { ScopedCollection } from '../db/ScopedCollection';

const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-mongod-'));
const mongod = await startMongod(dataDirectory, ['--setParameter=enableTestCommands=1']);
const server = await startTestServer({ mongodbUrl: buildDatabaseUrl(mongod.url, 'tuition') });
const { owner, workspaceId } = await createInstitute(server);
const pdf = await createWorksheetPdf();
afterAll(async () => {
  await server.stop();
  await mongod.stop();
  await rm(dataDirectory, { recursive: true });
});

function createUpload(idempotencyKey = randomUUID()) {
  const input = { workspaceId, name: pdf.name, mime: pdf.mimeType, sizeBytes: pdf.buffer.length };
  return owner.api.files.createUpload(input, { context: { idempotencyKey } });
}

async function failCommands(data: object) {
  const admin = server.runtime.database.admin();
  await admin.command({ configureFailPoint: 'failCommand', mode: 'alwaysOn', data });
  onTestFinished(() => admin.command({ configureFailPoint: 'failCommand', mode: 'off' }));
}

/** For the rest of the test reads succeed, and no update is confirmed by a majority. */
function simulateLostMajority() {
  const writeConcernError = { code: 189, errmsg: 'Primary stepped down while waiting for replication' };
  return failCommands({ failCommands: ['update'], writeConcernError });
}

test('a write whose duplicate record has been rolled back answers 503', async () => {
  const idempotencyKey = randomUUID();
  await createUpload(idempotencyKey);
  const spy = vi
    .spyOn(ScopedCollection.prototype, 'findOne')
    .mockImplementation(async function (filter, options) {
      const [document = null] = await this.find(filter, { ...options, limit: 1 });
      return document?._id.endsWith(idempotencyKey) ? null : document;
    });
  onTestFinished(() => spy.mockRestore());
  await expect(createUpload(idempotencyKey)).rejects.toMatchObject({ status: 503 });
});

test('a repeated write is not acknowledged without a majority', async () => {
  const idempotencyKey = randomUUID();
  await createUpload(idempotencyKey);
  await simulateLostMajority();
  await expect(createUpload(idempotencyKey)).rejects.toMatchObject({ status: 503 });
});

test('a repeated upload is not acknowledged without a majority', async () => {
  const { uploadPath } = await createUpload();
  const putBytes = async () =>
    (await fetch(server.url + uploadPath, { method: 'PUT', body: pdf.buffer })).status;
  const firstStatus = await putBytes();
  await simulateLostMajority();
  expect([firstStatus, await putBytes()]).toEqual([204, 503]);
});
