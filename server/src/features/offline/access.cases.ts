import { SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'offline.listActiveEnrolments': { allowed: SIGNED_IN_CALLERS },
};
