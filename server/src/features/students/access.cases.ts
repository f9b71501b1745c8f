import { STAFF_CALLERS, type AccessCases } from '@tuition/dev/testing';

function buildStudentInput({ workspaceId, student }) {
  return { workspaceId, studentId: student.studentId };
}

export const accessCases: AccessCases = {
  'students.list': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'students.get': { allowed: ['owner', 'manager', 'assignedTeacher'], buildInput: buildStudentInput },
  'students.update': {
    allowed: ['owner', 'manager'],
    buildInput: (fixture) => ({ ...buildStudentInput(fixture), name: 'Aarav R Mehta' }),
  },
};
