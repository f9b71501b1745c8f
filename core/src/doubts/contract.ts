import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { fileReferenceSchema } from '../files';
import { DOUBT_STATUSES } from './status';

export const MAX_POST_LENGTH = 2_000;
export const MAX_POST_PHOTOS = 3;
export const MAX_REPLIES_PER_DOUBT = 200;

/** A post is a doubt or a reply. */
const postFieldsShape = {
  text: createTextSchema(0, MAX_POST_LENGTH).default(''),
  fileIds: z.array(idSchema).max(MAX_POST_PHOTOS).default([]),
};

function hasTextOrPhoto(post: { text: string; fileIds: string[] }): boolean {
  return post.text !== '' || post.fileIds.length > 0;
}

const emptyPostIssue = { path: ['text'], error: toValidationMessage('doubts.emptyPost') };

const postSchema = z.object({
  id: z.string(),
  authorName: z.string(),
  isFromStaff: z.boolean(),
  isMine: z.boolean(),
  text: z.string(),
  files: z.array(fileReferenceSchema),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

const doubtSummarySchema = z.object({
  id: z.string(),
  batchId: z.string(),
  studentName: z.string(),
  /** The start of the text. It is empty for a doubt that is only a photo. */
  excerpt: z.string(),
  hasPhoto: z.boolean(),
  isPrivate: z.boolean(),
  status: z.enum(DOUBT_STATUSES),
  replyCount: z.number(),
  lastPostedAt: instantSchema,
});
export type DoubtSummary = z.infer<typeof doubtSummarySchema>;

const threadSchema = z.object({
  batchTitle: z.string(),
  isPrivate: z.boolean(),
  status: z.enum(DOUBT_STATUSES),
  question: postSchema,
  replies: z.array(postSchema),
});
export type DoubtThread = z.infer<typeof threadSchema>;

/** With `studentId` the caller takes part as that Student, and without it as staff. */
const doubtParamsSchema = batchParamsSchema.extend({ doubtId: idSchema, studentId: idSchema.optional() });
export type DoubtParams = z.infer<typeof doubtParamsSchema>;

const DOUBT_PATH = `${BATCH_PATH}/doubts/{doubtId}`;
const studentMeta = { access: { student: 'active' } } as const;
const participantMeta = { access: { staff: 'doubts.answer', student: 'active' } } as const;

export const doubtsContract = {
  listInbox: defineRoute('GET', `${WORKSPACE_PATH}/doubts`, { access: { staff: 'doubts.answer' } })
    .input(workspaceParamsSchema.extend({ ...pageRequestShape, batchId: idSchema.optional() }))
    .output(
      createPageSchema(doubtSummarySchema.extend({ batchTitle: z.string() })).extend({
        unansweredCount: z.number(),
      }),
    ),
  listForStudent: defineRoute('GET', `${STUDENT_BATCH_PATH}/doubts`, studentMeta)
    .input(
      studentBatchParamsSchema.extend({
        ...pageRequestShape,
        askedBy: z.enum(['anyone', 'me']).default('anyone'),
      }),
    )
    .output(createPageSchema(doubtSummarySchema)),
  ask: defineRoute('POST', `${STUDENT_BATCH_PATH}/doubts`, studentMeta)
    .input(
      studentBatchParamsSchema
        .extend({ ...postFieldsShape, isPrivate: z.boolean().default(false) })
        .refine(hasTextOrPhoto, emptyPostIssue),
    )
    .output(idResponseSchema),
  getThread: defineRoute('GET', DOUBT_PATH, participantMeta).input(doubtParamsSchema).output(threadSchema),
  reply: defineRoute('POST', `${DOUBT_PATH}/replies`, participantMeta)
    .input(doubtParamsSchema.extend(postFieldsShape).refine(hasTextOrPhoto, emptyPostIssue))
    .output(idResponseSchema),
  setResolved: defineRoute('PUT', `${DOUBT_PATH}/resolved`, participantMeta)
    .input(doubtParamsSchema.extend({ isResolved: z.boolean() }))
    .output(emptyResponseSchema),
  delete: defineRoute('DELETE', DOUBT_PATH, participantMeta)
    .input(doubtParamsSchema)
    .output(emptyResponseSchema),
  deleteReply: defineRoute('DELETE', `${DOUBT_PATH}/replies/{replyId}`, participantMeta)
    .input(doubtParamsSchema.extend({ replyId: idSchema }))
    .output(emptyResponseSchema),
};
