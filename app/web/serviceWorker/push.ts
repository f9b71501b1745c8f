import type { PushMessage } from '@tuition/core/notifications';
import { PUSH_OPENED_MESSAGE_TYPE } from './messageTypes';

declare const self: ServiceWorkerGlobalScope;

function showPush(message: PushMessage): Promise<void> {
  const { title, body, notificationId } = message;
  return self.registration.showNotification(title, {
    body,
    tag: notificationId,
    icon: '/icon-192.png',
    data: message,
  });
}

async function openPush({ notificationId, path }: PushMessage): Promise<void> {
  const [openWindow] = await self.clients.matchAll({ type: 'window' });
  const client = openWindow ?? (await self.clients.openWindow(path));
  client?.postMessage({ type: PUSH_OPENED_MESSAGE_TYPE, notificationId, path });
  await openWindow?.focus();
}

export function registerPushHandlers(): void {
  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(showPush(event.data.json() as PushMessage));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openPush(event.notification.data as PushMessage));
  });
}
