import { getCollection } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { notificationDispatchCollection, type NotificationDispatchDocument } from './store';

export type NotificationRequest = Pick<
  NotificationDispatchDocument,
  'kind' | 'audience' | 'message' | 'path'
>;

/** Stores notifications with the write that causes them. The cost does not depend on an audience's size. */
export async function queueNotifications(
  scope: WorkspaceScope,
  requests: NotificationRequest[],
): Promise<void> {
  await getCollection(scope, notificationDispatchCollection).insertDeferred(
    requests.map((request) => ({ ...request, _id: createId(), actorId: scope.userId, createdAt: scope.now })),
  );
}

export function queueNotification(scope: WorkspaceScope, request: NotificationRequest): Promise<void> {
  return queueNotifications(scope, [request]);
}
