import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { queueRevocation } from '../../src/offline/sessionRevocations';
import { getQueryCacheKey } from '../../src/offline/storageKeys';
import type { KeyValueStore } from '../../src/ports/KeyValueStore';
import type { SessionStore } from '../../src/ports/SessionStore';

const service = 'tuition.session';
const HAS_SIGNED_IN_KEY = 'session:hasSignedIn';

/** Deleting the app deletes `storage`, but iOS keeps the keychain, whose session must not be resumed then. */
export function createSessionStore(storage: KeyValueStore): SessionStore {
  async function isFromThisInstallation(userId: string): Promise<boolean> {
    if ((await storage.getItem(HAS_SIGNED_IN_KEY)) !== null) return true;
    // An earlier release wrote no marker, but a signed-in account always has a cache.
    if ((await storage.getItem(getQueryCacheKey(userId))) === null) return false;
    await storage.setItem(HAS_SIGNED_IN_KEY, 'true');
    return true;
  }

  async function clearSession(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    async readSession() {
      const credentials = await getGenericPassword({ service });
      if (!credentials) return null;
      const { username: userId, password: token } = credentials;
      if (await isFromThisInstallation(userId)) return { userId, token };
      await queueRevocation(storage, token);
      await clearSession();
      return null;
    },
    async writeSession({ userId, token }) {
      await setGenericPassword(userId, token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await storage.setItem(HAS_SIGNED_IN_KEY, 'true');
    },
    clearSession,
    // A phone runs one instance of the app, so nothing else changes the session.
    subscribe: () => () => {},
  };
}
