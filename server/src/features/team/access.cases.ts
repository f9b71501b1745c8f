import { randomUUID } from 'node:crypto';
import { addMember, type AccessCases } from '@tuition/dev/testing';

function buildInvitation({ workspaceId }, email = `${randomUUID()}@example.com`) {
  return { workspaceId, email, role: 'manager', batchIds: [] };
}

async function inviteStudent(fixture) {
  const { id } = await fixture.owner.api.team.invite(buildInvitation(fixture, fixture.student.email));
  return { workspaceId: fixture.workspaceId, invitationId: id };
}

async function buildMemberInput(fixture) {
  const { userId } = await addMember(fixture, 'teacher');
  return { workspaceId: fixture.workspaceId, userId, role: 'manager', batchIds: [] };
}

export const accessCases: AccessCases = {
  'team.get': { allowed: ['owner'], buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'team.invite': { allowed: ['owner'], buildInput: (fixture) => buildInvitation(fixture) },
  'team.cancelInvitation': { allowed: ['owner'], buildInput: inviteStudent },
  'team.acceptInvitation': { allowed: ['student'], buildInput: inviteStudent, isDestructive: true },
  'team.declineInvitation': { allowed: ['student'], buildInput: inviteStudent },
  'team.updateMember': { allowed: ['owner'], buildInput: buildMemberInput },
  'team.removeMember': { allowed: ['owner'], buildInput: buildMemberInput },
  'team.leave': {
    allowed: ['manager', 'assignedTeacher', 'unassignedTeacher'],
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'team.transferOwnership': { allowed: ['owner'], buildInput: buildMemberInput, isDestructive: true },
};
