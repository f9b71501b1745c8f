import type { ContentType, SubmissionStatus } from '@tuition/core/classwork';
import type { FileReference } from '@tuition/core/files';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface ContentDocument extends TenantDocument {
  batchId: string;
  type: ContentType;
  title: string;
  body: string;
  attachments: FileReference[];
  dueAt: Date | null;
  maxMarks: number | null;
  publishedAt: Date;
  createdBy: string;
}

export const CONTENT_SUMMARY_FIELDS = [
  'batchId',
  'type',
  'title',
  'dueAt',
  'maxMarks',
  'publishedAt',
] as const;

export const contentCollection = defineTenantCollection<ContentDocument>('content', {
  indexes: [{ key: { batchId: 1, publishedAt: -1, _id: -1 } }, { key: { batchId: 1, dueAt: 1 } }],
});

export interface SubmissionDocument extends TenantDocument {
  batchId: string;
  contentId: string;
  studentId: string;
  text: string;
  files: FileReference[];
  status: SubmissionStatus;
  /** Stays set after evaluation. */
  isLate: boolean;
  marks: number | null;
  feedback: string;
  /** Counts resubmissions, so that marks attach to the version that the tutor saw. */
  version: number;
  submittedAt: Date;
  /** The device's clock when the student pressed Submit. */
  savedAt: Date | null;
}

export const SUBMISSION_SUMMARY_FIELDS = [
  'batchId',
  'contentId',
  'studentId',
  'status',
  'isLate',
  'marks',
  'submittedAt',
] as const;

export const submissionCollection = defineTenantCollection<SubmissionDocument>('submissions', {
  indexes: [
    { key: { contentId: 1, studentId: 1 }, unique: true },
    { key: { status: 1, submittedAt: 1, batchId: 1 } },
  ],
});
