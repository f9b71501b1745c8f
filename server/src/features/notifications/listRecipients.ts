import { canAccessBatch, hasPermission } from '@tuition/core/access';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { uniqBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, memberCollection, type MemberDocument } from '../../access';
import type { WorkspaceScope } from '../../scope';
import type { NotificationAudience, NotificationDispatchDocument } from './store';

export interface Recipient {
  userId: string;
  /** Null for a member of staff. */
  studentId: string | null;
}

type GroupAudience = Exclude<NotificationAudience, { type: 'students' }>;
type StaffAudience = Extract<NotificationAudience, { type: 'staff' | 'members' }>;

async function listActiveStudents(scope: WorkspaceScope, batchId?: string): Promise<Recipient[]> {
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { status: 'active', ...(batchId && { batchId }) },
    { fields: ['userId', 'studentId', 'status', 'validUntil'] },
  );
  return enrolments
    .filter((enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active')
    .flatMap(({ userId, studentId }) => (userId ? [{ userId, studentId }] : []));
}

function isMemberInAudience(member: MemberDocument, audience: StaffAudience): boolean {
  if (audience.type === 'members') return audience.userIds.includes(member.userId);
  return (
    hasPermission(member.role, audience.permission) &&
    (!audience.batchId || canAccessBatch(member, audience.batchId))
  );
}

async function listGroupMembers(scope: WorkspaceScope, audience: GroupAudience): Promise<Recipient[]> {
  if (audience.type === 'batch') return listActiveStudents(scope, audience.batchId);
  // Siblings who share a login hear the institute's news once.
  if (audience.type === 'workspace') return uniqBy(await listActiveStudents(scope), ({ userId }) => userId);
  const members = await getCollection(scope, memberCollection).find({});
  return members
    .filter((member) => isMemberInAudience(member, audience))
    .map(({ userId }) => ({ userId, studentId: null }));
}

/** Reads, in one query, the logins of all Students that `dispatches` name. Keyed by student id. */
export async function loadNamedStudents(
  scope: WorkspaceScope,
  dispatches: NotificationDispatchDocument[],
): Promise<Map<string, Recipient>> {
  const studentIds = dispatches.flatMap(({ audience }) =>
    audience.type === 'students' ? audience.studentIds : [],
  );
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { studentId: { $in: studentIds } },
    { fields: ['userId', 'studentId'] },
  );
  return new Map(
    enrolments.flatMap(({ userId, studentId }) =>
      userId ? [[studentId, { userId, studentId }] as const] : [],
    ),
  );
}

/** A group audience leaves out the person whose action caused the notification. */
export async function listRecipients(
  scope: WorkspaceScope,
  { audience, actorId }: NotificationDispatchDocument,
  namedStudents: Map<string, Recipient>,
): Promise<Recipient[]> {
  if (audience.type === 'students')
    return [...new Set(audience.studentIds)].flatMap((studentId) => namedStudents.get(studentId) ?? []);
  return (await listGroupMembers(scope, audience)).filter(({ userId }) => userId !== actorId);
}
