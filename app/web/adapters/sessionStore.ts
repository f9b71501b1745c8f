import type { Session } from '@tuition/core/auth';
import type { SessionStore } from '../../src/ports/SessionStore';

const SESSION_KEY = 'session';

export const sessionStore: SessionStore = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as Session | null,
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
  subscribe(listener) {
    function handleStorageEvent({ key }: StorageEvent) {
      // The key is null when the whole storage is cleared.
      if (key === SESSION_KEY || key === null) listener();
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
