import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { buildRollSheet } from './rollSheet';
import { studentCollection } from './store';
import { deleteLinkLogins } from './studentLogin';

export const studentsFeature: ServerFeature = {
  collections: [studentCollection],

  listExportSheets: (scope) => [buildRollSheet(scope)],

  async exportPerson(scope, { studentIds }) {
    const students = await getCollection(scope, studentCollection).find(
      { _id: { $in: studentIds } },
      { fields: ['name', 'rollNumber', 'phone', 'email', 'guardianName', 'guardianPhone', 'createdAt'] },
    );
    return { students };
  },

  async eraseWorkspace(scope) {
    const students = await getCollection(scope, studentCollection).find({}, { fields: ['_id'] });
    await deleteLinkLogins(
      scope,
      students.map((student) => student._id),
    );
  },
};
