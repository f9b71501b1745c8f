import { getCollection } from '../../access';
import { emitEvent } from '../../events';
import type { ServerFeature } from '../../feature';
import { listExportSheets } from './exportSheets';
import { publishScheduledContentJob } from './publishContent';
import { remindDueWorkJob } from './reminders';
import {
  contentCollection,
  savedCommentsCollection,
  submissionCollection,
  submissionSyncCollection,
} from './store';
import { syncSubmissionsJob } from './syncSubmissions';

export const classworkFeature: ServerFeature = {
  collections: [contentCollection, submissionCollection, submissionSyncCollection, savedCommentsCollection],
  jobs: [publishScheduledContentJob, remindDueWorkJob, syncSubmissionsJob],
  listExportSheets,

  async exportPerson(scope, { userId, studentIds }) {
    const submissions = await getCollection(scope, submissionCollection).find(
      { studentId: { $in: studentIds } },
      {
        fields: [
          'studentId',
          'contentTitle',
          'submittedAt',
          'text',
          'files',
          'marks',
          'maxMarks',
          'feedback',
        ],
      },
    );
    const saved = await getCollection(scope, savedCommentsCollection).findOne({ userId });
    return { submissions, savedComments: saved?.comments ?? [] };
  },

  /** Marks stay, under the anonymised Student. The work and what was written about it do not. */
  async erasePerson(scope, { userId, studentIds }) {
    const submissions = getCollection(scope, submissionCollection);
    const filter = { studentId: { $in: studentIds } };
    const unevaluatedFilter = { ...filter, state: { $ne: 'evaluated' as const } };
    const unevaluated = await submissions.find(unevaluatedFilter, { fields: ['batchId'] });
    await submissions.deleteMany(unevaluatedFilter);
    await emitEvent(scope, 'progressChanged', { batchIds: unevaluated.map(({ batchId }) => batchId) });
    await submissions.updateMany(filter, { $set: { text: '', files: [], annotations: [], feedback: '' } });
    await getCollection(scope, savedCommentsCollection).deleteOne({ userId });
  },
};
