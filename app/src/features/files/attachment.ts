import { useQueries, useQuery } from '@tanstack/react-query';
import { HEIC_MIME_TYPES, PDF_MIME_TYPE, type FileReference, type FileVariant } from '@tuition/core/files';
import { NetworkError } from '../../api';
import { getDownloadsDirectory, useFileQueries, type LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import { useSession } from '../../session';

/** A file on a form: already stored on the server, or picked and not yet uploaded. */
export type Attachment = FileReference | LocalFile;

const DEFAULT_ASPECT_RATIO = 3 / 4;
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5 * 1024 ** 2;

export function isLocalFile(attachment: Attachment): attachment is LocalFile {
  return 'key' in attachment;
}

export function isPdf({ mime }: { mime: string }): boolean {
  return mime === PDF_MIME_TYPE;
}

/** True for a picked photo that this device cannot decode. The server converts it. */
export function isUnconvertedHeic({ mime }: Attachment): boolean {
  return HEIC_MIME_TYPES.includes(mime);
}

export function getAttachmentKey(attachment: Attachment): string {
  return isLocalFile(attachment) ? attachment.key : attachment.id;
}

export function getAspectRatio({ width, height }: Attachment): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO;
}

/** iOS opens a file on the device by its extension. */
export function getFileExtension(file: { mime: string }): string {
  return isPdf(file) ? 'pdf' : 'jpg';
}

/** A larger file costs too much mobile data to download before the user opens it. */
export function isSavedAutomatically(file: Attachment): boolean {
  return !isLocalFile(file) && file.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES;
}

function getStorageKey(userId: string, file: Attachment, variant: FileVariant): string {
  if (isLocalFile(file)) return file.key;
  return `${getDownloadsDirectory(userId)}/${file.id}.${variant}.${getFileExtension(file)}`;
}

function useBuildAttachmentQuery(workspaceId: string) {
  const { userId } = useSession();
  const { preparePdfViewer } = useAdapters();
  const { buildLocalFileQuery, buildSavedFileQuery } = useFileQueries();
  return (file: Attachment, variant: FileVariant) => {
    const key = getStorageKey(userId, file, variant);
    const query = isLocalFile(file)
      ? buildLocalFileQuery(key)
      : buildSavedFileQuery(key, 'files.download', { workspaceId, fileId: file.id, variant });
    if (!isPdf(file)) return query;
    return {
      ...query,
      // A PDF is readable offline only once the viewer's code is on the device too.
      async queryFn() {
        const uri = await query.queryFn();
        await preparePdfViewer().catch((error: unknown) => {
          throw new NetworkError('Loading the PDF viewer failed', { cause: error });
        });
        return uri;
      },
    };
  };
}

/** Reads the attachment's URI on the device, downloading and keeping a stored file that is not there yet. */
export function useAttachmentUri(
  workspaceId: string,
  file: Attachment,
  { variant = 'full', isEnabled = true }: { variant?: FileVariant; isEnabled?: boolean } = {},
) {
  const buildQuery = useBuildAttachmentQuery(workspaceId);
  return useQuery({ ...buildQuery(file, variant), enabled: isEnabled });
}

/** Downloads `files` in the background, so that a later screen shows them at once. */
export function usePrefetchFiles(workspaceId: string, files: FileReference[]): void {
  const buildQuery = useBuildAttachmentQuery(workspaceId);
  useQueries({ queries: files.filter(isSavedAutomatically).map((file) => buildQuery(file, 'full')) });
}

/** Returns a function that shares or saves an attachment that `useAttachmentUri` has loaded. */
export function useShareAttachment(): (file: Attachment) => Promise<void> {
  const { userId } = useSession();
  const { fileStorage } = useAdapters();
  return (file) => fileStorage.shareFile(getStorageKey(userId, file, 'full'), file);
}
