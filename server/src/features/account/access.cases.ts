import { ALL_CALLERS, createNotebookPhoto, SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';
import { uploadProfilePhoto } from '../../../../dev/support/profilePhoto';

export const accessCases: AccessCases = {
  'account.get': { allowed: SIGNED_IN_CALLERS },
  'account.update': { allowed: SIGNED_IN_CALLERS, buildInput: () => ({ name: 'New Name' }) },
  'account.setLanguage': { allowed: SIGNED_IN_CALLERS, buildInput: () => ({ languageCode: 'en' }) },
  'account.createPhotoUpload': { allowed: SIGNED_IN_CALLERS },
  'account.removePhoto': { allowed: SIGNED_IN_CALLERS },
  'account.downloadPhoto': {
    allowed: ALL_CALLERS,
    async buildInput({ student }) {
      await uploadProfilePhoto(student, (await createNotebookPhoto()).buffer);
      const { photoPath } = await student.api.account.get();
      return { userId: student.userId, photoId: photoPath.split('/').at(-1) };
    },
  },
  'account.downloadData': { allowed: SIGNED_IN_CALLERS },
  'account.delete': {
    allowed: SIGNED_IN_CALLERS,
    async buildInput(fixture, caller) {
      if (caller !== 'owner' && caller !== 'outsider') return;
      const [{ workspaceId, workspaceName }] = (await fixture[caller].api.account.get()).memberships;
      await fixture[caller].api.workspaces.delete({ workspaceId, confirmedName: workspaceName });
    },
  },
};
