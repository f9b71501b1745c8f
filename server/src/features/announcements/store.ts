import { defineTenantCollection, type TenantDocument } from '../../db';

export interface AnnouncementDocument extends TenantDocument {
  /** Null for an announcement to the whole workspace. */
  batchId: string | null;
  title: string;
  body: string;
  authorId: string;
  sentAt: Date;
  /** The number of active students in the audience at `sentAt`. */
  recipientCount: number;
  readCount: number;
}

export const announcementCollection = defineTenantCollection<AnnouncementDocument>('announcements', {
  indexes: [{ key: { sentAt: -1, _id: -1 } }, { key: { batchId: 1, sentAt: -1, _id: -1 } }],
});

/** Records that a Student has opened an announcement. */
export interface ReceiptDocument extends TenantDocument {
  announcementId: string;
  studentId: string;
  readAt: Date;
}

export const receiptCollection = defineTenantCollection<ReceiptDocument>('announcementReceipts', {
  indexes: [
    { key: { studentId: 1, announcementId: 1 }, unique: true },
    { key: { announcementId: 1, readAt: -1, _id: -1, studentId: 1 } },
  ],
});
