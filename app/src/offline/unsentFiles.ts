import { DAY_MS } from '@tuition/core/common';
import { useCallback } from 'react';
import { useAccountStorage, type AccountStorage } from './accountStorage';
import { getDraftKeyPrefix, getOutboxKeyPrefix, getUnsentDirectory } from './storageKeys';

/** A younger file may belong to a form that is open in another tab and keeps no draft. */
const ORPHAN_AGE_MS = DAY_MS;

/** Deletes those of `fileKeys` that no draft and no outbox item refers to. */
export async function releaseFiles(
  { storage, fileStorage, userId }: AccountStorage,
  fileKeys: string[],
): Promise<void> {
  if (fileKeys.length === 0) return;
  const ownerKeys = [
    ...(await storage.listKeys(getDraftKeyPrefix(userId))),
    ...(await storage.listKeys(getOutboxKeyPrefix(userId))),
  ];
  // Each form has its own shape of draft, so the stored JSON is searched for the random key.
  const ownersJson = (await Promise.all(ownerKeys.map((key) => storage.getItem(key)))).join();
  for (const fileKey of fileKeys) {
    if (!ownersJson.includes(fileKey)) await fileStorage.deleteFiles(fileKey);
  }
}

/** Deletes the picked files that a discarded form or a killed app left behind. */
export async function deleteOrphanedFiles(accountStorage: AccountStorage): Promise<void> {
  const files = await accountStorage.fileStorage.listFiles(getUnsentDirectory(accountStorage.userId));
  const oldFiles = files.filter((file) => Date.now() - file.savedAt > ORPHAN_AGE_MS);
  await releaseFiles(
    accountStorage,
    oldFiles.map((file) => file.key),
  );
}

export function useReleaseFiles(): (fileKeys: string[]) => Promise<void> {
  const accountStorage = useAccountStorage();
  return useCallback((fileKeys) => releaseFiles(accountStorage, fileKeys), [accountStorage]);
}
