import { formatPhone, getDateInZone } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { studentCollection } from './store';

async function* generateRollRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const enrolments = await addBatchTitles(scope, await getCollection(scope, enrolmentCollection).find({}));
  const enrolmentsByStudentId = groupBy(enrolments, (enrolment) => enrolment.studentId);
  for await (const student of getCollection(scope, studentCollection).iterate(
    {},
    { sort: { sortName: 1, _id: 1 } },
  )) {
    const { name, rollNumber, phone, email, guardianName, guardianPhone } = student;
    const studentCells = [
      name,
      rollNumber,
      phone && formatPhone(phone),
      email,
      guardianName,
      guardianPhone && formatPhone(guardianPhone),
    ];
    const studentEnrolments = enrolmentsByStudentId[student._id] ?? [];
    if (studentEnrolments.length === 0) yield [...studentCells, null, null, null, null];
    for (const enrolment of studentEnrolments) {
      yield [
        ...studentCells,
        enrolment.batchTitle,
        { date: getDateInZone(enrolment.joinedAt, scope.workspace.timeZone) },
        scope.translate(`enrolments.statuses.${getEffectiveStatus(enrolment, scope.today)}`),
        enrolment.validUntil ? { date: enrolment.validUntil } : null,
      ];
    }
  }
}

/** One row for each student and batch, under headings that the import recognises. */
export function buildRollSheet(scope: WorkspaceScope): Sheet {
  const fields = [
    'name',
    'rollNumber',
    'phone',
    'email',
    'guardianName',
    'guardianPhone',
    'batch',
    'joinedOn',
  ] as const;
  return {
    name: scope.translate('enrolments.title'),
    columns: [
      ...fields.map((field) => scope.translate(`students.fields.${field}`)),
      scope.translate('enrolments.status'),
      scope.translate('enrolments.expiryDate'),
    ],
    rows: generateRollRows(scope),
  };
}
