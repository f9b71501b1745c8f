import { pushTargetSchema } from '@tuition/core/notifications';
import type { OpenedPush, Push, PushPermission } from '../../src/ports/Push';
import { PUSH_OPENED_MESSAGE_TYPE } from '../serviceWorker/messageTypes';
import { setPushMuted } from '../serviceWorker/pushMuting';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'undetermined',
};

export function createPush(): Push {
  // Safari on an iPhone has a PushManager only once the app is on the Home Screen.
  const isSupported = 'PushManager' in window && 'serviceWorker' in navigator;
  let openListener: ((push: OpenedPush) => void) | null = null;
  // The tap that opens a new window is reported before the app has a listener.
  let unreportedPush: OpenedPush | null = null;

  if (isSupported) {
    navigator.serviceWorker.addEventListener(
      'message',
      ({ data }: MessageEvent<OpenedPush & { type: string }>) => {
        if (data.type !== PUSH_OPENED_MESSAGE_TYPE) return;
        if (openListener) openListener(data);
        else unreportedPush = data;
      },
    );
  }

  return {
    showsInForeground: true,
    isAvailable: (config) => isSupported && config.webPushPublicKey !== null,
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],

    async subscribe({ webPushPublicKey }) {
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: webPushPublicKey,
      });
      return pushTargetSchema.parse({ type: 'webPush', ...subscription.toJSON() });
    },

    async unsubscribe() {
      const registration = isSupported && (await navigator.serviceWorker.getRegistration());
      if (!registration) return;
      for (const notification of await registration.getNotifications()) notification.close();
      await (await registration.pushManager.getSubscription())?.unsubscribe();
    },

    setMuted: setPushMuted,

    addOpenListener(listener) {
      openListener = listener;
      if (unreportedPush) listener(unreportedPush);
      unreportedPush = null;
      return () => {
        openListener = null;
      };
    },
  };
}
