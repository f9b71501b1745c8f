import { ALL_CALLERS, SIGNED_IN_CALLERS, STAFF_CALLERS, type AccessCases } from '@tuition/dev/testing';
import { addRollStudent, createLinkToken } from '../../../../dev/support/roll';

function buildStudentInput({ workspaceId, student }) {
  return { workspaceId, studentId: student.studentId };
}

async function buildLinkInput(fixture) {
  return { token: await createLinkToken(fixture, await addRollStudent(fixture)) };
}

export const accessCases: AccessCases = {
  'students.list': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'students.get': { allowed: ['owner', 'manager', 'assignedTeacher'], buildInput: buildStudentInput },
  'students.update': {
    allowed: ['owner', 'manager'],
    buildInput: (fixture) => ({ ...buildStudentInput(fixture), name: 'Aarav R Mehta' }),
  },
  'students.createLink': { allowed: ['owner', 'manager'], buildInput: (fixture) => addRollStudent(fixture) },
  'students.revokeAccess': {
    allowed: ['owner', 'manager'],
    buildInput: buildStudentInput,
    isDestructive: true,
  },
  'students.previewLink': { allowed: ALL_CALLERS, buildInput: buildLinkInput },
  'students.claimLink': { allowed: SIGNED_IN_CALLERS, buildInput: buildLinkInput },
  'students.signInByLink': { allowed: ALL_CALLERS, buildInput: buildLinkInput },
};
