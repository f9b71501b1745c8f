import type { AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'analytics.listStudentCounts': {
    allowed: ['owner', 'manager'],
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'analytics.getProgress': {
    allowed: ['owner', 'manager', 'assignedTeacher'],
    buildInput: ({ params }) => params,
  },
};
