import type { PushMessage } from '@tuition/core/notifications';
import type { Scope } from '../../scope';
import type { NotificationDocument } from './store';

/** Keeps the encoded message below the 3,993 bytes that Web Push carries, at 6 bytes per escaped character. */
const MAX_BODY_CHARACTERS = 300;

function truncateBody(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_BODY_CHARACTERS
    ? `${characters.slice(0, MAX_BODY_CHARACTERS).join('')}…`
    : text;
}

/** The only place where a notification is translated on the server. */
export function renderPush(
  scope: Scope,
  notification: NotificationDocument,
  workspaceName: string,
): PushMessage {
  const { _id: notificationId, path, message } = notification;
  return {
    notificationId,
    path,
    title: workspaceName,
    body: truncateBody(scope.translate(message.key, message.params)),
  };
}
