import type { GoogleClientIds } from '@tuition/core/auth';

export interface GoogleAccount {
  subject: string;
  /** Trimmed and in lower case. */
  email: string;
  isEmailVerified: boolean;
  /** The Google Workspace domain, or null for a consumer account. */
  hostedDomain: string | null;
  name: string;
}

export interface GoogleIdentity {
  clientIds: GoogleClientIds;
  /** Returns null for a token that is forged, expired or for another app. Rejects when the keys cannot be fetched. */
  verifyIdToken(idToken: string, now: Date): Promise<GoogleAccount | null>;
}
