import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { STUDENT_MARKS_INDEX_KEY, submissionCollection, type SubmissionDocument } from '../classwork';

/** Matches any number. Unlike `$ne: null`, an index answers it without reading the documents. */
export const HAS_MARKS_FILTER = { marks: { $gte: -Infinity } };

interface MarkTotals {
  /** The student's id. */
  _id: string;
  marks: number;
  maxMarks: number;
  /** The student's marks in the requested items, as `[contentId, marks]`. */
  itemMarks: [string, number][];
}

/** Totals each student's marks in the submissions that match `filter`, and lists those of `contentIds`. */
export async function getMarkTotalsByStudentId(
  scope: WorkspaceScope,
  studentIds: string[],
  filter: Filter<SubmissionDocument>,
  contentIds: string[] = [],
): Promise<Map<string, MarkTotals>> {
  const pipeline = [
    { $match: { ...filter, studentId: { $in: studentIds }, ...HAS_MARKS_FILTER } },
    {
      $group: {
        _id: '$studentId',
        marks: { $sum: '$marks' },
        maxMarks: { $sum: '$maxMarks' },
        itemMarks: {
          $push: { $cond: [{ $in: ['$contentId', contentIds] }, ['$contentId', '$marks'], '$$REMOVE'] },
        },
      },
    },
  ];
  // For a whole batch, the planner's short trial can favour a scan of every submission in the workspace.
  const indexKey = studentIds.length > 1 ? STUDENT_MARKS_INDEX_KEY : undefined;
  return indexById(
    await getCollection(scope, submissionCollection).aggregate<MarkTotals>(pipeline, { indexKey }),
  );
}
