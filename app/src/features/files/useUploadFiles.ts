import { uniq } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useApiClient } from '../../api';
import { uploadLocalFile, useReleaseFiles } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import { isLocalFile, type Attachment } from './attachment';

/** Uploads a form's attachments while the user waits. A second attempt skips the files that arrived. */
export function useUploadFiles(workspaceId: string) {
  const client = useApiClient();
  const { fileStorage } = useAdapters();
  const [progress, setProgress] = useState<number | null>(null);
  const [fileIdsByKey] = useState(() => new Map<string, string>());
  const releaseFiles = useReleaseFiles();

  // The local copies outlive the upload, because saving the form may still fail and be tried again.
  useEffect(() => () => void releaseFiles([...fileIdsByKey.keys()]), [releaseFiles, fileIdsByKey]);

  function uploadAttachment(
    attachment: Attachment,
    onProgress: (fraction: number) => void,
  ): Promise<string> | string {
    if (!isLocalFile(attachment)) return attachment.id;
    const file = { ...attachment, fileId: fileIdsByKey.get(attachment.key) };
    return uploadLocalFile({
      client,
      fileStorage,
      workspaceId,
      file,
      onProgress,
      onReserved: (fileId) => void fileIdsByKey.set(file.key, fileId),
    });
  }

  /** Returns the file ids in the order of `attachments`. */
  async function uploadFiles(attachments: Attachment[]): Promise<string[]> {
    const fileIds: string[] = [];
    try {
      for (const [index, attachment] of attachments.entries()) {
        fileIds.push(
          await uploadAttachment(attachment, (fraction) =>
            setProgress((index + fraction) / attachments.length),
          ),
        );
      }
    } finally {
      setProgress(null);
    }
    // After a save whose response was lost, a file is listed both as picked and as stored.
    return uniq(fileIds);
  }
  return { uploadFiles, progress };
}
