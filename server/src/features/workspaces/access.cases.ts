import { SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'workspaces.create': {
    allowed: SIGNED_IN_CALLERS,
    buildInput: () => ({ name: 'Apex Academy', city: 'Kota' }),
  },
};
