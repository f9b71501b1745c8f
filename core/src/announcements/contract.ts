import * as z from 'zod';
import {
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_PATH,
  studentParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const announcementFieldsSchema = z.object({
  /** Null sends to every active student of the workspace. */
  batchId: createOptionalSchema(idSchema),
  title: createTextSchema(1, 100),
  body: createTextSchema(1, 2_000),
});

const announcementSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Null for an announcement to the whole workspace. */
  batchTitle: z.string().nullable(),
  sentAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

const staffAnnouncementSchema = announcementSchema.extend({
  readCount: z.number(),
  recipientCount: z.number(),
  canDelete: z.boolean(),
});

export const studentAnnouncementSchema = announcementSchema.extend({
  workspaceId: z.string(),
  workspaceName: z.string(),
  studentId: z.string(),
  isRead: z.boolean(),
});
export type StudentAnnouncement = z.infer<typeof studentAnnouncementSchema>;

const ANNOUNCEMENTS_PATH = `${WORKSPACE_PATH}/announcements`;
const ANNOUNCEMENT_PATH = `${ANNOUNCEMENTS_PATH}/{announcementId}`;
const STUDENT_ANNOUNCEMENT_PATH = `${STUDENT_PATH}/announcements/{announcementId}`;
const announcementParamsSchema = workspaceParamsSchema.extend({ announcementId: idSchema });
const studentAnnouncementParamsSchema = studentParamsSchema.extend({ announcementId: idSchema });
const staffMeta = { access: { staff: 'announcements.batch' } } as const;
const studentMeta = { access: { student: 'active' } } as const;

export const announcementsContract = {
  list: defineRoute('GET', ANNOUNCEMENTS_PATH, staffMeta)
    .input(workspaceParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(staffAnnouncementSchema)),
  send: defineRoute('POST', ANNOUNCEMENTS_PATH, staffMeta)
    .input(workspaceParamsSchema.extend(announcementFieldsSchema.shape))
    .output(idResponseSchema),
  get: defineRoute('GET', ANNOUNCEMENT_PATH, staffMeta)
    .input(announcementParamsSchema)
    .output(staffAnnouncementSchema),
  listReceipts: defineRoute('GET', `${ANNOUNCEMENT_PATH}/receipts`, staffMeta)
    .input(announcementParamsSchema.extend({ ...pageRequestShape, status: z.enum(['read', 'unread']) }))
    .output(
      createPageSchema(
        z.object({ id: z.string(), studentName: z.string(), readAt: instantSchema.nullable() }),
      ),
    ),
  delete: defineRoute('DELETE', ANNOUNCEMENT_PATH, staffMeta)
    .input(announcementParamsSchema)
    .output(emptyResponseSchema),
  listForStudent: defineRoute('GET', '/study/announcements', { access: 'anySession' })
    .input(z.object(pageRequestShape))
    .output(createPageSchema(studentAnnouncementSchema)),
  getForStudent: defineRoute('GET', STUDENT_ANNOUNCEMENT_PATH, studentMeta)
    .input(studentAnnouncementParamsSchema)
    .output(studentAnnouncementSchema),
  markRead: defineRoute('PUT', `${ANNOUNCEMENT_PATH}/read`, { ...studentMeta, write: 'idempotent' })
    .input(announcementParamsSchema)
    .output(emptyResponseSchema),
};
