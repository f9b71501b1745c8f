import { enrolmentStatusSchema, getEffectiveStatus, type EnrolmentStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection } from '../../access';
import { createError } from '../../errors';
import { staffApi } from '../../http';
import type { WorkspaceScope } from '../../scope';
import { approveAllPending, approveEnrolments } from './approveEnrolments';
import { enrolStudent, addStudent } from './enrolStudent';
import { setExpiryDate } from './expiry';
import { listEnrolments } from './listEnrolments';
import { approveAsRollEntry } from './mergeApplicant';
import { moveEnrolments, promoteBatch } from './moveEnrolments';
import { setEnrolmentStatus } from './saveEnrolments';

async function getEnrolment(scope: WorkspaceScope, enrolmentId: string, expectedStatuses: EnrolmentStatus[]) {
  const enrolment = await getCollection(scope, enrolmentCollection).findOneOrThrow({ _id: enrolmentId });
  if (!expectedStatuses.includes(enrolment.status)) throw createError('CONFLICT', 'enrolments.statusChanged');
  return enrolment;
}

export const enrolmentsRoutes = {
  list: staffApi.enrolments.list.handler(({ context, input }) => listEnrolments(context, input)),

  approve: staffApi.enrolments.approve.handler(async ({ context, input }) => {
    const enrolment = await getEnrolment(context, input.enrolmentId, enrolmentStatusSchema.options);
    if (input.matchingStudentId) await approveAsRollEntry(context, enrolment, input.matchingStudentId);
    else await approveEnrolments(context, [enrolment]);
  }),

  addStudent: staffApi.enrolments.addStudent.handler(async ({ context, input: { batchId, ...fields } }) => ({
    id: await addStudent(context, fields, batchId),
  })),

  enrol: staffApi.enrolments.enrol.handler(({ context, input }) =>
    enrolStudent(context, input.studentId, input.batchId),
  ),

  move: staffApi.enrolments.move.handler(async ({ context, input }) => {
    const enrolment = await getEnrolment(context, input.enrolmentId, ['active']);
    if (getEffectiveStatus(enrolment, context.today) !== 'active')
      throw createError('CONFLICT', 'enrolments.statusChanged');
    await moveEnrolments(context, [enrolment], input.targetBatchId);
  }),

  promote: staffApi.enrolments.promote.handler(({ context, input }) => promoteBatch(context, input)),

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
