import { onlineManager, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { buildRoutePath, useApiClient, UserFacingError, type RouteInput, type RouteName } from '../api';
import { useAdapters } from '../ports/DeviceAdapters';
import { useSession } from '../session';
import { useAccountStorage } from './accountStorage';
import { buildFileQueryKey, deleteReferencedDownloads } from './downloads';
import { getDownloadsDirectory } from './storageKeys';
import { completeTransfer } from './transferFiles';

function buildFileQuery(key: string, queryFn: () => Promise<string>) {
  return {
    queryKey: buildFileQueryKey(key),
    queryFn,
    // A file never changes, and a failed download is tried again when the connection returns.
    staleTime: (query) => (query.state.data === undefined ? 0 : 'static'),
    networkMode: 'offlineFirst',
    // A browser's URI is valid only until the page closes.
    meta: { isPersisted: false },
  } satisfies UseQueryOptions<string>;
}

function useDownloadFile() {
  const { fileStorage } = useAdapters();
  const client = useApiClient();
  return <Name extends RouteName>(key: string, route: Name, input: RouteInput<Name>) =>
    completeTransfer(
      fileStorage.downloadFile(key, client.serverUrl + buildRoutePath(route, input), client.getHeaders()),
    );
}

/** Returns the builders of the queries whose data is a file's URI on the device. */
export function useFileQueries() {
  const { fileStorage } = useAdapters();
  const downloadFile = useDownloadFile();

  async function getExistingUri(key: string): Promise<string> {
    const uri = await fileStorage.getFileUri(key);
    if (!uri) throw new UserFacingError({ key: 'files.notUploaded' });
    return uri;
  }

  return {
    buildLocalFileQuery: (key: string) => buildFileQuery(key, () => getExistingUri(key)),
    /** Downloads an immutable file under `key`, unless the device has it. */
    buildSavedFileQuery: <Name extends RouteName>(key: string, route: Name, input: RouteInput<Name>) =>
      buildFileQuery(key, async () => {
        const savedUri = await fileStorage.getFileUri(key);
        if (savedUri) return savedUri;
        if (!onlineManager.isOnline()) throw new UserFacingError({ key: 'files.notSavedOnDevice' });
        await downloadFile(key, route, input);
        return getExistingUri(key);
      }),
  };
}

/** Returns a function that deletes this device's copies of a stored file. */
export function useDeleteDownloads(): (fileId: string) => Promise<void> {
  const accountStorage = useAccountStorage();
  const queryClient = useQueryClient();
  return (fileId) => deleteReferencedDownloads(accountStorage, queryClient, fileId);
}

/** Returns a function that downloads a generated file, such as an export, and shares or saves it. */
export function useShareDownload() {
  const { fileStorage } = useAdapters();
  const downloadFile = useDownloadFile();
  const directory = `${getDownloadsDirectory(useSession().userId)}/shared`;
  return async <Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
    file: { name: string; mime: string },
  ) => {
    // The previous file is deleted only now, because the app that received it may read it late.
    await fileStorage.deleteFiles(directory);
    const key = `${directory}/${nanoid()}`;
    await downloadFile(key, route, input);
    await fileStorage.shareFile(key, file);
  };
}
