import { createId } from '../../db';
import type { ContentSnapshot, ContentSummaryDocument, SubmissionDocument } from './store';

export function buildContentSnapshot(content: ContentSummaryDocument): ContentSnapshot {
  const { title, type, answerMode, dueAt, maxMarks, publishedAt } = content;
  return { contentTitle: title, contentType: type, answerMode, dueAt, maxMarks, publishedAt };
}

/** Builds a submission that has no work and no marks yet. */
export function buildSubmission(
  content: ContentSummaryDocument,
  studentId: string,
): Omit<SubmissionDocument, 'workspaceId'> {
  return {
    ...buildContentSnapshot(content),
    _id: createId(),
    batchId: content.batchId,
    contentId: content._id,
    studentId,
    state: 'pending',
    text: '',
    files: [],
    version: 0,
    submittedAt: null,
    originalSubmittedAt: null,
    savedAt: null,
    isExcused: false,
    marks: null,
    feedback: '',
    annotations: [],
    reviewedAt: null,
  };
}
