import type { Push } from '../../app/src/ports/Push';

const TOKEN_KEY = 'dev:pushToken';

/** Keeps the real permission and tap handling of `browserPush`, and makes up a token instead of asking a push service. */
export function createStandInPush(browserPush: Push): Push {
  return {
    ...browserPush,
    isAvailable: () => 'Notification' in window,
    async subscribe() {
      const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
      localStorage.setItem(TOKEN_KEY, token);
      return { type: 'fcmToken', token };
    },
    unsubscribe: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
