import { hasPermission } from '@tuition/core/access';
import {
  formatBatchTitle,
  type BatchSummary,
  type StaffBatch,
  type StudentBatch,
} from '@tuition/core/batches';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { buildInviteUrl } from '@tuition/core/joining';
import type { EnrolmentDocument } from '../../access';
import type { StaffScope, WorkspaceScope } from '../../scope';
import type { BatchDefinition } from './batchDefinitions';
import type { BatchDocument } from './store';

export function toBatchSummary({ utcOffsetMinutes }: WorkspaceScope, batch: BatchDefinition): BatchSummary {
  const { subject, colorIndex, schedule } = batch;
  return { id: batch._id, title: formatBatchTitle(batch), subject, colorIndex, schedule, utcOffsetMinutes };
}

export function toStaffBatch(scope: StaffScope, batch: BatchDocument): StaffBatch {
  const { grade, name, capacity, activeCount, archived, feeMonthlyInr, joinCode, pendingCount } = batch;
  const inviteUrl = buildInviteUrl(scope.runtime.settings.publicUrl, joinCode);
  const admission = hasPermission(scope.member.role, 'students.manage')
    ? { feeMonthlyInr, joinCode, inviteUrl, pendingCount }
    : null;
  return { ...toBatchSummary(scope, batch), grade, name, capacity, activeCount, archived, admission };
}

export function toStudentBatch(
  scope: WorkspaceScope,
  batch: BatchDefinition,
  enrolment: EnrolmentDocument,
): StudentBatch {
  return {
    ...toBatchSummary(scope, batch),
    workspaceName: scope.workspace.name,
    status: getEffectiveStatus(enrolment, scope.today),
    validUntil: enrolment.validUntil,
    isArchived: batch.archived,
  };
}
