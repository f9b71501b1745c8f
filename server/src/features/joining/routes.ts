import { isOpenStatus } from '@tuition/core/enrolments';
import { uniqBy } from 'es-toolkit';
import { accountApi, enrolledAccountApi } from '../../http';
import { runSerialWrite } from '../../writes';
import { toBatchSummary } from '../batches';
import { buildLogoPath } from '../workspaces';
import { findBatchByCode } from './findBatchByCode';
import { joinBatch } from './joinBatch';

export const joiningRoutes = {
  preview: enrolledAccountApi.joining.preview.handler(async ({ context, input }) => {
    const { batch, workspaceScope } = await findBatchByCode(context, input.code);
    const enrolments = context.linkedEnrolments.filter(
      ({ workspaceId }) => workspaceId === batch.workspaceId,
    );
    const enrolledStudentIds = new Set(
      enrolments
        .filter(({ batchId, status }) => batchId === batch._id && isOpenStatus(status))
        .map(({ studentId }) => studentId),
    );
    return {
      workspaceId: batch.workspaceId,
      workspaceName: workspaceScope.workspace.name,
      city: workspaceScope.workspace.city,
      logoPath: buildLogoPath(workspaceScope.workspace),
      batch: toBatchSummary(workspaceScope, batch),
      feeMonthlyInr: batch.feeMonthlyInr,
      isFull: batch.activeCount >= batch.capacity,
      students: uniqBy(enrolments, ({ studentId }) => studentId).map(({ studentId, studentName }) => ({
        id: studentId,
        name: studentName,
        isEnrolled: enrolledStudentIds.has(studentId),
      })),
    };
  }),

  join: accountApi.joining.join.handler(async ({ context, input }) => {
    const { batch, workspaceScope } = await findBatchByCode(context, input.code);
    return runSerialWrite(workspaceScope, async (scope) => ({
      workspaceId: batch.workspaceId,
      batchId: batch._id,
      studentId: await joinBatch(scope, batch, input.studentName),
    }));
  }),
};
