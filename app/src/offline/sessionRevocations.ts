import { nanoid } from 'nanoid';
import { createApiClient } from '../api/createApiClient';
import { hasErrorCode } from '../api/errors';
import type { DeviceAdapters } from '../ports/DeviceAdapters';

const KEY_PREFIX = 'revocation:v1:';

type Adapters = Pick<DeviceAdapters, 'serverUrl' | 'storage'>;

export function queueRevocation(storage: Adapters['storage'], token: string): Promise<void> {
  return storage.setItem(KEY_PREFIX + nanoid(), token);
}

/** Revokes the sessions that were signed out on this device. One that the server did not revoke stays queued. */
export function sendRevocations({ serverUrl, storage }: Adapters): Promise<void> {
  return storage.runExclusive(KEY_PREFIX, async () => {
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const token = (await storage.getItem(key)) ?? '';
      try {
        await createApiClient(serverUrl, { token, onExpired: () => {} }).callRoute('auth.signOut', undefined);
      } catch (error) {
        if (!hasErrorCode(error, 'UNAUTHORIZED')) return;
      }
      await storage.removeItem(key);
    }
  });
}
