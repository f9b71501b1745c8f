import { createWorksheetPdf, STAFF_CALLERS, uploadFile, type AccessCases } from '@tuition/dev/testing';

const uploadFields = { name: 'page.jpg', mime: 'image/jpeg', sizeBytes: 1000 };

export const accessCases: AccessCases = {
  'files.createUpload': {
    allowed: [...STAFF_CALLERS, 'student', 'classmate'],
    buildInput: ({ workspaceId }) => ({ workspaceId, ...uploadFields }),
  },
  'files.renewUpload': {
    allowed: ['student'],
    async buildInput({ workspaceId, student }) {
      const { fileId } = await student.api.files.createUpload({ workspaceId, ...uploadFields });
      return { workspaceId, fileId };
    },
  },
  'files.download': {
    allowed: ['owner', 'assignedTeacher', 'student', 'classmate'],
    async buildInput({ workspaceId, owner, params }) {
      const fileId = await uploadFile(owner, workspaceId, await createWorksheetPdf());
      await owner.api.content.create({
        ...params,
        type: 'material',
        title: 'Notes',
        attachmentIds: [fileId],
      });
      return { workspaceId, fileId };
    },
  },
  'files.list': {
    allowed: ['owner', 'assignedTeacher', 'unassignedTeacher'],
    buildInput: ({ workspaceId }) => ({ workspaceId }),
  },
  'files.delete': {
    allowed: ['owner'],
    buildInput: async ({ workspaceId, owner }) => ({
      workspaceId,
      fileId: await uploadFile(owner, workspaceId, await createWorksheetPdf()),
    }),
  },
  'files.measureOldUploads': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, ageMonths: 6 }),
  },
  'files.deleteOldUploads': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, ageMonths: 6 }),
  },
};
