import type { StudentFields } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { buildStoredFields } from './buildStudent';
import { studentCollection, type StudentDocument } from './store';
import { buildLinkAuthId, deleteLinkLogins, setStudentLogin } from './studentLogin';

/** Replaces a student's fields, and the copies of the name. An omitted field becomes null. */
export async function updateStudent(
  scope: WorkspaceScope,
  student: StudentDocument,
  fields: Pick<StudentFields, 'name'> & Partial<StudentFields>,
): Promise<void> {
  const storedFields = buildStoredFields(fields);
  const { name, sortName } = storedFields;
  if (name !== student.name) {
    await getCollection(scope, enrolmentCollection).updateMany(
      { studentId: student._id },
      { $set: { studentName: name, studentSortName: sortName } },
    );
    await getUnscopedCollection(scope, userCollection).updateOne(
      { authId: buildLinkAuthId(student._id) },
      { $set: { name } },
    );
    publishChange(scope, [`student:${student._id}`], ['account', 'home']);
  }
  await getCollection(scope, studentCollection).updateOne({ _id: student._id }, { $set: storedFields });
  publishChange(scope, [`staff:${scope.workspace._id}`], ['students', 'enrolments']);
}

/** Replaces each student's name with `anonymousName` and removes every contact and login. It is idempotent. */
export async function anonymizeStudents(
  scope: WorkspaceScope,
  studentIds: string[],
  anonymousName: string,
): Promise<void> {
  await deleteLinkLogins(scope, studentIds);
  await getCollection(scope, studentCollection).updateMany(
    { _id: { $in: studentIds } },
    { $unset: { importKeys: true, consent: true } },
  );
  for (const student of await getCollection(scope, studentCollection).find({ _id: { $in: studentIds } })) {
    await updateStudent(scope, student, { name: anonymousName });
    await setStudentLogin(scope, student, null);
  }
}
