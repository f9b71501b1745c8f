import { buildBatchAccessFilter, getCollection } from '../../access';
import { createNotFoundError } from '../../errors';
import { staffApi, studentApi } from '../../http';
import { createBatch, generateJoinCode } from './createBatch';
import { getRequestedBatch } from './readBatches';
import { batchCollection } from './store';
import { setBatchArchived, updateBatch } from './updateBatch';
import { toStaffBatch, toStudentBatch } from './views';

const titleCollator = new Intl.Collator('en-IN', { numeric: true });

export const batchesRoutes = {
  list: staffApi.batches.list.handler(async ({ context, input }) => {
    const batches = await getCollection(context, batchCollection).find(
      { archived: input.state === 'archived', ...buildBatchAccessFilter(context.member, '_id') },
      { sort: { _id: 1 } },
    );
    return batches
      .map((batch) => toStaffBatch(context, batch))
      .sort((first, second) => titleCollator.compare(first.title, second.title));
  }),

  get: staffApi.batches.get.handler(({ context }) => toStaffBatch(context, getRequestedBatch(context))),

  create: staffApi.batches.create.handler(async ({ context, input }) => {
    const batch = await createBatch(context, input);
    return { id: batch._id };
  }),

  update: staffApi.batches.update.handler(async ({ context, input: { batchId, ...fields } }) => {
    await updateBatch(context, batchId, fields);
    return { id: batchId };
  }),

  setArchived: staffApi.batches.setArchived.handler(({ context, input }) =>
    setBatchArchived(context, input.batchId, input.archived),
  ),

  regenerateCode: staffApi.batches.regenerateCode.handler(async ({ context, input }) => {
    const { matchedCount } = await getCollection(context, batchCollection).updateOne(
      { _id: input.batchId },
      { $set: { joinCode: generateJoinCode() } },
    );
    if (matchedCount === 0) throw createNotFoundError();
  }),

  getForStudent: studentApi.batches.getForStudent.handler(({ context }) =>
    toStudentBatch(context, getRequestedBatch(context), context.enrolment),
  ),
};
