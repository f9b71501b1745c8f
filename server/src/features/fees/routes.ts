import { getCollection } from '../../access';
import { addId, findPage } from '../../db';
import { staffApi } from '../../http';
import { addStudentNames } from '../students';
import { recordPayment } from './recordPayment';
import { feeRecordCollection } from './store';

export const feesRoutes = {
  listRecords: staffApi.fees.listRecords.handler(async ({ context, input }) => {
    const page = await findPage(
      getCollection(context, feeRecordCollection),
      { filter: { batchId: input.batchId }, sortField: 'month', direction: -1 },
      input,
    );
    return { ...page, items: await addStudentNames(context, page.items.map(addId)) };
  }),

  recordPayment: staffApi.fees.recordPayment.handler(async ({ context, input }) => ({
    id: await recordPayment(context, input),
  })),
};
