import type { StudentFields } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { buildStudent, studentCollection } from '../students';
import { approveEnrolments } from './approveEnrolments';
import { createEnrolments } from './createEnrolments';

/** Makes a student of the roll active in a batch, whether or not they were in it before. */
export async function enrolStudent(scope: WorkspaceScope, studentId: string, batchId: string): Promise<void> {
  const enrolment = await getCollection(scope, enrolmentCollection).findOne({ studentId, batchId });
  if (enrolment) return approveEnrolments(scope, [enrolment]);
  const student = await getCollection(scope, studentCollection).findOneOrThrow({ _id: studentId });
  await createEnrolments(scope, [{ student, batchId }], 'active');
}

/** Adds a student who has no login to the roll, and to a batch when `batchId` is given. Returns the id. */
export async function addStudent(
  scope: WorkspaceScope,
  fields: StudentFields,
  batchId: string | null,
): Promise<string> {
  const student = buildStudent(scope, fields);
  await getCollection(scope, studentCollection).insertOne(student);
  if (batchId) {
    await createEnrolments(scope, [{ student, batchId }], 'active');
  } else {
    await recordActivity(scope, [
      { category: 'students', studentId: student._id, message: { key: 'students.activity.added' } },
    ]);
    publishChange(scope, [`staff:${scope.workspace._id}`], ['students']);
  }
  return student._id;
}
