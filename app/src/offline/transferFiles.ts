import { createORPCErrorFromJson, isORPCErrorJson } from '@orpc/client';
import { attempt } from 'es-toolkit';
import type { ApiClient } from '../api/createApiClient';
import { hasErrorCode, NetworkError, UserFacingError } from '../api/errors';
import type { FileStorage, TransferResponse } from '../ports/FileStorage';

/** A picked file that has been copied into `FileStorage`. */
export interface LocalFile {
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** The pixel size of a picture that the device could decode. */
  width?: number;
  height?: number;
  /** Set once the server has reserved the upload, so that a retry resumes it. */
  fileId?: string;
}

/** Awaits a transfer and throws the errors that `ApiClient.callRoute` would. */
export async function completeTransfer(transfer: Promise<TransferResponse>): Promise<void> {
  const { status, body } = await transfer.catch((error: unknown) => {
    throw new NetworkError('File transfer got no response', { cause: error });
  });
  if (status >= 200 && status < 300) return;
  const [, errorJson] = attempt((): unknown => JSON.parse(body));
  throw isORPCErrorJson(errorJson)
    ? createORPCErrorFromJson(errorJson)
    : new NetworkError(`File transfer failed with status ${status}`);
}

interface Upload {
  client: ApiClient;
  fileStorage: FileStorage;
  workspaceId: string;
  file: LocalFile;
  /** Must remember `fileId` as `file.fileId` for the next attempt. */
  onReserved: (fileId: string) => Promise<void> | void;
  onProgress: (fraction: number) => void;
}

async function getUploadTicket({ client, workspaceId, file, onReserved }: Upload) {
  const { fileId, name, mime, sizeBytes } = file;
  if (fileId) {
    try {
      return await client.callRoute('files.renewUpload', { workspaceId, fileId });
    } catch (error) {
      // The server deletes an abandoned upload, and the file is then sent anew.
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    }
  }
  const ticket = await client.callRoute('files.createUpload', { workspaceId, name, mime, sizeBytes });
  await onReserved(ticket.fileId);
  return ticket;
}

async function sendBytes({ client, fileStorage, file, onProgress }: Upload, uploadPath: string | null) {
  if (uploadPath)
    await completeTransfer(fileStorage.uploadFile(file.key, client.serverUrl + uploadPath, onProgress));
}

/** Uploads a local file, unless the server already has it, and returns its id. */
export async function uploadLocalFile(upload: Upload): Promise<string> {
  if (!(await upload.fileStorage.getFileUri(upload.file.key)))
    throw new UserFacingError({ key: 'files.notUploaded' });
  let ticket = await getUploadTicket(upload);
  try {
    await sendBytes(upload, ticket.uploadPath);
  } catch (error) {
    // The URL, or the whole reservation, expires while the phone keeps the app suspended.
    if (!hasErrorCode(error, 'GONE', 'NOT_FOUND')) throw error;
    ticket = await getUploadTicket({ ...upload, file: { ...upload.file, fileId: ticket.fileId } });
    await sendBytes(upload, ticket.uploadPath);
  }
  return ticket.fileId;
}
