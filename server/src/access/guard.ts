import {
  canAccessBatch,
  hasPermission,
  type StudentAccessLevel,
  type WorkspaceAccessRule,
} from '@tuition/core/access';
import { idSchema } from '@tuition/core/common';
import { getEffectiveStatus, type EnrolmentStatus } from '@tuition/core/enrolments';
import * as z from 'zod';
import { createError, createForbiddenError, createNotFoundError } from '../errors';
import type { AccountScope, CallerScope } from '../scope';
import { createWorkspaceScope } from './crossWorkspace';
import { createSignedOutError } from './sessions';
import type { LinkedEnrolment } from './store';

const targetSchema = z.object({
  workspaceId: idSchema,
  batchId: idSchema.nullish(),
  studentId: idSchema.nullish(),
});

const STATUSES_BY_ACCESS_LEVEL: Record<StudentAccessLevel, EnrolmentStatus[]> = {
  linked: ['pending', 'active', 'expired', 'rejected', 'removed'],
  enrolled: ['active', 'expired'],
  active: ['active'],
};

const ANY_TIE_RULE: WorkspaceAccessRule = { staff: 'workspace.view', student: 'linked' };

/** Throws unless the session satisfies `rule`. Returns the login's enrolments when they were asked for. */
export async function authorizeAccount(
  { runtime, sessionId, userId }: AccountScope,
  rule: 'account' | 'anySession',
  { includesLinkedEnrolments = false } = {},
): Promise<LinkedEnrolment[]> {
  const records = await runtime.accessLoader.load({ sessionId, userId, includesLinkedEnrolments });
  if (!records.session) throw createSignedOutError();
  if (rule === 'account' && records.session.isRestricted) throw createForbiddenError();
  return records.linkedEnrolments;
}

/** Reads the session, the workspace and those of the caller's ties that `rule` can admit. */
async function loadAccessRecords(
  { runtime, sessionId, userId }: AccountScope,
  { workspaceId, batchId }: z.infer<typeof targetSchema>,
  rule: WorkspaceAccessRule,
) {
  const records = await runtime.accessLoader.load({
    sessionId,
    userId,
    workspaceId,
    batchId,
    includesMember: rule.staff !== undefined,
    includesEnrolments: rule.student !== undefined,
  });
  const { session, workspace, batch, enrolments } = records;
  if (!session) throw createSignedOutError();
  const member = session.isRestricted ? undefined : records.member;
  return { workspace, batch, member, enrolments, hasTie: member !== undefined || enrolments.length > 0 };
}

/**
 * Admits the caller to the workspace that `input` names, or throws. A caller with no tie to the workspace
 * gets 404. `input` is unvalidated, because the guard runs before the endpoint's schema.
 */
export async function authorizeCaller(
  accountScope: AccountScope,
  rule: WorkspaceAccessRule,
  input: unknown,
): Promise<CallerScope> {
  const target = targetSchema.safeParse(input).data;
  if (!target) throw createNotFoundError();

  const records = await loadAccessRecords(accountScope, target, rule);
  const { workspace, batch, member } = records;
  // The second read happens only for a refusal, to choose between 403 and 404.
  const hasTie = records.hasTie || (await loadAccessRecords(accountScope, target, ANY_TIE_RULE)).hasTie;
  if (!workspace || !hasTie) throw createNotFoundError();
  if (target.batchId && batch?.workspaceId !== workspace._id) throw createNotFoundError();
  const scope = createWorkspaceScope(accountScope, workspace);

  const isAdmittedAsStaff =
    member &&
    rule.staff &&
    hasPermission(member.role, rule.staff) &&
    (!target.batchId || canAccessBatch(member, target.batchId));

  const targetEnrolments = records.enrolments.filter(
    ({ batchId, studentId }) =>
      (!target.batchId || batchId === target.batchId) &&
      (!target.studentId || studentId === target.studentId),
  );
  const admittedStatuses = rule.student ? STATUSES_BY_ACCESS_LEVEL[rule.student] : [];
  const enrolments = targetEnrolments.filter((enrolment) =>
    admittedStatuses.includes(getEffectiveStatus(enrolment, scope.today)),
  );

  if (!isAdmittedAsStaff && enrolments.length === 0) {
    const isInactiveStudent = rule.student && targetEnrolments.length > 0;
    throw isInactiveStudent ? createError('FORBIDDEN', 'enrolments.notActive') : createForbiddenError();
  }
  const { userId, sessionId } = accountScope;
  return {
    ...scope,
    requestedBatch: batch,
    userId,
    sessionId,
    member: isAdmittedAsStaff ? member : null,
    enrolments,
  };
}
