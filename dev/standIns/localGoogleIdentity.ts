import { attempt } from 'es-toolkit';
import { parseGoogleClaims } from '../../server/adapters/googleIdentity';
import type { GoogleIdentity } from '../../server/src/ports/GoogleIdentity';

/** Accepts the unsigned JSON of Google's claims as an ID token. */
export const localGoogleIdentity: GoogleIdentity = {
  clientIds: { web: 'local-web-client', ios: 'local-ios-client' },
  async verifyIdToken(idToken) {
    const [, claims] = attempt((): unknown => JSON.parse(idToken));
    return parseGoogleClaims(claims);
  },
};
