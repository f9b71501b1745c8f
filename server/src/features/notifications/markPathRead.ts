import { buildRecipientPath } from '@tuition/core/notifications';
import { getCollection } from '../../access';
import type { CallerScope } from '../../scope';
import { notificationCollection } from './store';

/** Marks as read the caller's notifications that open the relative `path` for one of `studentIds`. */
export async function markPathRead(scope: CallerScope, studentIds: string[], path: string): Promise<void> {
  const paths = studentIds.map((studentId) => buildRecipientPath(scope.workspace._id, studentId, path));
  await getCollection(scope, notificationCollection).updateMany(
    { userId: scope.userId, isRead: false, path: { $in: paths } },
    { $set: { isRead: true } },
  );
}
