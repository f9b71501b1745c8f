import { isOpenStatus, type EnrolmentStatus } from '@tuition/core/enrolments';
import type { EnrolmentDocument } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import type { StudentDocument } from '../students';
import { saveEnrolments } from './saveEnrolments';

interface EnrolmentRequest {
  student: Pick<StudentDocument, '_id' | 'userId' | 'name' | 'sortName'>;
  batchId: string;
  joinedAt?: Date;
}

export function buildEnrolment(
  scope: WorkspaceScope,
  { student, batchId, joinedAt = scope.now }: EnrolmentRequest,
  status: EnrolmentStatus,
): EnrolmentDocument {
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    batchId,
    studentId: student._id,
    userId: student.userId,
    studentName: student.name,
    studentSortName: student.sortName,
    status,
    validUntil: null,
    joinedAt,
  };
}

/** Stores an enrolment for each request. No enrolment of that student in that batch may exist. */
export async function createEnrolments(
  scope: WorkspaceScope,
  requests: EnrolmentRequest[],
  status: 'pending' | 'active',
): Promise<EnrolmentDocument[]> {
  const enrolments = requests.map((request) => buildEnrolment(scope, request, status));
  await saveEnrolments(
    scope,
    enrolments.map((after) => ({ before: null, after })),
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
    await createEnrolments(scope, [{ student, batchId }], 'pending');
  } else if (!isOpenStatus(enrolment.status)) {
    await saveEnrolments(scope, [
      { before: enrolment, after: { ...enrolment, status: 'pending', validUntil: null } },
    ]);
  }
}
