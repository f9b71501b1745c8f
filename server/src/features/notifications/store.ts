import type { Permission } from '@tuition/core/access';
import type { Message } from '@tuition/core/i18n';
import type { NotificationKind } from '@tuition/core/notifications';
import { defineTenantCollection, type TenantDocument } from '../../db';

export type NotificationAudience =
  /** The active students of one batch. */
  | { type: 'batch'; batchId: string }
  /** The active students of every batch. */
  | { type: 'workspace' }
  | { type: 'students'; studentIds: string[] }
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
  { indexes: [] },
);
