import { canAccessBatch, hasPermission } from '@tuition/core/access';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { JoinableSession, LiveRole } from '@tuition/core/live';
import { getCollection, type EnrolmentDocument, type MemberDocument } from '../../access';
import type { CallerScope, WorkspaceScope } from '../../scope';
import { liveSessionCollection, type LiveSessionDocument } from './store';

export type SessionAudience = Pick<LiveSessionDocument, '_id' | 'batchId' | 'title' | 'studentIds'>;

/** Returns those of `sessions` that one Student, who has `enrolments`, may join. */
export function selectJoinableSessions(
  scope: WorkspaceScope,
  sessions: SessionAudience[],
  enrolments: EnrolmentDocument[],
): JoinableSession[] {
  const activeEnrolments = enrolments.filter(
    (enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active',
  );
  return sessions
    .filter((session) =>
      activeEnrolments.some(
        ({ batchId, studentId }) => session.batchId === batchId || session.studentIds.includes(studentId),
      ),
    )
    .map(({ _id, batchId, title }) => ({ id: _id, batchId, title }));
}

/** Lists the running sessions that one Student, who has `enrolments`, may join. */
export async function listJoinableSessions(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
): Promise<JoinableSession[]> {
  const sessions = await getCollection(scope, liveSessionCollection).find(
    { state: 'live' },
    { fields: ['batchId', 'title', 'studentIds'] },
  );
  return selectJoinableSessions(scope, sessions, enrolments);
}

export function getStaffRole(member: MemberDocument, session: LiveSessionDocument): LiveRole | null {
  const canHost = hasPermission(member.role, 'live.host');
  if (session.batchId) return canHost && canAccessBatch(member, session.batchId) ? 'host' : null;
  if (member.role === 'owner' || (canHost && session.startedBy === member.userId)) return 'host';
  return session.staffUserIds.includes(member.userId) ? 'guest' : null;
}

/** Returns null when the caller may not join. For a student, the guard must have been given the `studentId`. */
export function getCallerRole(
  scope: CallerScope,
  session: LiveSessionDocument,
  isStudent: boolean,
): LiveRole | null {
  if (!isStudent) return scope.member && getStaffRole(scope.member, session);
  return selectJoinableSessions(scope, [session], scope.enrolments).length > 0 ? 'guest' : null;
}
