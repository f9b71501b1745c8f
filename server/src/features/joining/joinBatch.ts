import { formatBatchTitle } from '@tuition/core/batches';
import { isOpenStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, lockUser, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { getBatch } from '../batches';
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

async function findOrCreateStudent(scope: JoinScope, name: string): Promise<StudentDocument> {
  const students = getCollection(scope, studentCollection);
  const existingStudent = await students.findOne({ userId: scope.userId, sortName: normalizeName(name) });
  if (existingStudent) return existingStudent;

  // Staff see the email, so that they can tell who is asking.
  const { email } = await getUnscopedCollection(scope, userCollection).findOneOrThrow(
    { _id: scope.userId },
    { fields: ['email'] },
  );
  const student = buildStudent(scope, { name, email, userId: scope.userId, isApplicant: true });
  await students.insertOne(student);
  await nameNewUser(scope, name);
  return student;
}

/** Creates a pending enrolment, unless the student is already in the batch. Returns the student's id. */
export async function joinBatch(scope: JoinScope, batchId: string, studentName: string): Promise<string> {
  await lockUser(scope);
  const student = await findOrCreateStudent(scope, studentName);
  const enrolments = getCollection(scope, enrolmentCollection);
  const enrolment = await enrolments.findOne({ studentId: student._id, batchId });
  if (enrolment && isOpenStatus(enrolment.status)) return student._id;

  const batch = await getBatch(scope, batchId);
  if (batch.archived) throw createError('NOT_FOUND', 'joining.codeNotFound');
  if (batch.activeCount >= batch.capacity) throw createError('CONFLICT', 'joining.batchFull');

  await requestEnrolment(scope, { student, batchId, enrolment });
  await queueNotification(scope, {
    kind: 'enrolment',
    audience: { type: 'staff', permission: 'students.manage' },
    message: { key: 'joining.requestNotification', params: { batch: formatBatchTitle(batch) } },
    path: `/batches/${batchId}?section=students`,
  });
  publishChange(scope, [`staff:${scope.workspace._id}`], ['batches', 'enrolments', 'home']);
  return student._id;
}
