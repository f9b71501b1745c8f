import { randomUUID } from 'node:crypto';
import { ALL_CALLERS, findSignInCode, SIGNED_IN_CALLERS, type AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'auth.requestCode': { allowed: ALL_CALLERS, buildInput: () => ({ email: `${randomUUID()}@example.com` }) },
  'auth.verifyCode': {
    allowed: ALL_CALLERS,
    async buildInput({ server }) {
      const email = `${randomUUID()}@example.com`;
      await server.anonymousApi.auth.requestCode({ email });
      return { email, code: findSignInCode(server.mailCatcher, email) };
    },
  },
  'auth.signOut': { allowed: SIGNED_IN_CALLERS },
};
