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

interface AccessRecords {
  isRestricted: boolean;
  workspaces: WorkspaceDocument[];
  members: MemberDocument[];
  enrolments: EnrolmentDocument[];
  /** Undefined when the request names no batch. */
  batches?: { workspaceId: string }[];
}

export async function authorizeAccount(scope: AccountScope, rule: 'account' | 'anySession'): Promise<void> {
  const session = await getUnscopedCollection(scope, sessionCollection).findOne({ _id: scope.sessionId });
  if (!session) throw createSignedOutError();
  if (rule === 'account' && session.isRestricted) throw createForbiddenError();
}

/** Reads the session, the workspace and the caller's ties to it in one round trip. */
async function loadAccessRecords(
  scope: AccountScope,
  { workspaceId, batchId }: z.infer<typeof targetSchema>,
): Promise<AccessRecords> {
  const batchPipeline = [{ $match: { _id: batchId } }, { $project: { workspaceId: 1 } }];
  const callerMatch = { $match: { workspaceId, userId: scope.userId } };
  const [records] = await getUnscopedCollection(scope, sessionCollection).aggregate<AccessRecords>([
    { $match: { _id: scope.sessionId } },
    {
      $lookup: {
        from: workspaceCollection.name,
        as: 'workspaces',
        pipeline: [{ $match: { _id: workspaceId } }],
      },
    },
    { $lookup: { from: memberCollection.name, as: 'members', pipeline: [callerMatch] } },
    { $lookup: { from: enrolmentCollection.name, as: 'enrolments', pipeline: [callerMatch] } },
    ...(batchId
      ? [{ $lookup: { from: BATCH_COLLECTION_NAME, as: 'batches', pipeline: batchPipeline } }]
      : []),
  ]);
  if (!records) throw createSignedOutError();
  return records;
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

  const records = await loadAccessRecords(accountScope, target);
  const [workspace] = records.workspaces;
  const member = records.isRestricted ? undefined : records.members[0];
  if (!workspace || (!member && records.enrolments.length === 0)) throw createNotFoundError();
  if (records.batches && records.batches[0]?.workspaceId !== workspace._id) throw createNotFoundError();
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
  return { ...scope, userId, sessionId, member: isAdmittedAsStaff ? member : null, enrolments };
}
