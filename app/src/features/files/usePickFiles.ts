import { describeIssues } from '@tuition/core/common';
import { PDF_MIME_TYPE, uploadFieldsSchema } from '@tuition/core/files';
import { nanoid } from 'nanoid';
import { UserFacingError } from '../../api';
import type { LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import { CameraUnavailableError, type FilePicker, type PickedFile } from '../../ports/FilePicker';
import { useSession } from '../../session';

export type FileSource = 'camera' | 'photos' | 'pdf';

async function openPicker(filePicker: FilePicker, source: FileSource): Promise<PickedFile[]> {
  if (source === 'photos') return filePicker.choosePhotos();
  if (source === 'pdf') return filePicker.chooseDocuments([PDF_MIME_TYPE]);
  return filePicker.takePhoto().catch((error: unknown) => {
    throw error instanceof CameraUnavailableError
      ? new UserFacingError({ key: 'files.cameraDenied' })
      : error;
  });
}

function validatePickedFile(file: PickedFile): void {
  const [problem] = Object.values(describeIssues(uploadFieldsSchema.safeParse(file).error?.issues ?? []));
  if (problem) throw new UserFacingError(problem);
}

/** Returns a function that opens a picker, refuses what the server would, and copies the rest to the device. */
export function usePickFiles(): (source: FileSource) => Promise<LocalFile[]> {
  const { filePicker, fileStorage } = useAdapters();
  const { userId } = useSession();

  async function importFile(file: PickedFile): Promise<LocalFile> {
    const key = `${userId}/unsent/${nanoid()}`;
    await fileStorage.importFile(key, file);
    return { key, name: file.name, mime: file.mime, sizeBytes: file.sizeBytes };
  }

  return async (source) => {
    const pickedFiles = await openPicker(filePicker, source);
    pickedFiles.forEach(validatePickedFile);
    return Promise.all(pickedFiles.map(importFile));
  };
}
