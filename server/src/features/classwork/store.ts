import type { Annotation, AnswerMode, ContentState, ContentType } from '@tuition/core/classwork';
import type { FileReference } from '@tuition/core/files';
import type { RichTextBlock } from '@tuition/core/richText';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface ContentDocument extends TenantDocument {
  batchId: string;
  type: ContentType;
  title: string;
  topic: string;
  /** Sanitised HTML, and the blocks that are rendered from it. */
  body: string;
  bodyBlocks: RichTextBlock[];
  videoUrls: string[];
  attachments: FileReference[];
  answerMode: AnswerMode;
  dueAt: Date | null;
  maxMarks: number | null;
  state: ContentState;
  /** The planned time of a scheduled item, and the last save of a draft. */
  publishedAt: Date;
  /** When the automatic reminder is due. Null once it is sent, or when there is none. */
  remindAt: Date | null;
  /** The last use of "Remind the rest". */
  remindedAt: Date | null;
  createdBy: string;
}

export const CONTENT_SUMMARY_FIELDS = [
  'batchId',
  'type',
  'title',
  'topic',
  'answerMode',
  'dueAt',
  'maxMarks',
  'state',
  'publishedAt',
] as const;
export type ContentSummaryDocument = Pick<ContentDocument, '_id' | (typeof CONTENT_SUMMARY_FIELDS)[number]>;

export const contentCollection = defineTenantCollection<ContentDocument>('content', {
  indexes: [
    { key: { batchId: 1, publishedAt: -1, _id: -1 } },
    { key: { batchId: 1, dueAt: 1 } },
    { key: { batchId: 1, topic: 1, state: 1 }, partialFilterExpression: { topic: { $gt: '' } } },
  ],
  crossWorkspaceIndexes: [
    { key: { publishedAt: 1 }, partialFilterExpression: { state: 'scheduled' } },
    { key: { remindAt: 1 } },
  ],
});

/** Copied from the content and kept in step with it, so that lists of work and marks need no second read. */
export interface ContentSnapshot {
  contentTitle: string;
  contentType: ContentType;
  /** Absent from a submission that an earlier release stored. */
  answerMode?: AnswerMode;
  dueAt: Date | null;
  maxMarks: number | null;
  publishedAt: Date;
}

/** One student's work and marks for one item. Marks for a paper test are a submission of version 0. */
export interface SubmissionDocument extends TenantDocument, ContentSnapshot {
  batchId: string;
  contentId: string;
  studentId: string;
  /** `awaitingResult` is a finished exam whose marks are not released. It needs no evaluation. */
  state: 'pending' | 'awaitingResult' | 'returned' | 'evaluated';
  text: string;
  files: FileReference[];
  /** Counts submissions, so that marks attach to the version that the tutor saw. */
  version: number;
  submittedAt: Date | null;
  /** `submittedAt` of the first version that was returned. It decides the lateness of every correction. */
  originalSubmittedAt: Date | null;
  /** The device's clock when the student pressed Submit, if the work then waited on the device. */
  savedAt: Date | null;
  isExcused: boolean;
  marks: number | null;
  feedback: string;
  annotations: Annotation[];
  reviewedAt: Date | null;
}

export const SUBMISSION_SUMMARY_FIELDS = [
  'contentId',
  'studentId',
  'state',
  'marks',
  'maxMarks',
  'dueAt',
  'submittedAt',
  'originalSubmittedAt',
  'isExcused',
] as const;
export type SubmissionSummaryDocument = Pick<
  SubmissionDocument,
  '_id' | (typeof SUBMISSION_SUMMARY_FIELDS)[number]
>;

/** The trailing fields let averages and the gradebook be read from the index alone. */
export const STUDENT_MARKS_INDEX_KEY = {
  studentId: 1,
  publishedAt: -1,
  _id: -1,
  batchId: 1,
  marks: 1,
  maxMarks: 1,
  contentId: 1,
} as const;

export const submissionCollection = defineTenantCollection<SubmissionDocument>('submissions', {
  indexes: [
    { key: { contentId: 1, studentId: 1 }, unique: true },
    { key: STUDENT_MARKS_INDEX_KEY },
    { key: { state: 1, submittedAt: 1, _id: 1, batchId: 1 }, partialFilterExpression: { state: 'pending' } },
    { key: { batchId: 1, state: 1, contentId: 1 }, partialFilterExpression: { state: 'pending' } },
  ],
});

/** A request to bring an item's submissions in step with it. */
interface SubmissionSyncDocument extends TenantDocument {
  batchId: string;
  contentId: string;
  dueAt: Date;
}

export const submissionSyncCollection = defineTenantCollection<SubmissionSyncDocument>('submissionSyncs', {
  indexes: [{ key: {} }],
  crossWorkspaceIndexes: [{ key: { dueAt: 1 } }],
});

interface SavedCommentsDocument extends TenantDocument {
  userId: string;
  comments: string[];
}

export const savedCommentsCollection = defineTenantCollection<SavedCommentsDocument>('savedComments', {
  indexes: [{ key: { userId: 1 }, unique: true }],
});
