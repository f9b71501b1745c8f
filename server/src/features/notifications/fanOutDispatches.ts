import { buildRecipientPath } from '@tuition/core/notifications';
import { groupBy, uniq, uniqBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import { createId, indexById } from '../../db';
import type { Job } from '../../jobs/job';
import { listUserChannels, publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { listRecipients, loadNamedStudents, type Recipient } from './listRecipients';
import { getTimeOutsideQuietHours, isPushDeferrable } from './quietHours';
import {
  notificationCollection,
  notificationDispatchCollection,
  notificationPreferenceCollection,
  pushDeliveryCollection,
  pushDeviceCollection,
  type NotificationDispatchDocument,
  type NotificationDocument,
} from './store';

const MAX_DISPATCHES_PER_TRANSACTION = 500;
/** A transaction takes no further dispatch once it holds this many notifications. */
const NOTIFICATIONS_PER_TRANSACTION = 2_000;

function buildNotification(
  dispatch: NotificationDispatchDocument,
  recipient: Recipient,
): NotificationDocument {
  const { workspaceId, kind, message, actorId, createdAt } = dispatch;
  const path = buildRecipientPath(workspaceId, recipient.studentId, dispatch.path);
  return {
    ...recipient,
    _id: createId(),
    workspaceId,
    kind,
    message,
    path,
    actorId,
    isRead: false,
    createdAt,
  };
}

async function dropMutedNotifications(scope: WorkspaceScope, notifications: NotificationDocument[]) {
  const preferencesByUserId = indexById(
    await getUnscopedCollection(scope, notificationPreferenceCollection).find({
      _id: { $in: uniq(notifications.map(({ userId }) => userId)) },
    }),
  );
  return notifications.filter(
    ({ userId, kind }) => !preferencesByUserId.get(userId)?.mutedKinds.includes(kind),
  );
}

async function queuePushes(scope: WorkspaceScope, notifications: NotificationDocument[]): Promise<void> {
  if (!scope.runtime.services.pushSender) return;
  const devices = await getUnscopedCollection(scope, pushDeviceCollection).find(
    { userId: { $in: uniq(notifications.map(({ userId }) => userId)) } },
    { fields: ['userId'] },
  );
  const devicesByUserId = groupBy(devices, ({ userId }) => userId);
  const deferredTime = getTimeOutsideQuietHours(scope);
  await getCollection(scope, pushDeliveryCollection).insertMany(
    notifications.flatMap((notification) =>
      (devicesByUserId[notification.userId] ?? []).map((device) => ({
        _id: createId(),
        notificationId: notification._id,
        deviceId: device._id,
        failureCount: 0,
        nextAttemptAt: isPushDeferrable(notification) ? deferredTime : scope.now,
      })),
    ),
  );
}

/**
 * Replaces the oldest dispatches with their notifications, and returns how many it replaced. Both happen in
 * the scope's transaction, so neither a crash nor a second process can lose or repeat a notification.
 */
async function fanOutOldestDispatches(scope: WorkspaceScope): Promise<number> {
  const dispatchCollection = getCollection(scope, notificationDispatchCollection);
  const dispatches = await dispatchCollection.find(
    {},
    { sort: { _id: 1 }, limit: MAX_DISPATCHES_PER_TRANSACTION },
  );
  if (dispatches.length === 0) return 0;

  const namedStudents = await loadNamedStudents(scope, dispatches);
  const dispatchIds: string[] = [];
  const candidates: NotificationDocument[] = [];
  for (const dispatch of dispatches) {
    if (candidates.length >= NOTIFICATIONS_PER_TRANSACTION) break;
    dispatchIds.push(dispatch._id);
    for (const recipient of await listRecipients(scope, dispatch, namedStudents))
      candidates.push(buildNotification(dispatch, recipient));
  }

  await dispatchCollection.deleteMany({ _id: { $in: dispatchIds } });
  const notifications = await dropMutedNotifications(scope, candidates);
  await getCollection(scope, notificationCollection).insertMany(notifications);
  await queuePushes(scope, notifications);
  publishChange(scope, listUserChannels(uniqBy(notifications, ({ userId }) => userId)), ['notifications']);
  return dispatchIds.length;
}

async function fanOutWorkspaceDispatches(scope: WorkspaceScope): Promise<void> {
  let replacedCount: number;
  do {
    replacedCount = await runTransaction(scope, fanOutOldestDispatches);
  } while (replacedCount > 0);
}

export const fanOutNotificationsJob: Job = {
  name: 'fan-out-notifications',
  intervalSeconds: 2,
  async run(scope) {
    const workspaces = await getUnscopedCollection(scope, notificationDispatchCollection).aggregate<{
      _id: string;
    }>([{ $group: { _id: '$workspaceId' } }]);
    await runInEachWorkspace(
      scope.runtime,
      workspaces.map(({ _id }) => _id),
      fanOutWorkspaceDispatches,
    );
  },
};
