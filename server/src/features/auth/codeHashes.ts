import type { Scope } from '../../scope';

export function hashEmail({ runtime }: Scope, email: string): string {
  return runtime.tokens.hashSecret('sign-in-email', email);
}

/** The hashes are keyed, because an unkeyed hash of six digits is reversed in a second. */
export function hashSignInCode(scope: Scope, email: string, code: string) {
  return {
    emailHash: hashEmail(scope, email),
    codeHash: scope.runtime.tokens.hashSecret('sign-in-code', `${email}:${code}`),
  };
}
