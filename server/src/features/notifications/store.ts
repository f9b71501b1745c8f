import type { Permission } from '@tuition/core/access';
import type { Message } from '@tuition/core/i18n';
import type { NotificationKind, PushTarget } from '@tuition/core/notifications';
import {
  defineGlobalCollection,
  defineTenantCollection,
  type BaseDocument,
  type TenantDocument,
} from '../../db';

const DAY_SECONDS = 86_400;

export type NotificationAudience =
  /** The active students of one batch. */
  | { type: 'batch'; batchId: string }
  /** The active students of every batch. */
  | { type: 'workspace' }
  | { type: 'students'; studentIds: string[] }
  /** Those of `userIds` who are members of the workspace. */
  | { type: 'members'; userIds: string[] }
  /** The members who hold `permission`, and who reach `batchId` when it is given. */
  | { type: 'staff'; permission: Permission; batchId?: string };

/** A notification that has not yet been fanned out to its recipients. */
export interface NotificationDispatchDocument extends TenantDocument {
  kind: NotificationKind;
  audience: NotificationAudience;
  message: Message;
  /** The screen to open, relative to the recipient's `/w/{workspaceId}` or `/s/{workspaceId}/{studentId}`. */
  path: string;
  actorId: string | null;
  createdAt: Date;
}

export const notificationDispatchCollection = defineTenantCollection<NotificationDispatchDocument>(
  'notificationDispatches',
  { indexes: [{ key: { _id: 1 } }] },
);

/** One entry of a user's notification list. */
export interface NotificationDocument extends TenantDocument {
  userId: string;
  /** Null for a notification to staff. */
  studentId: string | null;
  kind: NotificationKind;
  message: Message;
  /** The absolute URL path of the screen to open. */
  path: string;
  /** The user who caused it, whose words it may quote. */
  actorId?: string | null;
  isRead: boolean;
  createdAt: Date;
}

export const notificationCollection = defineTenantCollection<NotificationDocument>('notifications', {
  indexes: [{ key: { userId: 1 } }],
  crossWorkspaceIndexes: [
    { key: { userId: 1, createdAt: -1, _id: -1, isRead: 1 } },
    { key: { createdAt: 1 }, expireAfterSeconds: 90 * DAY_SECONDS },
  ],
});

/** `_id` is the user's id. */
interface NotificationPreferenceDocument extends BaseDocument {
  mutedKinds: NotificationKind[];
}

export const notificationPreferenceCollection = defineGlobalCollection<NotificationPreferenceDocument>(
  'notificationPreferences',
  [],
);

/** `_id` is a hash of the target's address, so a shared phone belongs to one login at a time. */
export interface PushDeviceDocument extends BaseDocument {
  userId: string;
  /** The device receives pushes only while this session exists. */
  sessionId: string;
  target: PushTarget;
  /** Renewed each time the app starts. */
  registeredAt: Date;
}

export const pushDeviceCollection = defineGlobalCollection<PushDeviceDocument>('pushDevices', [
  { key: { userId: 1 } },
  { key: { registeredAt: 1 }, expireAfterSeconds: 180 * DAY_SECONDS },
]);

/** A push that is still to be sent to one device. */
export interface PushDeliveryDocument extends TenantDocument {
  notificationId: string;
  deviceId: string;
  failureCount: number;
  nextAttemptAt: Date;
  /** Identifies the job run that last took the delivery. */
  claimId?: string;
}

export const pushDeliveryCollection = defineTenantCollection<PushDeliveryDocument>('pushDeliveries', {
  indexes: [{ key: {} }],
  crossWorkspaceIndexes: [{ key: { nextAttemptAt: 1 } }],
});
