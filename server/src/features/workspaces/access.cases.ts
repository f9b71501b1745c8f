import {
  ALL_CALLERS,
  createNotebookPhoto,
  SIGNED_IN_CALLERS,
  uploadFile,
  type AccessCases,
} from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'workspaces.create': {
    allowed: SIGNED_IN_CALLERS,
    buildInput: () => ({ name: 'Apex Academy', city: 'Kota' }),
  },
  'workspaces.getSettings': { allowed: ['owner'], buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'workspaces.updateSettings': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, name: 'Apex', city: 'Dubai', timeZone: 'Asia/Dubai' }),
  },
  'workspaces.setLogo': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, fileId: null }),
  },
  'workspaces.downloadLogo': {
    allowed: ALL_CALLERS,
    async buildInput({ owner, workspaceId }) {
      const fileId = await uploadFile(owner, workspaceId, await createNotebookPhoto());
      await owner.api.workspaces.setLogo({ workspaceId, fileId });
      return { workspaceId, fileId };
    },
  },
  'workspaces.delete': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, confirmedName: 'Sunrise Classes' }),
    isDestructive: true,
  },
};
