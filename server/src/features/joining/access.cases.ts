import { SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'joining.preview': { allowed: SIGNED_IN_CALLERS, buildInput: ({ joinCode }) => ({ code: joinCode }) },
  'joining.join': {
    allowed: SIGNED_IN_CALLERS,
    buildInput: ({ joinCode }) => ({ code: joinCode, studentName: 'Diya' }),
  },
};
