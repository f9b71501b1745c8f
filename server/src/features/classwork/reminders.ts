import { isClosedTest } from '@tuition/core/classwork';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { MessageKey } from '@tuition/core/i18n';
import { subHours } from 'date-fns/subHours';
import { enrolmentCollection, getCollection } from '../../access';
import { createError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { queueNotification } from '../notifications';
import { createContentJob } from './createContentJob';
import { getPublishedContentSummary } from './getContent';
import { contentCollection, submissionCollection, type ContentSummaryDocument } from './store';
import { buildContentPath } from './views';

/** Notifies the active students who have not submitted, or who owe a correction. */
async function remindOutstandingStudents(
  scope: WorkspaceScope,
  content: ContentSummaryDocument,
  key: MessageKey,
) {
  const { _id: contentId, batchId, title } = content;
  const submissions = await getCollection(scope, submissionCollection).find(
    { contentId, state: { $ne: 'returned' } },
    { fields: ['studentId'] },
  );
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { batchId, status: 'active', studentId: { $nin: submissions.map(({ studentId }) => studentId) } },
    { fields: ['studentId', 'userId', 'status', 'validUntil'] },
  );
  const outstanding = enrolments.filter(
    (enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active',
  );
  const studentIds = outstanding.filter(({ userId }) => userId !== null).map(({ studentId }) => studentId);
  if (studentIds.length > 0) {
    await queueNotification(scope, {
      kind: 'workReminders',
      audience: { type: 'students', studentIds },
      message: { key, params: { title } },
      path: buildContentPath(batchId, contentId, content.answerMode),
    });
  }
  return { remindedCount: studentIds.length, withoutLoginCount: outstanding.length - studentIds.length };
}

/** "Remind the rest", which works once an hour for each item. */
export async function sendManualReminder(scope: StaffScope, request: ApiInputs['submissions']['remind']) {
  const content = await getPublishedContentSummary(scope, request);
  const isAnsweredInApp = content.answerMode === 'upload' || content.answerMode === 'questions';
  if (!isAnsweredInApp || isClosedTest(content, scope.now))
    throw createError('CONFLICT', 'submissions.notAccepted');
  const { matchedCount } = await getCollection(scope, contentCollection).updateOne(
    { _id: content._id, remindedAt: { $not: { $gt: subHours(scope.now, 1) } } },
    { $set: { remindedAt: scope.now } },
  );
  if (matchedCount === 0) throw createError('CONFLICT', 'submissions.alreadyReminded');
  return remindOutstandingStudents(scope, content, 'submissions.reminderNotification');
}

export const remindDueWorkJob = createContentJob({
  name: 'remind-due-work',
  intervalSeconds: 60,
  buildFilter: (now) => ({ state: 'published', remindAt: { $lte: now } }),
  async processContent(scope, content) {
    await getCollection(scope, contentCollection).updateOne(
      { _id: content._id },
      { $set: { remindAt: null } },
    );
    const isStillDue = content.dueAt !== null && content.dueAt > scope.now;
    if (isStillDue) await remindOutstandingStudents(scope, content, 'submissions.dueSoonNotification');
  },
});
