import { defineGlobalCollection, type BaseDocument } from '../../db';

/** The current code of one email address. `_id` is a keyed hash of the address. */
interface SignInCodeDocument extends BaseDocument {
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
  /** Set once the code is used. Only a retry with the same idempotency key gets that session again. */
  redemption: { requestKeyHash: string; sessionId: string } | null;
}

export const signInCodeCollection = defineGlobalCollection<SignInCodeDocument>('signInCodes', [
  { key: { expiresAt: 1 }, expireAfterSeconds: 0 },
]);
