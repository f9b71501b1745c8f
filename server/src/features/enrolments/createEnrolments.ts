import { isOpenStatus } from '@tuition/core/enrolments';
import { countBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import type { StudentDocument } from '../students';
import { setEnrolmentStatus } from './setEnrolmentStatus';

/** Inserts a pending enrolment for each request. No enrolment of that student in that batch may exist. */
export async function createPendingEnrolments(
  scope: WorkspaceScope,
  requests: { student: StudentDocument; batchId: string; joinedAt?: Date }[],
): Promise<EnrolmentDocument[]> {
  const enrolments = requests.map(({ student, batchId, joinedAt = scope.now }): EnrolmentDocument => ({
    _id: createId(),
    workspaceId: scope.workspace._id,
    batchId,
    studentId: student._id,
    userId: student.userId,
    studentName: student.name,
    studentSortName: student.sortName,
    status: 'pending',
    validUntil: null,
    joinedAt,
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

/** Makes `student` pending in a batch, unless `enrolment`, their existing one in that batch, is open. */
export async function requestEnrolment(
  scope: WorkspaceScope,
  {
    student,
    batchId,
    enrolment,
  }: { student: StudentDocument; batchId: string; enrolment: EnrolmentDocument | null },
): Promise<void> {
  if (!enrolment) {
    await createPendingEnrolments(scope, [{ student, batchId }]);
  } else if (!isOpenStatus(enrolment.status)) {
    await getCollection(scope, enrolmentCollection).updateOne(
      { _id: enrolment._id },
      { $set: { validUntil: null } },
    );
    await setEnrolmentStatus(scope, [enrolment], 'pending');
  }
}
