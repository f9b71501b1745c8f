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
  'auth.getOptions': { allowed: ALL_CALLERS },
  'auth.signInWithGoogle': {
    allowed: ALL_CALLERS,
    buildInput: () => ({
      idToken: JSON.stringify({ sub: '1', email: 'asha@gmail.com', email_verified: true }),
    }),
  },
  'auth.signOutEverywhere': { allowed: SIGNED_IN_CALLERS },
  'auth.signOut': { allowed: SIGNED_IN_CALLERS },
};
