import type { Scope } from '../../scope';

/** The hashes are keyed, because an unkeyed hash of six digits is reversed in a second. */
export function hashSignInCode({ runtime }: Scope, email: string, code: string) {
  return {
    emailHash: runtime.tokens.hashSecret('sign-in-email', email),
    codeHash: runtime.tokens.hashSecret('sign-in-code', `${email}:${code}`),
  };
}
