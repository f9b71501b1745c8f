import type { AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'workspaceExport.createDownload': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, includesFiles: true }),
  },
};
