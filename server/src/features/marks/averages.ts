import { getPercent } from '@tuition/core/marks';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { submissionCollection, type SubmissionDocument } from '../classwork';

/** Matches any number. Unlike `$ne: null`, an index answers it without reading the documents. */
export const HAS_MARKS_FILTER = { marks: { $gte: -Infinity } };

/** Returns each student's total marks and total maximum. `filter` must name the students. */
export async function getMarkTotalsByStudentId(scope: WorkspaceScope, filter: Filter<SubmissionDocument>) {
  return indexById(
    await getCollection(scope, submissionCollection).aggregate<{
      _id: string;
      marks: number;
      maxMarks: number;
    }>([
      { $match: { ...filter, ...HAS_MARKS_FILTER } },
      { $group: { _id: '$studentId', marks: { $sum: '$marks' }, maxMarks: { $sum: '$maxMarks' } } },
    ]),
  );
}

/** Returns each student's total marks as a percentage of their total maximum. `filter` must name the students. */
export async function getAveragesByStudentId(
  scope: WorkspaceScope,
  filter: Filter<SubmissionDocument>,
): Promise<Map<string, number>> {
  const totals = await getMarkTotalsByStudentId(scope, filter);
  return new Map(Array.from(totals, ([studentId, total]) => [studentId, getPercent(total)]));
}
