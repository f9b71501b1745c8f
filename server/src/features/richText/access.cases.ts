import type { AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'richText.preview': {
    allowed: ['owner', 'assignedTeacher', 'unassignedTeacher'],
    buildInput: ({ workspaceId }) => ({ workspaceId, html: '<p>Notes</p>' }),
  },
};
