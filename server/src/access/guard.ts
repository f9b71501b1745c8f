import {
  canAccessBatch,
  hasPermission,
  type StudentAccessLevel,
  type WorkspaceAccessRule,
} from '@tuition/core/access';
import { idSchema } from '@tuition/core/common';
import { getEffectiveStatus, type EnrolmentStatus } from '@tuition/core/enrolments';
import { compact } from 'es-toolkit';
import * as z from 'zod';
import type { TenantDocument } from '../db';
import { createError, createForbiddenError, createNotFoundError } from '../errors';
import type { AccountScope, CallerScope } from '../scope';
import { createWorkspaceScope, getUnscopedCollection } from './crossWorkspace';
import { createSignedOutError } from './sessions';
import {
  BATCH_COLLECTION_NAME,
  enrolmentCollection,
  memberCollection,
  sessionCollection,
  workspaceCollection,
  type EnrolmentDocument,
  type MemberDocument,
  type WorkspaceDocument,
} from './store';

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

interface AccessRecords {
  isRestricted: boolean;
  workspaces: WorkspaceDocument[];
  members?: MemberDocument[];
  enrolments?: EnrolmentDocument[];
  /** Undefined when the request names no batch. */
  batches?: TenantDocument[];
}

export async function authorizeAccount(scope: AccountScope, rule: 'account' | 'anySession'): Promise<void> {
  const session = await getUnscopedCollection(scope, sessionCollection).findOne({ _id: scope.sessionId });
  if (!session) throw createSignedOutError();
  if (rule === 'account' && session.isRestricted) throw createForbiddenError();
}

function buildLookup(from: string, as: keyof AccessRecords, filter: object) {
  return { $lookup: { from, as, pipeline: [{ $match: filter }] } };
}

/** Reads the session, the workspace and those of the caller's ties that `rule` can admit, in one round trip. */
async function loadAccessRecords(
  scope: AccountScope,
  { workspaceId, batchId }: z.infer<typeof targetSchema>,
  rule: WorkspaceAccessRule,
) {
  const callerFilter = { workspaceId, userId: scope.userId };
  const [records] = await getUnscopedCollection(scope, sessionCollection).aggregate<AccessRecords>(
    compact([
      { $match: { _id: scope.sessionId } },
      buildLookup(workspaceCollection.name, 'workspaces', { _id: workspaceId }),
      rule.staff && buildLookup(memberCollection.name, 'members', callerFilter),
      rule.student && buildLookup(enrolmentCollection.name, 'enrolments', callerFilter),
      batchId && buildLookup(BATCH_COLLECTION_NAME, 'batches', { _id: batchId }),
    ]),
  );
  if (!records) throw createSignedOutError();
  const member = records.isRestricted ? undefined : records.members?.[0];
  const enrolments = records.enrolments ?? [];
  return {
    workspace: records.workspaces[0],
    batch: records.batches?.[0],
    member,
    enrolments,
    hasTie: member !== undefined || enrolments.length > 0,
  };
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
