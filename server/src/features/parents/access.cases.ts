import type { AccessCases } from '@tuition/dev/testing';

const studentCase = {
  allowed: ['owner', 'manager'] as const,
  buildInput: ({ workspaceId, student }) => ({ workspaceId, studentId: student.studentId, month: '2037-01' }),
};

export const accessCases: AccessCases = {
  'parents.list': { allowed: ['owner', 'manager'], buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'parents.get': studentCase,
  'parents.createLink': studentCase,
  'parents.revokeLink': studentCase,
  'parents.getReportSummary': studentCase,
  'parents.downloadReportCard': studentCase,
};
