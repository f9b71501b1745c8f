import { enrolmentCollection, getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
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
};
