import { areMarksInRange } from '@tuition/core/classwork';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createError, createFieldError, createNotFoundError } from '../../errors';
import { emitEvent } from '../../events';
import { publishChange, type Channel } from '../../realtime';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { queueNotification } from '../notifications';
import { buildSubmissionFilter } from './getSubmission';
import { submissionCollection } from './store';
import { buildContentPath } from './views';

/** Refreshes the screens of the staff and of the students whose submissions changed. */
export function publishSubmissionChange(scope: WorkspaceScope, studentIds: string[]): void {
  const studentChannels = studentIds.map((studentId): Channel => `student:${studentId}`);
  publishChange(
    scope,
    [`staff:${scope.workspace._id}`, ...studentChannels],
    ['content', 'submissions', 'marks', 'home'],
  );
}

/** Saves the tutor's marks, or returns the work for correction. */
export async function evaluateSubmission(
  scope: StaffScope,
  request: ApiInputs['submissions']['evaluate'],
): Promise<void> {
  const { batchId, contentId, outcome, feedback } = request;
  const submissions = getCollection(scope, submissionCollection);
  const submission = await submissions.findOneOrThrow(buildSubmissionFilter(request), {
    fields: [
      'studentId',
      'version',
      'files',
      'maxMarks',
      'contentTitle',
      'submittedAt',
      'originalSubmittedAt',
    ],
  });
  const { _id, studentId, maxMarks, contentTitle: title } = submission;
  if (submission.version !== request.version) throw createError('CONFLICT', 'submissions.resubmitted');

  const isReturned = outcome === 'returned';
  const marks = isReturned ? null : request.marks;
  if (isReturned && submission.submittedAt === null) throw createError('CONFLICT', 'submissions.notAccepted');
  if (isReturned && feedback === '') throw createFieldError('feedback', 'submissions.returnNeedsFeedback');
  if (!isReturned && !areMarksInRange(marks, maxMarks))
    throw createFieldError('marks', 'submissions.marksRange', { maximum: maxMarks ?? 0 });

  const annotations = request.annotations.filter(({ fileId }) =>
    submission.files.some(({ id }) => id === fileId),
  );
  const originalSubmittedAt = submission.originalSubmittedAt ?? (isReturned ? submission.submittedAt : null);
  await submissions.updateOne(
    { _id },
    { $set: { state: outcome, marks, feedback, annotations, originalSubmittedAt, reviewedAt: scope.now } },
  );
  await emitEvent(scope, 'progressChanged', { batchIds: [batchId] });
  await recordActivity(scope, [
    {
      category: 'marks',
      studentId,
      message: { key: `submissions.${outcome}Activity`, params: { title, marks: marks ?? '–' } },
    },
  ]);
  await queueNotification(scope, {
    kind: 'marks',
    audience: { type: 'students', studentIds: [studentId] },
    message: { key: `submissions.${outcome}Notification`, params: { title } },
    path: buildContentPath(batchId, contentId),
  });
  publishSubmissionChange(scope, [studentId]);
}

export async function setLatenessExcused(
  scope: StaffScope,
  request: ApiInputs['submissions']['setExcused'],
): Promise<void> {
  const { isExcused } = request;
  const submission = await getCollection(scope, submissionCollection).findOneAndUpdate(
    buildSubmissionFilter(request),
    {
      $set: { isExcused },
    },
  );
  if (!submission) throw createNotFoundError();
  const { studentId, contentTitle: title } = submission;
  const key = isExcused ? 'submissions.excusedActivity' : 'submissions.unexcusedActivity';
  await recordActivity(scope, [{ category: 'marks', studentId, message: { key, params: { title } } }]);
  publishSubmissionChange(scope, [studentId]);
}
