import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SessionStore } from '../../src/ports/SessionStore';

const service = 'tuition.session';

export const sessionStore: SessionStore = {
  async readSession() {
    const credentials = await getGenericPassword({ service });
    return credentials ? { userId: credentials.username, token: credentials.password } : null;
  },
  async writeSession({ userId, token }) {
    await setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearSession() {
    await resetGenericPassword({ service });
  },
  // A phone runs one instance of the app, so nothing else changes the session.
  subscribe: () => () => {},
};
