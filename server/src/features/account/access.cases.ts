import { SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'account.get': { allowed: SIGNED_IN_CALLERS },
  'account.update': { allowed: SIGNED_IN_CALLERS, buildInput: () => ({ name: 'New Name' }) },
};
