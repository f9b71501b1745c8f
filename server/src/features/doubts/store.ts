import type { DoubtStatus } from '@tuition/core/doubts';
import type { FileReference } from '@tuition/core/files';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface PostDocument extends TenantDocument {
  /** The login that wrote the post. */
  userId: string;
  /** Null for a post by staff. */
  studentId: string | null;
  text: string;
  files: FileReference[];
  createdAt: Date;
}

export interface DoubtDocument extends PostDocument {
  batchId: string;
  studentId: string;
  isPrivate: boolean;
  status: DoubtStatus;
  /** The result of `getInboxRank` when `status` last changed. */
  inboxRank: number;
  replyCount: number;
  lastPostedAt: Date;
}

export const doubtCollection = defineTenantCollection<DoubtDocument>('doubts', {
  indexes: [
    { key: { inboxRank: 1, _id: 1 } },
    { key: { batchId: 1, inboxRank: 1, _id: 1 } },
    { key: { batchId: 1, lastPostedAt: -1, _id: -1 } },
    { key: { studentId: 1, batchId: 1, lastPostedAt: -1, _id: -1 } },
  ],
});

export interface ReplyDocument extends PostDocument {
  doubtId: string;
}

export const replyCollection = defineTenantCollection<ReplyDocument>('doubtReplies', {
  indexes: [{ key: { doubtId: 1, createdAt: 1, _id: 1 } }, { key: { userId: 1 } }],
});
