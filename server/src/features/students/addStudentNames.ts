import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { studentCollection } from './store';

/** Adds `studentName` to each row. Documents store the id alone, so a rename or an erasure needs no rewrite. */
export async function addStudentNames<Row extends { studentId: string }>(
  scope: WorkspaceScope,
  rows: Row[],
): Promise<(Row & { studentName: string })[]> {
  if (rows.length === 0) return [];
  const students = await getCollection(scope, studentCollection).find(
    { _id: { $in: [...new Set(rows.map((row) => row.studentId))] } },
    { fields: ['name'] },
  );
  const namesById = new Map(students.map((student) => [student._id, student.name]));
  return rows.map((row) => ({ ...row, studentName: namesById.get(row.studentId) ?? '' }));
}

/** Builds the `findJoined` join that reads the names of the students in `localField`. */
export function joinStudentNames(localField: string) {
  return { from: studentCollection, localField, fields: ['name'] } as const;
}
