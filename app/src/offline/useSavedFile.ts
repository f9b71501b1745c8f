import { useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { buildRoutePath, useApiClient, type RouteInput, type RouteName } from '../api';
import { useAdapters } from '../ports/DeviceAdapters';
import { useSession } from '../session';
import { completeTransfer } from './transferFiles';

export function getDownloadsDirectory(userId: string): string {
  return `${userId}/downloads`;
}

/** Returns the local URI of an immutable file, downloading it under `fileKey` unless the device has it. */
export function useSavedFile<Name extends RouteName>(fileKey: string, route: Name, input: RouteInput<Name>) {
  const { fileStorage } = useAdapters();
  const client = useApiClient();
  const key = `${getDownloadsDirectory(useSession().userId)}/${fileKey}`;
  return useQuery({
    queryKey: ['savedFile', key],
    async queryFn() {
      const savedUri = await fileStorage.getFileUri(key);
      if (savedUri) return savedUri;
      await completeTransfer(
        fileStorage.downloadFile(key, client.serverUrl + buildRoutePath(route, input), client.authHeaders),
      );
      return fileStorage.getFileUri(key);
    },
    staleTime: 'static',
    networkMode: 'offlineFirst',
    // A browser's URI is valid only until the page closes.
    meta: { isPersisted: false },
  });
}

/** Returns a function that downloads a generated file, such as an export, and shares or saves it. */
export function useShareDownload() {
  const { fileStorage } = useAdapters();
  const client = useApiClient();
  const directory = `${getDownloadsDirectory(useSession().userId)}/shared`;
  return async <Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
    file: { name: string; mime: string },
  ) => {
    // The previous file is deleted only now, because the app that received it may read it late.
    await fileStorage.deleteFiles(directory);
    const key = `${directory}/${nanoid()}`;
    await completeTransfer(
      fileStorage.downloadFile(key, client.serverUrl + buildRoutePath(route, input), client.authHeaders),
    );
    await fileStorage.shareFile(key, file);
  };
}
