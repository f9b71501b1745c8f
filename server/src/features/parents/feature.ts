import { getDateInZone } from '@tuition/core/common';
import { getCollection } from '../../access';
import type { Cell } from '../../documents/spreadsheet';
import type { ServerFeature } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { addStudentNames, studentCollection } from '../students';
import { createPageRouter } from './page/createPageRouter';
import { consentCollection, parentLinkCollection } from './store';

const CONSENT_COLUMN_KEYS = [
  'attendance.student',
  'parents.consent.title',
  'parents.report.guardian',
  'timetable.date',
] as const;

async function* generateConsentRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const consents = await addStudentNames(scope, await getCollection(scope, consentCollection).find({}));
  for (const { studentName, isGiven, guardianName, at } of consents) {
    const status = scope.translate(`parents.consent.statuses.${isGiven ? 'given' : 'withdrawn'}`);
    yield [studentName, status, guardianName, { date: getDateInZone(at, scope.workspace.timeZone) }];
  }
}

export const parentsFeature: ServerFeature = {
  collections: [parentLinkCollection, consentCollection],
  createHttpRouter: createPageRouter,
  listExportSheets: (scope) => [
    {
      name: scope.translate('parents.consent.title'),
      columns: CONSENT_COLUMN_KEYS.map((key) => scope.translate(key)),
      rows: generateConsentRows(scope),
    },
  ],
  exportPerson: async (scope, { studentIds }) => ({
    guardianConsents: await getCollection(scope, consentCollection).find(
      { studentId: { $in: studentIds } },
      { fields: ['studentId', 'isGiven', 'guardianName', 'at'] },
    ),
  }),
  async erasePerson(scope, { studentIds }) {
    await getCollection(scope, parentLinkCollection).deleteMany({ studentId: { $in: studentIds } });
    await getCollection(scope, consentCollection).deleteMany({ studentId: { $in: studentIds } });
    await getCollection(scope, studentCollection).updateMany(
      { _id: { $in: studentIds } },
      { $unset: { consent: true } },
    );
  },
};
