import type { QueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import type { SavedFile } from '../ports/FileStorage';
import type { AccountStorage } from './accountStorage';
import { getDownloadsDirectory } from './storageKeys';

export const MAX_DOWNLOADS_BYTES = 200 * 1024 ** 2;

export function buildFileQueryKey(key: string): string[] {
  return ['savedFile', key];
}

function listDownloads({ fileStorage, userId }: AccountStorage): Promise<SavedFile[]> {
  return fileStorage.listFiles(getDownloadsDirectory(userId));
}

async function deleteDownload(
  { fileStorage }: AccountStorage,
  queryClient: QueryClient,
  key: string,
): Promise<void> {
  await fileStorage.deleteFiles(key);
  queryClient.removeQueries({ queryKey: buildFileQueryKey(key) });
}

/** Deletes the oldest downloads until the rest fit in `MAX_DOWNLOADS_BYTES`. */
export async function trimDownloads(accountStorage: AccountStorage, queryClient: QueryClient): Promise<void> {
  let totalBytes = 0;
  for (const { key, sizeBytes } of orderBy(await listDownloads(accountStorage), ['savedAt'], ['desc'])) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_DOWNLOADS_BYTES) await deleteDownload(accountStorage, queryClient, key);
  }
}

/** Deletes the downloads whose file id, which starts their name, occurs anywhere in `responseData`. */
export async function deleteReferencedDownloads(
  accountStorage: AccountStorage,
  queryClient: QueryClient,
  responseData: unknown,
): Promise<void> {
  const responseJson = JSON.stringify(responseData);
  for (const { key } of await listDownloads(accountStorage)) {
    const [fileId] = key.slice(key.lastIndexOf('/') + 1).split('.');
    if (responseJson.includes(`"${fileId}"`)) await deleteDownload(accountStorage, queryClient, key);
  }
}
