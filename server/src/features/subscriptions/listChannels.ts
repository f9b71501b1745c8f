import { canAccessBatch, hasPermission } from '@tuition/core/access';
import { enrolmentCollection, memberCollection, type MemberDocument } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import type { Channel } from '../../realtime';
import type { AccountScope } from '../../scope';
import { batchCollection } from '../batches';

async function listStaffChannels(scope: AccountScope, member: MemberDocument): Promise<Channel[]> {
  const batches = await getUnscopedCollection(scope, batchCollection).find(
    { workspaceId: member.workspaceId, archived: false },
    { fields: ['_id'] },
  );
  const batchChannels = batches
    .filter(({ _id }) => canAccessBatch(member, _id))
    .flatMap(({ _id }): Channel[] =>
      hasPermission(member.role, 'doubts.answer') ? [`batch:${_id}`, `doubt:${_id}`] : [`batch:${_id}`],
    );
  return [`staff:${member.workspaceId}`, ...batchChannels];
}

export async function listChannels(scope: AccountScope): Promise<Channel[]> {
  const { userId, sessionId } = scope;
  const [members, enrolments] = await Promise.all([
    getUnscopedCollection(scope, memberCollection).find({ userId }),
    getUnscopedCollection(scope, enrolmentCollection).find(
      { userId },
      { fields: ['workspaceId', 'studentId', 'batchId', 'status'] },
    ),
  ]);
  const staffChannels = await Promise.all(members.map((member) => listStaffChannels(scope, member)));
  const studentChannels = enrolments.flatMap(({ workspaceId, studentId, batchId, status }): Channel[] =>
    status === 'active'
      ? [`student:${studentId}`, `students:${workspaceId}`, `batch:${batchId}`, `doubt:${batchId}`]
      : [`student:${studentId}`],
  );
  return [`user:${userId}`, `session:${sessionId}`, ...staffChannels.flat(), ...studentChannels];
}
