import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import express, { type Request, type Router } from 'express';
import { createScope } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import type { Runtime } from '../../scope';
import { confirmStoredFile, findUpload, storeUpload, type ReceivedFile } from './storeUpload';
import { UPLOAD_PATH_PREFIX, verifyUploadToken } from './uploadTickets';

/** A connection that carries no bytes for this long is closed. */
const IDLE_TIMEOUT_MS = 120_000;

async function receiveBody(request: Request, temporaryPath: string): Promise<ReceivedFile> {
  const hash = createHash('sha256');
  request.setTimeout(IDLE_TIMEOUT_MS).on('data', (chunk: Buffer) => hash.update(chunk));
  await pipeline(request, createWriteStream(temporaryPath, { mode: 0o600 })).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ECONNRESET' ? createError('BAD_REQUEST', 'files.sizeMismatch') : error;
    },
  );
  return { path: temporaryPath, hash: hash.digest('base64url') };
}

async function receiveUpload(runtime: Runtime, token: string, request: Request): Promise<void> {
  const claims = await verifyUploadToken(createScope(runtime), token);
  const file = await findUpload(runtime, claims);
  // A stored file is immutable. A repeated request is a retry whose first response was lost.
  if (file.state === 'stored') return confirmStoredFile(runtime, file);
  // Node delivers exactly Content-Length bytes or fails the stream, so this header bounds the body.
  if (Number(request.get('content-length')) !== file.sizeBytes)
    throw createError('BAD_REQUEST', 'files.sizeMismatch');

  const temporaryPath = path.join(tmpdir(), `tuition-upload-${randomUUID()}`);
  try {
    const received = await receiveBody(request, temporaryPath);
    await runtime.writeQueue.runTask(`upload:${file._id}`, () => storeUpload(runtime, claims, received));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function createUploadRouter(runtime: Runtime): Router {
  return express.Router().put(`${UPLOAD_PATH_PREFIX}/:token`, async (request, response) => {
    await receiveUpload(runtime, request.params.token, request);
    response.status(204).end();
  });
}
