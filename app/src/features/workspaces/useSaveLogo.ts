import { noop } from 'es-toolkit';
import { useApiClient, useApiWrite } from '../../api';
import { uploadLocalFile, type LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';

/** Returns a function that uploads `file` as a workspace's logo, or removes the logo when `file` is null. */
export function useSaveLogo(): (workspaceId: string, file: LocalFile | null) => Promise<void> {
  const client = useApiClient();
  const { fileStorage } = useAdapters();
  const setLogo = useApiWrite('workspaces.setLogo');
  return async (workspaceId, file) => {
    const fileId =
      file &&
      (await uploadLocalFile({ client, fileStorage, workspaceId, file, onReserved: noop, onProgress: noop }));
    await setLogo({ workspaceId, fileId });
  };
}
