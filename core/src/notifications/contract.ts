import * as z from 'zod';
import {
  createPageSchema,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
} from '../common';
import type { Message } from '../i18n';
import { NOTIFICATION_KINDS } from './kinds';
import { pushConfigSchema, pushTargetSchema } from './push';

/** Counting stops here, and the bell shows "99+". */
export const MAX_UNREAD_COUNT = 100;

const kindSchema = z.enum(NOTIFICATION_KINDS);

const notificationSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  message: z.custom<Message>(),
  /** The URL path of the screen that a tap opens. */
  path: z.string(),
  /** Null for a notification to staff. */
  studentId: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type UserNotification = z.infer<typeof notificationSchema>;

const readMeta = { access: 'anySession' } as const;
const writeMeta = { access: 'anySession', write: 'idempotent' } as const;

export const notificationsContract = {
  list: defineRoute('GET', '/notifications', readMeta)
    .input(z.object(pageRequestShape))
    .output(createPageSchema(notificationSchema)),
  getSummary: defineRoute('GET', '/notifications/summary', readMeta).output(
    z.object({
      unreadCount: z.number(),
      latestUnread: notificationSchema.nullable(),
      pushConfig: pushConfigSchema,
    }),
  ),
  markRead: defineRoute('PUT', '/notifications/{notificationId}/read', writeMeta)
    .input(z.object({ notificationId: idSchema }))
    .output(emptyResponseSchema),
  markPathRead: defineRoute('PUT', '/notifications/read-path', writeMeta)
    .input(z.object({ path: z.string().max(500) }))
    .output(z.object({ markedCount: z.number() })),
  markAllRead: defineRoute('PUT', '/notifications/read', writeMeta).output(emptyResponseSchema),
  getPreferences: defineRoute('GET', '/notification-preferences', readMeta).output(
    z.object({ mutedKinds: z.array(kindSchema) }),
  ),
  setPreference: defineRoute('PUT', '/notification-preferences/{kind}', writeMeta)
    .input(z.object({ kind: kindSchema, isEnabled: z.boolean() }))
    .output(emptyResponseSchema),
  registerDevice: defineRoute('PUT', '/push-device', writeMeta)
    .input(z.object({ target: pushTargetSchema }))
    .output(emptyResponseSchema),
};
