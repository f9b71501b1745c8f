import { MIME_TYPES_BY_FORMAT } from '@tuition/core/common';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@tuition/core/imports';
import { UserFacingError } from '../../api';
import { useAdapters } from '../../ports/DeviceAdapters';
import { readAsBase64 } from '../files';

// Android and Windows each have their own type for a CSV file.
const SHEET_MIME_TYPES = [
  ...Object.values(MIME_TYPES_BY_FORMAT),
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/plain',
];

/** Returns a function that lets the user pick a sheet and reads it. It resolves to null when they cancel. */
export function usePickSheet(): () => Promise<{ name: string; fileBase64: string } | null> {
  const { filePicker } = useAdapters();
  return async () => {
    const [file, otherFile] = await filePicker.chooseDocuments(SHEET_MIME_TYPES);
    if (!file) return null;
    if (otherFile) throw new UserFacingError({ key: 'imports.errors.severalFiles' });
    if (file.sizeBytes > MAX_IMPORT_BYTES)
      throw new UserFacingError({ key: 'imports.errors.tooLarge', params: { limit: MAX_IMPORT_MEGABYTES } });
    return {
      name: file.name,
      fileBase64: await readAsBase64(file.uri, { key: 'imports.errors.unreadable' }),
    };
  };
}
