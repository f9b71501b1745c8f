import type { AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'activity.list': { allowed: ['owner'], buildInput: ({ workspaceId }) => ({ workspaceId }) },
};
