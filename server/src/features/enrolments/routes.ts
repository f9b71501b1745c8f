import { enrolmentStatusSchema, getEffectiveStatus, type EnrolmentStatus } from '@tuition/core/enrolments';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import { addId, findPage } from '../../db';
import { createError } from '../../errors';
import { staffApi } from '../../http';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { approveAllPending, approveEnrolments } from './approveEnrolments';
import { setExpiryDate } from './expiry';
import { setEnrolmentStatus } from './setEnrolmentStatus';

async function getEnrolment(scope: WorkspaceScope, enrolmentId: string, expectedStatuses: EnrolmentStatus[]) {
  const enrolment = await getCollection(scope, enrolmentCollection).findOneOrThrow({ _id: enrolmentId });
  if (!expectedStatuses.includes(enrolment.status)) throw createError('CONFLICT', 'enrolments.statusChanged');
  return enrolment;
}

export const enrolmentsRoutes = {
  list: staffApi.enrolments.list.handler(async ({ context, input }) => {
    const batchFilter = input.batchId ? { batchId: input.batchId } : buildBatchAccessFilter(context.member);
    const page = await findPage(
      getCollection(context, enrolmentCollection),
      { filter: { status: input.status, ...batchFilter }, sortField: 'studentSortName', direction: 1 },
      input,
    );
    const rows = page.items.map((enrolment) => ({
      ...addId(enrolment),
      status: getEffectiveStatus(enrolment, context.today),
    }));
    return { ...page, items: await addBatchTitles(context, rows) };
  }),

  approve: staffApi.enrolments.approve.handler(async ({ context, input }) => {
    await approveEnrolments(context, [
      await getEnrolment(context, input.enrolmentId, enrolmentStatusSchema.options),
    ]);
  }),

  approveAll: staffApi.enrolments.approveAll.handler(({ context, input }) =>
    approveAllPending(context, input.batchId),
  ),

  reject: staffApi.enrolments.reject.handler(async ({ context, input }) => {
    const enrolment = await getEnrolment(context, input.enrolmentId, ['pending', 'rejected']);
    await setEnrolmentStatus(context, [enrolment], 'rejected');
  }),

  remove: staffApi.enrolments.remove.handler(async ({ context, input }) => {
    const enrolment = await getEnrolment(context, input.enrolmentId, ['active', 'expired', 'removed']);
    await setEnrolmentStatus(context, [enrolment], 'removed');
  }),

  setExpiry: staffApi.enrolments.setExpiry.handler(async ({ context, input }) => {
    const enrolment = await getEnrolment(context, input.enrolmentId, ['active', 'expired']);
    await setExpiryDate(context, enrolment, input.validUntil);
  }),
};
