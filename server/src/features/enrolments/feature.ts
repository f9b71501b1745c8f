import { enrolmentCollection, getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { addBatchTitles } from '../batches';
import { expireEnrolmentsJob } from './expiry';
import { saveEnrolments } from './saveEnrolments';

export const enrolmentsFeature: ServerFeature = {
  jobs: [expireEnrolmentsJob],
  listeners: {
    async batchArchived(scope, { batchId }) {
      const enrolments = await getCollection(scope, enrolmentCollection).find({
        batchId,
        status: { $in: ['active', 'pending'] },
      });
      await saveEnrolments(
        scope,
        enrolments.map((before) => ({
          before,
          after: { ...before, status: before.status === 'active' ? 'expired' : 'rejected' },
        })),
      );
    },
  },

  async exportPerson(scope, { studentIds }) {
    const enrolments = await getCollection(scope, enrolmentCollection).find(
      { studentId: { $in: studentIds } },
      { fields: ['studentName', 'batchId', 'status', 'validUntil', 'joinedAt'] },
    );
    return { enrolments: await addBatchTitles(scope, enrolments) };
  },
};
