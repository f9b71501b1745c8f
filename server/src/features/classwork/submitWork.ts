import { orderByPositions } from '@tuition/core/classwork';
import { MINUTE_MS } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createError } from '../../errors';
import { emitEvent } from '../../events';
import { publishChange } from '../../realtime';
import type { StudentScope } from '../../scope';
import { attachFiles, detachFiles } from '../files';
import { buildContentSnapshot, buildSubmission } from './buildSubmission';
import { getPublishedContentSummary } from './getContent';
import { submissionCollection } from './store';
import { syncSubmissionsAfterCommit } from './syncSubmissions';
import { isPastDue } from './views';

/** Returns the device's time only when it shows that the work waited there for over a minute. */
function getOfflineSaveTime(deviceTime: string | null, now: Date): Date | null {
  return deviceTime !== null && now.getTime() - Date.parse(deviceTime) > MINUTE_MS
    ? new Date(deviceTime)
    : null;
}

/** Stores the first version of a student's work, or replaces it until it is evaluated. */
export async function submitWork(
  scope: StudentScope,
  request: ApiInputs['submissions']['submit'],
): Promise<string> {
  const { batchId, contentId, studentId, fileIds } = request;
  const content = await getPublishedContentSummary(scope, request);
  if (content.answerMode !== 'upload') throw createError('CONFLICT', 'submissions.notAccepted');

  const submissions = getCollection(scope, submissionCollection);
  const previous = await submissions.findOne({ contentId, studentId });
  if (previous?.state === 'evaluated') throw createError('CONFLICT', 'submissions.alreadyEvaluated');

  const submission = previous ?? buildSubmission(content, studentId);
  const files = await attachFiles(scope, orderByPositions(fileIds, request.filePositions), {
    kind: 'submission',
    ownerId: submission._id,
    label: content.title,
    batchId,
    staffPermission: 'classwork.manage',
    students: { studentId },
  });
  if (submission.files.length > 0) await detachFiles(scope, submission._id, fileIds);

  const work = {
    state: 'pending' as const,
    text: request.text,
    files,
    annotations: submission.annotations.filter(({ fileId }) => fileIds.includes(fileId)),
    version: submission.version + 1,
    submittedAt: scope.now,
    savedAt: getOfflineSaveTime(request.savedAt, scope.now),
  };
  if (previous) {
    await submissions.updateOne({ _id: previous._id }, { $set: work });
  } else {
    await submissions.insertOne({ ...submission, ...work });
    if (isPastDue(content, scope.now)) await emitEvent(scope, 'progressChanged', { batchIds: [batchId] });
    syncSubmissionsAfterCommit(scope, request, buildContentSnapshot(content));
  }
  publishChange(scope, [`staff:${scope.workspace._id}`], ['submissions', 'home']);
  return submission._id;
}
