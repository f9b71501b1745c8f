/** Posted to a window, with `notificationId` and `path`, when a push is tapped. */
export const PUSH_OPENED_MESSAGE_TYPE = 'PUSH_OPENED';
