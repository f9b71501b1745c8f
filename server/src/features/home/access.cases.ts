import { SIGNED_IN_CALLERS, STAFF_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'home.getTutorHome': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'home.getStudentHome': { allowed: SIGNED_IN_CALLERS },
};
