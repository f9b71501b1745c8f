import { MAX_UNREAD_COUNT, type PushConfig, type PushTarget } from '@tuition/core/notifications';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { addId, findPage, mapPage } from '../../db';
import { accountApi } from '../../http';
import type { AccountScope } from '../../scope';
import {
  notificationCollection,
  notificationPreferenceCollection,
  pushDeviceCollection,
  type NotificationDocument,
} from './store';

const DISABLED_PUSH_CONFIG: PushConfig = { isFcmEnabled: false, webPushPublicKey: null };

async function getSummary(scope: AccountScope) {
  const [unread] = await getUnscopedCollection(scope, notificationCollection).aggregate<{
    count: number;
    latest: NotificationDocument;
  }>([
    { $match: { userId: scope.userId, isRead: false } },
    { $sort: { createdAt: -1, _id: -1 } },
    { $limit: MAX_UNREAD_COUNT },
    { $group: { _id: null, count: { $sum: 1 }, latest: { $first: '$$ROOT' } } },
  ]);
  return {
    unreadCount: unread?.count ?? 0,
    latestUnread: unread ? addId(unread.latest) : null,
    pushConfig: scope.runtime.services.pushSender?.config ?? DISABLED_PUSH_CONFIG,
  };
}

/** Returns how many of the caller's notifications were unread and match `filter`. */
async function markNotificationsRead(
  scope: AccountScope,
  filter: { _id?: string; path?: string },
): Promise<number> {
  const { modifiedCount } = await getUnscopedCollection(scope, notificationCollection).updateMany(
    { ...filter, userId: scope.userId, isRead: false },
    { $set: { isRead: true } },
  );
  return modifiedCount;
}

/** A target belongs to the session that registered it last, and a session has one target. */
async function registerDevice(scope: AccountScope, target: PushTarget): Promise<void> {
  const { userId, sessionId } = scope;
  const address = target.type === 'webPush' ? target.endpoint : target.token;
  const _id = scope.runtime.tokens.hashSecret('push-device', address);
  const devices = getUnscopedCollection(scope, pushDeviceCollection);
  await Promise.all([
    devices.updateOne(
      { _id },
      { $set: { userId, sessionId, target, registeredAt: scope.now } },
      { upsert: true },
    ),
    devices.deleteMany({ userId, sessionId, _id: { $ne: _id } }),
  ]);
}

export const notificationsRoutes = {
  list: accountApi.notifications.list.handler(async ({ context, input }) => {
    const page = await findPage(
      getUnscopedCollection(context, notificationCollection),
      { filter: { userId: context.userId }, sortField: 'createdAt', direction: -1 },
      input,
    );
    return mapPage(page, addId);
  }),

  getSummary: accountApi.notifications.getSummary.handler(({ context }) => getSummary(context)),

  markRead: accountApi.notifications.markRead.handler(async ({ context, input }) => {
    await markNotificationsRead(context, { _id: input.notificationId });
  }),

  markPathRead: accountApi.notifications.markPathRead.handler(async ({ context, input }) => ({
    markedCount: await markNotificationsRead(context, { path: input.path }),
  })),

  markAllRead: accountApi.notifications.markAllRead.handler(async ({ context }) => {
    await markNotificationsRead(context, {});
  }),

  getPreferences: accountApi.notifications.getPreferences.handler(async ({ context }) => {
    const preferences = await getUnscopedCollection(context, notificationPreferenceCollection).findOne({
      _id: context.userId,
    });
    return { mutedKinds: preferences?.mutedKinds ?? [] };
  }),

  setPreference: accountApi.notifications.setPreference.handler(async ({ context, input }) => {
    const change = { mutedKinds: input.kind };
    await getUnscopedCollection(context, notificationPreferenceCollection).updateOne(
      { _id: context.userId },
      input.isEnabled ? { $pull: change } : { $addToSet: change },
      { upsert: !input.isEnabled },
    );
  }),

  registerDevice: accountApi.notifications.registerDevice.handler(({ context, input }) =>
    registerDevice(context, input.target),
  ),
};
