import { noop, randomInt } from 'es-toolkit';
import type { KeyValueStore } from '../../app/src/ports/KeyValueStore';
import type { Push } from '../../app/src/ports/Push';

const PERMISSION_KEY = 'dev:pushPermission';
const TOKEN_KEY = 'dev:pushToken';

/** Grants the permission when asked and generates a token. The dev server prints the pushes that it would send. */
export function createStandInPush(storage: KeyValueStore): Push {
  return {
    showsInForeground: false,
    isAvailable: () => true,
    getPermission: async () => ((await storage.getItem(PERMISSION_KEY)) ? 'granted' : 'undetermined'),
    async requestPermission() {
      await storage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },
    async subscribe() {
      const token =
        (await storage.getItem(TOKEN_KEY)) ?? `stand-in-token-${randomInt(Number.MAX_SAFE_INTEGER)}`;
      await storage.setItem(TOKEN_KEY, token);
      return { type: 'fcmToken', token };
    },
    unsubscribe: () => storage.removeItem(TOKEN_KEY),
    setMuted: async () => {},
    addOpenListener: () => noop,
  };
}
