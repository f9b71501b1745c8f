import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { isAllowedMimeType, PDF_MIME_TYPE } from '@tuition/core/files';
import { addHours } from 'date-fns/addHours';
import { fileTypeFromFile } from 'file-type';
import PQueue from 'p-queue';
import { getCollection } from '../../access';
import { createScope, getUnscopedCollection, loadWorkspaceScope } from '../../access/crossWorkspace';
import { createError, createNotFoundError, hasErrorCode } from '../../errors';
import type { Runtime, WorkspaceScope } from '../../scope';
import { confirmDurability, runSerialTransaction } from '../../writes';
import { releaseUsage } from '../workspaces';
import { deleteObjects } from './deleteFiles';
import { createThumbnail, normalizeImage } from './normalizeImage';
import { reserveStorage } from './reserveStorage';
import { fileCollection, getObjectKey, type FileDocument } from './store';
import type { UploadClaims } from './uploadTickets';

const STORED_EDGE_PIXELS = 2_400;
const THUMBNAIL_EDGE_PIXELS = 320;
/** A stored file is abandoned when nothing has attached it for this long. */
const UNATTACHED_LIFETIME_HOURS = 24;

/** Shared by the whole process. It bounds the buffers and the file-system threads that large copies occupy. */
const pdfWriteQueue = new PQueue({ concurrency: 2 });

export interface ReceivedFile {
  /** A temporary file. */
  path: string;
  hash: string;
}

type StoredFields = Pick<FileDocument, 'name' | 'mime' | 'sizeBytes' | 'dimensions'>;

/** Each call has a new deadline, because a transfer may outlast the previous one. */
export function findUpload(runtime: Runtime, { workspaceId, fileId }: UploadClaims): Promise<FileDocument> {
  return getUnscopedCollection(createScope(runtime), fileCollection).findOneOrThrow({
    _id: fileId,
    workspaceId,
    state: { $ne: 'deleted' },
  });
}

export function confirmStoredFile(runtime: Runtime, { _id }: FileDocument): Promise<void> {
  return confirmDurability(createScope(runtime), fileCollection, { _id, state: 'stored' });
}

/** Two processes may receive the same URL at once. This keeps the later one from replacing the stored bytes. */
async function claimContent(runtime: Runtime, fileId: string, uploadHash: string): Promise<void> {
  const { matchedCount } = await getUnscopedCollection(createScope(runtime), fileCollection).updateOne(
    { _id: fileId, $or: [{ uploadHash }, { uploadHash: { $exists: false } }] },
    { $set: { uploadHash } },
  );
  if (matchedCount === 0) throw createError('GONE', 'files.uploadExpired');
}

async function writeObjects(
  runtime: Runtime,
  file: FileDocument,
  received: ReceivedFile,
): Promise<StoredFields> {
  const { fileStore } = runtime.services;
  const mime = (await fileTypeFromFile(received.path))?.mime;
  if (!mime || !isAllowedMimeType(mime)) throw createError('UNSUPPORTED_MEDIA_TYPE', 'files.wrongType');
  if (mime === PDF_MIME_TYPE) {
    await claimContent(runtime, file._id, received.hash);
    await pdfWriteQueue.add(() => fileStore.writeObject(getObjectKey(file), createReadStream(received.path)));
    return { name: file.name, mime, sizeBytes: file.sizeBytes };
  }
  const image = await normalizeImage(received.path, { maxEdgePixels: STORED_EDGE_PIXELS });
  const thumbnail = await createThumbnail(image, THUMBNAIL_EDGE_PIXELS);
  await claimContent(runtime, file._id, received.hash);
  await fileStore.writeObject(getObjectKey(file), Readable.from(image.bytes));
  await fileStore.writeObject(getObjectKey(file, 'thumbnail'), Readable.from(thumbnail));
  return {
    name: file.name.replace(/\.(png|webp|heic|heif)$/i, '.jpg'),
    mime: image.mime,
    sizeBytes: image.bytes.length,
    dimensions: { width: image.width, height: image.height },
  };
}

/** Marks the file as stored, and corrects the quota from the declared size to the stored size. */
async function commitUpload(
  scope: WorkspaceScope,
  claims: UploadClaims,
  fields: StoredFields,
): Promise<void> {
  const files = getCollection(scope, fileCollection);
  const file = await files.findOneOrThrow({ _id: claims.fileId });
  if (file.state === 'deleted') throw createNotFoundError();
  if (file.state === 'stored') return;
  const addedBytes = fields.sizeBytes - file.sizeBytes;
  if (addedBytes > 0) await reserveStorage(scope, addedBytes, { isStudent: claims.uploader === 'student' });
  else await releaseUsage(scope, 'storageBytes', -addedBytes);
  await files.updateOne(
    { _id: file._id },
    { $set: { ...fields, state: 'stored', sweepAt: addHours(scope.now, UNATTACHED_LIFETIME_HOURS) } },
  );
}

/** Moves `received` into the file store, unless another request has stored the file meanwhile. */
export async function storeUpload(
  runtime: Runtime,
  claims: UploadClaims,
  received: ReceivedFile,
): Promise<void> {
  const file = await findUpload(runtime, claims);
  if (file.state === 'stored') return confirmStoredFile(runtime, file);
  const fields = await writeObjects(runtime, file, received);
  try {
    const scope = await loadWorkspaceScope(createScope(runtime), claims.workspaceId);
    await runSerialTransaction(scope, (transactionScope) => commitUpload(transactionScope, claims, fields));
  } catch (error) {
    // The file or its workspace was deleted during the write, so no sweep would find these objects.
    if (hasErrorCode(error, 'NOT_FOUND')) await deleteObjects(runtime, file);
    throw error;
  }
}
