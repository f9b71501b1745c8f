import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { createPaymentRouter } from './createPaymentRouter';
import {
  gatewayOrderCollection,
  paymentLinkCollection,
  paymentReportCollection,
  paymentSettingsCollection,
} from './store';

export const paymentLinksFeature: ServerFeature = {
  collections: [
    gatewayOrderCollection,
    paymentLinkCollection,
    paymentReportCollection,
    paymentSettingsCollection,
  ],
  createHttpRouter: createPaymentRouter,
  exportPerson: async (scope, { studentIds }) => ({
    reportedPayments: await getCollection(scope, paymentReportCollection).find(
      { studentId: { $in: studentIds } },
      { fields: ['amountInr', 'reference', 'status', 'reportedAt'] },
    ),
  }),
  async erasePerson(scope, { studentIds }) {
    await getCollection(scope, paymentLinkCollection).deleteMany({ _id: { $in: studentIds } });
    await getCollection(scope, paymentReportCollection).deleteMany({ studentId: { $in: studentIds } });
  },
};
