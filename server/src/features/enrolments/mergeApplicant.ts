import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { createError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { batchCollection } from '../batches';
import { isUnclaimed, setStudentLogin, studentCollection, type StudentDocument } from '../students';
import { requestEnrolment } from './createEnrolments';
import { enrolStudent } from './enrolStudent';

/** Deletes an applicant with their enrolments. Returns the ids of the batches that they were waiting for. */
async function deleteApplicant(
  scope: WorkspaceScope,
  { _id: studentId }: StudentDocument,
): Promise<string[]> {
  const enrolments = getCollection(scope, enrolmentCollection);
  const batchIds = (await enrolments.find({ studentId, status: 'pending' })).map(
    (request) => request.batchId,
  );
  await getCollection(scope, batchCollection).updateMany(
    { _id: { $in: batchIds } },
    { $inc: { pendingCount: -1 } },
  );
  await enrolments.deleteMany({ studentId });
  await getCollection(scope, studentCollection).deleteOne({ _id: studentId });
  return batchIds;
}

/** Approves `request` as the roll entry `rollEntryId`, which takes the applicant's login and other requests. */
export async function approveAsRollEntry(
  scope: WorkspaceScope,
  request: EnrolmentDocument,
  rollEntryId: string,
): Promise<void> {
  const students = getCollection(scope, studentCollection);
  const applicant = await students.findOneOrThrow({ _id: request.studentId });
  const entry = await students.findOneOrThrow({ _id: rollEntryId });
  if (!applicant.isApplicant || !isUnclaimed(entry))
    throw createError('CONFLICT', 'enrolments.statusChanged');

  for (const batchId of await deleteApplicant(scope, applicant)) {
    const enrolment = await getCollection(scope, enrolmentCollection).findOne({
      studentId: entry._id,
      batchId,
    });
    await requestEnrolment(scope, { student: entry, batchId, enrolment });
  }
  await setStudentLogin(scope, entry, applicant.userId);
  await enrolStudent(scope, entry._id, request.batchId);
  await recordActivity(scope, [
    { category: 'students', studentId: entry._id, message: { key: 'students.activity.connected' } },
  ]);
}
