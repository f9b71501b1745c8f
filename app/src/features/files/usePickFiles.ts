import { describeIssues } from '@tuition/core/common';
import { PDF_MIME_TYPE, uploadFieldsSchema } from '@tuition/core/files';
import { nanoid } from 'nanoid';
import { UserFacingError } from '../../api';
import { getUnsentDirectory, type LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import { CameraUnavailableError, type FilePicker, type PickedFile } from '../../ports/FilePicker';
import { useSession } from '../../session';
import { getFileExtension } from './attachment';

export type FileSource = 'camera' | 'photos' | 'pdf';

export async function openPicker(filePicker: FilePicker, source: FileSource): Promise<PickedFile[]> {
  if (source === 'photos') return filePicker.choosePhotos();
  if (source === 'pdf') return filePicker.chooseDocuments([PDF_MIME_TYPE]);
  return filePicker.takePhoto().catch((error: unknown) => {
    throw error instanceof CameraUnavailableError
      ? new UserFacingError({ key: 'files.cameraDenied' })
      : error;
  });
}

/** Returns a function that refuses a picked file that the server would, and otherwise saves it on the device. */
export function useImportFile(): (file: PickedFile) => Promise<LocalFile> {
  const { fileStorage } = useAdapters();
  const { userId } = useSession();
  return async (file) => {
    const [problem] = Object.values(describeIssues(uploadFieldsSchema.safeParse(file).error?.issues ?? []));
    if (problem) throw new UserFacingError(problem);
    const key = `${getUnsentDirectory(userId)}/${nanoid()}.${getFileExtension(file)}`;
    await fileStorage.importFile(key, file).catch(() => {
      throw new UserFacingError({ key: 'files.notSavedLocally' });
    });
    const { uri: _uri, ...details } = file;
    return { ...details, key };
  };
}

/** Returns a function that opens a picker and imports what the user chose. */
export function usePickFiles(): (source: FileSource) => Promise<LocalFile[]> {
  const { filePicker } = useAdapters();
  const importFile = useImportFile();
  return async (source) => Promise.all((await openPicker(filePicker, source)).map(importFile));
}
