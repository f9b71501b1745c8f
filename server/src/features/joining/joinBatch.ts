import { formatBatchTitle } from '@tuition/core/batches';
import { isOpenStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, lockUser, type UserDocument } from '../../access';
import { createError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import type { BatchDocument } from '../batches';
import { requestEnrolment } from '../enrolments';
import { queueNotification } from '../notifications';
import {
  buildStudent,
  nameNewUser,
  normalizeName,
  studentCollection,
  type StudentDocument,
} from '../students';

type JoinScope = WorkspaceScope & { userId: string };

async function createApplicant(scope: JoinScope, user: UserDocument, name: string): Promise<StudentDocument> {
  // Staff see the email, so that they can tell who is asking.
  const student = buildStudent(scope, { name, email: user.email, userId: scope.userId, isApplicant: true });
  await getCollection(scope, studentCollection).insertOne(student);
  if (user.name === '') await nameNewUser(scope, name);
  return student;
}

/**
 * Creates a pending enrolment, unless the student is already in the batch. Returns the student's id.
 * `batch` may have been read before the transaction, because approval checks its capacity again.
 */
export async function joinBatch(
  scope: JoinScope,
  batch: BatchDocument,
  studentName: string,
): Promise<string> {
  const batchId = batch._id;
  const user = await lockUser(scope);
  const existingStudent = await getCollection(scope, studentCollection).findOne({
    userId: scope.userId,
    sortName: normalizeName(studentName),
  });
  const enrolment =
    existingStudent &&
    (await getCollection(scope, enrolmentCollection).findOne({ studentId: existingStudent._id, batchId }));
  if (enrolment && isOpenStatus(enrolment.status)) return enrolment.studentId;

  if (batch.activeCount >= batch.capacity) throw createError('CONFLICT', 'joining.batchFull');

  const student = existingStudent ?? (await createApplicant(scope, user, studentName));
  await requestEnrolment(scope, { student, batchId, enrolment });
  await queueNotification(scope, {
    kind: 'enrolment',
    audience: { type: 'staff', permission: 'students.manage' },
    message: { key: 'joining.requestNotification', params: { batch: formatBatchTitle(batch) } },
    path: `/batches/${batchId}?section=students`,
  });
  return student._id;
}
