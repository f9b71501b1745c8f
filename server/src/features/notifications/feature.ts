import { getCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import type { ServerFeature } from '../../feature';
import { fanOutNotificationsJob } from './fanOutDispatches';
import { sendPushesJob } from './sendPushes';
import {
  notificationCollection,
  notificationDispatchCollection,
  notificationPreferenceCollection,
  pushDeliveryCollection,
  pushDeviceCollection,
} from './store';

export const notificationsFeature: ServerFeature = {
  collections: [
    notificationDispatchCollection,
    notificationCollection,
    notificationPreferenceCollection,
    pushDeviceCollection,
    pushDeliveryCollection,
  ],
  jobs: [fanOutNotificationsJob, sendPushesJob],
  listeners: {
    async studentLoginRemoved(scope, { studentId, userId }) {
      await getCollection(scope, notificationCollection).deleteMany({ userId, studentId });
    },
  },

  async exportPerson(scope, { userId }) {
    const notifications = await getCollection(scope, notificationCollection).find({ userId });
    return {
      notifications: notifications.map(({ message, isRead, createdAt }) => ({
        text: scope.translate(message.key, message.params),
        isRead,
        createdAt,
      })),
    };
  },

  async erasePerson(scope, { userId }) {
    await getCollection(scope, notificationDispatchCollection).deleteMany({ actorId: userId });
    await getCollection(scope, notificationCollection).deleteMany({ actorId: userId });
  },

  async eraseUser(scope, userId) {
    await getUnscopedCollection(scope, pushDeviceCollection).deleteMany({ userId });
    await getUnscopedCollection(scope, notificationCollection).deleteMany({ userId });
    await getUnscopedCollection(scope, notificationPreferenceCollection).deleteOne({ _id: userId });
  },
};
