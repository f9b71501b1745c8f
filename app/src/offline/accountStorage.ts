import { useMemo } from 'react';
import { useAdapters, type DeviceAdapters } from '../ports/DeviceAdapters';
import { useSession } from '../session';

/** The device's stores, and the account whose keys in them are meant. */
export interface AccountStorage extends Pick<DeviceAdapters, 'storage' | 'fileStorage'> {
  userId: string;
}

export function useAccountStorage(): AccountStorage {
  const { storage, fileStorage } = useAdapters();
  const { userId } = useSession();
  return useMemo(() => ({ storage, fileStorage, userId }), [storage, fileStorage, userId]);
}
