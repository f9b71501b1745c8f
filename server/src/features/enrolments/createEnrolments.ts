import { countBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import type { StudentDocument } from '../students';

/** Inserts a pending enrolment for each request. No enrolment of that student in that batch may exist. */
export async function createPendingEnrolments(
  scope: WorkspaceScope,
  requests: { student: StudentDocument; batchId: string }[],
): Promise<EnrolmentDocument[]> {
  const enrolments = requests.map(({ student, batchId }): EnrolmentDocument => ({
    _id: createId(),
    workspaceId: scope.workspace._id,
    batchId,
    studentId: student._id,
    userId: student.userId,
    studentName: student.name,
    studentSortName: student.sortName,
    status: 'pending',
    validUntil: null,
    joinedAt: scope.now,
  }));
  await getCollection(scope, enrolmentCollection).insertMany(enrolments);
  const countsByBatchId = countBy(requests, (request) => request.batchId);
  await getCollection(scope, batchCollection).bulkUpdate(
    Object.entries(countsByBatchId).map(([_id, pendingCount]) => ({
      filter: { _id },
      update: { $inc: { pendingCount } },
    })),
  );
  return enrolments;
}
