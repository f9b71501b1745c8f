import type { AnswerMode, SubmissionSummary } from '@tuition/core/classwork';
import type { SubmissionSummaryDocument } from './store';

/** Adds `id`, `isLate` and `status`. Lateness is derived, so it follows a moved due date. */
export function toSubmissionView<Stored extends SubmissionSummaryDocument>(submission: Stored) {
  const { state, dueAt, isExcused } = submission;
  const receivedAt = submission.originalSubmittedAt ?? submission.submittedAt;
  const missedDueDate = dueAt !== null && receivedAt !== null && receivedAt > dueAt;
  const isLate = missedDueDate && !isExcused;
  const pendingStatus = isLate ? 'late' : 'submitted';
  const status: SubmissionSummary['status'] =
    state === 'pending' || state === 'awaitingResult' ? pendingStatus : state;
  return { ...submission, id: submission._id, isLate, isExcused: missedDueDate && isExcused, status };
}

/** True when the student has not submitted, or has been asked for a correction. */
export function isWorkOutstanding(submission: Pick<SubmissionSummaryDocument, 'state'> | null): boolean {
  return submission === null || submission.state === 'returned';
}

export function isPastDue({ dueAt }: { dueAt: Date | null }, now: Date): boolean {
  return dueAt !== null && dueAt <= now;
}

/** Returns the path that a notification about the item opens. */
export function buildContentPath(batchId: string, contentId: string, answerMode?: AnswerMode): string {
  return `/batches/${batchId}/${answerMode === 'questions' ? 'tests' : 'content'}/${contentId}`;
}
