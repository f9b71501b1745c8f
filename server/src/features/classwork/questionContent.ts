import { getReminderTime } from '@tuition/core/classwork';
import { max as getLatestDate } from 'date-fns/max';
import { isEqual } from 'es-toolkit';
import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { getRequestedBatch } from '../batches';
import { buildSubmission } from './buildSubmission';
import { insertContent } from './createContent';
import { publishContentChange } from './publishContent';
import { contentCollection, submissionCollection, type ContentSummaryDocument } from './store';
/** The item of a test or practice set that has questions. The exams feature owns its fields. */
import { isPastDue } from './views';

type QuestionContentFields = Pick<ContentSummaryDocument, 'type' | 'title' | 'dueAt' | 'maxMarks'> & {
  opensAt: Date;
};

function getRemindAt({ now }: WorkspaceScope, opensAt: Date, dueAt: Date | null): Date | null {
  return dueAt && getReminderTime(getLatestDate([opensAt, now]), dueAt);
}

/** Publishes the item to the request's batch and returns its id. */
export async function createQuestionContent(
  scope: StaffScope,
  { opensAt, ...fields }: QuestionContentFields,
): Promise<string> {
  const content = {
    ...fields,
    topic: '',
    body: '',
    bodyBlocks: [],
    videoUrls: [],
    answerMode: 'questions' as const,
    state: 'published' as const,
    publishedAt: scope.now,
    remindAt: getRemindAt(scope, opensAt, fields.dueAt),
  };
  return insertContent(scope, getRequestedBatch(scope), content, []);
}

export async function updateQuestionContent(
  scope: WorkspaceScope,
  previous: Pick<ContentSummaryDocument, '_id' | 'batchId' | 'dueAt'>,
  { opensAt, ...fields }: QuestionContentFields,
): Promise<void> {
  const reminder = isEqual(previous.dueAt, fields.dueAt)
    ? {}
    : { remindAt: getRemindAt(scope, opensAt, fields.dueAt) };
  await getCollection(scope, contentCollection).updateOne(
    { _id: previous._id },
    { $set: { ...fields, ...reminder } },
  );
  await getCollection(scope, submissionCollection).updateMany(
    { contentId: previous._id },
    { $set: { contentTitle: fields.title, dueAt: fields.dueAt, maxMarks: fields.maxMarks } },
  );
  await emitEvent(scope, 'progressChanged', { batchIds: [previous.batchId] });
  publishContentChange(scope, previous.batchId);
}

/** Takes the item off the students' due work without revealing marks. Existing submissions are unchanged. */
export async function recordAwaitedResults(
  scope: WorkspaceScope,
  content: ContentSummaryDocument,
  studentIds: string[],
): Promise<void> {
  await getCollection(scope, submissionCollection).bulkUpdate(
    studentIds.map((studentId) => ({
      filter: { contentId: content._id, studentId },
      update: { $setOnInsert: { ...buildSubmission(content, studentId), state: 'awaitingResult' } },
      upsert: true,
    })),
  );
  if (isPastDue(content, scope.now))
    await emitEvent(scope, 'progressChanged', { batchIds: [content.batchId] });
}
