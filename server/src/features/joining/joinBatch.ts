import { formatBatchTitle } from '@tuition/core/batches';
import { isOpenStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, lockUser, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { getBatch } from '../batches';
import { createPendingEnrolments, setEnrolmentStatus } from '../enrolments';
import { queueNotification } from '../notifications';
import { buildStudent, normalizeName, studentCollection, type StudentDocument } from '../students';

type JoinScope = WorkspaceScope & { userId: string };

async function findOrCreateStudent(scope: JoinScope, name: string): Promise<StudentDocument> {
  const students = getCollection(scope, studentCollection);
  const existingStudent = await students.findOne({ userId: scope.userId, sortName: normalizeName(name) });
  if (existingStudent) return existingStudent;

  const student = buildStudent(scope, { name, userId: scope.userId });
  await students.insertOne(student);
  // Someone who came by an invite link has not seen the welcome screen.
  await getUnscopedCollection(scope, userCollection).updateOne(
    { _id: scope.userId, name: '' },
    { $set: { name, kind: 'student' } },
  );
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

  if (enrolment) {
    await enrolments.updateOne({ _id: enrolment._id }, { $set: { validUntil: null } });
    await setEnrolmentStatus(scope, [enrolment], 'pending');
  } else {
    await createPendingEnrolments(scope, [{ student, batchId }]);
  }
  await queueNotification(scope, {
    kind: 'enrolment',
    audience: { type: 'staff', permission: 'students.manage' },
    message: { key: 'joining.requestNotification', params: { batch: formatBatchTitle(batch) } },
    path: `/batches/${batchId}?section=students`,
  });
  publishChange(scope, [`staff:${scope.workspace._id}`], ['batches', 'enrolments', 'home']);
  return student._id;
}
