import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isAllowedMimeType } from '@tuition/core/files';
import express, { type Request, type Router } from 'express';
import { fileTypeFromFile } from 'file-type';
import { getCollection } from '../../access';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import type { Runtime } from '../../scope';
import { fileCollection, getObjectKey, type FileDocument } from './store';
import { UPLOAD_PATH_PREFIX, verifyUploadToken } from './uploadTickets';

async function storeReceivedFile(runtime: Runtime, file: FileDocument, receivedPath: string): Promise<void> {
  const mime = (await fileTypeFromFile(receivedPath))?.mime;
  if (!mime || !isAllowedMimeType(mime)) throw createError('UNSUPPORTED_MEDIA_TYPE', 'files.wrongType');
  await runtime.services.fileStore.writeObject(getObjectKey(file), createReadStream(receivedPath));

  // A new scope, because the transfer may have outlasted the first deadline.
  const scope = await loadWorkspaceScope(createScope(runtime), file.workspaceId);
  await getCollection(scope, fileCollection).updateOne(
    { _id: file._id },
    { $set: { state: 'stored', mime } },
  );
}

async function receiveUpload(runtime: Runtime, token: string, request: Request): Promise<void> {
  const { workspaceId, fileId } = await verifyUploadToken(createScope(runtime), token);
  const scope = await loadWorkspaceScope(createScope(runtime), workspaceId);
  const file = await getCollection(scope, fileCollection).findOneOrThrow({ _id: fileId });
  // A stored file is immutable. A repeated request is a retry whose first response was lost.
  if (file.state === 'stored') return;
  // Node delivers exactly Content-Length bytes or fails the stream, so this header bounds the body.
  if (Number(request.get('content-length')) !== file.sizeBytes)
    throw createError('BAD_REQUEST', 'files.sizeMismatch');

  const receivedPath = path.join(tmpdir(), `tuition-upload-${randomUUID()}`);
  try {
    await pipeline(request, createWriteStream(receivedPath, { mode: 0o600 })).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'ECONNRESET' ? createError('BAD_REQUEST', 'files.sizeMismatch') : error;
      },
    );
    await storeReceivedFile(runtime, file, receivedPath);
  } finally {
    await rm(receivedPath, { force: true });
  }
}

export function createUploadRouter(runtime: Runtime): Router {
  return express.Router().put(`${UPLOAD_PATH_PREFIX}/:token`, async (request, response) => {
    await receiveUpload(runtime, request.params.token, request);
    response.status(204).end();
  });
}
