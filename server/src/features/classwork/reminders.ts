import { isClosedTest } from '@tuition/core/classwork';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { MessageKey } from '@tuition/core/i18n';
import { subHours } from 'date-fns/subHours';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { leaveTransaction } from '../../writes';
import { queueNotification } from '../notifications';
import { createContentJob } from './createContentJob';
import { getPublishedContentSummary } from './getContent';
import { contentCollection, submissionCollection, type ContentSummaryDocument } from './store';
import { buildContentPath } from './views';

/** Lists the active students who have not submitted, or who owe a correction. */
async function listOutstandingEnrolments(
  transactionScope: WorkspaceScope,
  { batchId, contentId }: { batchId: string; contentId: string },
) {
  const scope = leaveTransaction(transactionScope);
  const [submissions, enrolments] = await Promise.all([
    getCollection(scope, submissionCollection).find(
      { contentId, state: { $ne: 'returned' } },
      { fields: ['studentId'] },
    ),
    getCollection(scope, enrolmentCollection).find(
      { batchId, status: 'active' },
      { fields: ['studentId', 'userId', 'status', 'validUntil'] },
    ),
  ]);
  const submitterIds = new Set(submissions.map(({ studentId }) => studentId));
  return enrolments.filter(
    (enrolment) =>
      !submitterIds.has(enrolment.studentId) && getEffectiveStatus(enrolment, scope.today) === 'active',
  );
}

async function remindStudents(
  scope: WorkspaceScope,
  content: ContentSummaryDocument,
  outstanding: Pick<EnrolmentDocument, 'studentId' | 'userId'>[],
  key: MessageKey,
) {
  const { _id: contentId, batchId, title } = content;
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
  const [content, outstanding] = await Promise.all([
    getPublishedContentSummary(scope, request),
    listOutstandingEnrolments(scope, request),
  ]);
  const isAnsweredInApp = content.answerMode === 'upload' || content.answerMode === 'questions';
  if (!isAnsweredInApp || isClosedTest(content, scope.now))
    throw createError('CONFLICT', 'submissions.notAccepted');
  const { matchedCount } = await getCollection(scope, contentCollection).updateOne(
    { _id: content._id, remindedAt: { $not: { $gt: subHours(scope.now, 1) } } },
    { $set: { remindedAt: scope.now } },
  );
  if (matchedCount === 0) throw createError('CONFLICT', 'submissions.alreadyReminded');
  return remindStudents(scope, content, outstanding, 'submissions.reminderNotification');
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
    if (!isStillDue) return;
    const outstanding = await listOutstandingEnrolments(scope, {
      batchId: content.batchId,
      contentId: content._id,
    });
    await remindStudents(scope, content, outstanding, 'submissions.dueSoonNotification');
  },
});
