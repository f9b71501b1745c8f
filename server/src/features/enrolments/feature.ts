import { enrolmentCollection, getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { addBatchTitles } from '../batches';
import { expireEnrolmentsJob } from './expiry';
import { setEnrolmentStatus } from './setEnrolmentStatus';

export const enrolmentsFeature: ServerFeature = {
  jobs: [expireEnrolmentsJob],
  listeners: {
    async batchArchived(scope, { batchId }) {
      const enrolments = getCollection(scope, enrolmentCollection);
      await setEnrolmentStatus(scope, await enrolments.find({ batchId, status: 'active' }), 'expired');
      await setEnrolmentStatus(scope, await enrolments.find({ batchId, status: 'pending' }), 'rejected');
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
