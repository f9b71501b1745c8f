import type { PushMessage } from '@tuition/core/notifications';
import { PUSH_OPENED_MESSAGE_TYPE } from './messageTypes';
import { isPushMuted } from './pushMuting';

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

async function handlePush(message: PushMessage): Promise<void> {
  if (!(await isPushMuted())) return showPush(message);
  // The page could not unsubscribe at sign-out. A push has just arrived, so there is a connection now.
  await (await self.registration.pushManager.getSubscription())?.unsubscribe();
}

async function openPush({ notificationId, path }: PushMessage): Promise<void> {
  const [openWindow] = await self.clients.matchAll({ type: 'window' });
  const client = openWindow ?? (await self.clients.openWindow(path));
  client?.postMessage({ type: PUSH_OPENED_MESSAGE_TYPE, notificationId, path });
  await openWindow?.focus();
}

export function registerPushHandlers(): void {
  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(handlePush(event.data.json() as PushMessage));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openPush(event.notification.data as PushMessage));
  });
}
