import { omit, partition } from 'es-toolkit';
import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import type { WorkspaceScope } from '../../scope';
import { recordActivity, type ActivityEntry } from '../activity';
import {
  buildContentPath,
  buildSubmission,
  publishSubmissionChange,
  submissionCollection,
  type ContentSummaryDocument,
} from '../classwork';
import { queueNotification } from '../notifications';

/** Null `marks` deletes the student's result. */
interface MarksEntry {
  studentId: string;
  marks: number | null;
}

async function reportChanges(scope: WorkspaceScope, content: ContentSummaryDocument, changes: MarksEntry[]) {
  const { title } = content;
  await recordActivity(
    scope,
    changes.map(({ studentId, marks }): ActivityEntry => ({
      category: 'marks',
      studentId,
      message:
        marks === null
          ? { key: 'marks.clearedActivity', params: { title } }
          : { key: 'marks.recordedActivity', params: { title, marks } },
    })),
  );
  const studentIds = changes.filter(({ marks }) => marks !== null).map(({ studentId }) => studentId);
  if (studentIds.length === 0) return;
  await queueNotification(scope, {
    kind: 'marks',
    audience: { type: 'students', studentIds },
    message: { key: 'marks.recordedNotification', params: { title } },
    path: buildContentPath(content.batchId, content._id, content.answerMode),
  });
}

/**
 * Writes marks into the gradebook for an item that takes no uploaded work, in a fixed number of operations,
 * and returns how many changed. The caller validates the students and the range: marks may be negative.
 * `isSilent` skips the activity log and the students' notification.
 */
export async function recordMarks(
  scope: WorkspaceScope,
  content: ContentSummaryDocument,
  entries: MarksEntry[],
  { isSilent = false } = {},
): Promise<number> {
  const contentId = content._id;
  const submissions = getCollection(scope, submissionCollection);
  const entriesByStudentId = new Map(entries.map((entry) => [entry.studentId, entry]));
  const existing = await submissions.find(
    { contentId, studentId: { $in: [...entriesByStudentId.keys()] } },
    { fields: ['studentId', 'marks'] },
  );
  const previousMarks = new Map(existing.map(({ studentId, marks }) => [studentId, marks]));
  const changes = [...entriesByStudentId.values()].filter(
    ({ studentId, marks }) => marks !== (previousMarks.get(studentId) ?? null),
  );
  if (changes.length === 0) return 0;

  const [cleared, marked] = partition(changes, ({ marks }) => marks === null);
  await submissions.bulkUpdate(
    marked.map(({ studentId, marks }) => {
      const result = { state: 'evaluated' as const, marks, reviewedAt: scope.now };
      const otherFields = omit(buildSubmission(content, studentId), ['state', 'marks', 'reviewedAt']);
      return {
        filter: { contentId, studentId },
        update: { $set: result, $setOnInsert: otherFields },
        upsert: true,
      };
    }),
  );
  if (cleared.length > 0)
    await submissions.deleteMany({
      contentId,
      studentId: { $in: cleared.map(({ studentId }) => studentId) },
    });

  await emitEvent(scope, 'progressChanged', { batchIds: [content.batchId] });
  if (!isSilent) await reportChanges(scope, content, changes);
  publishSubmissionChange(
    scope,
    changes.map(({ studentId }) => studentId),
  );
  return changes.length;
}
