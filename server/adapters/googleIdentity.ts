import { emailSchema } from '@tuition/core/common';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { GoogleAccount, GoogleIdentity } from '../src/ports/GoogleIdentity';
import { parseEnvironment, type Environment } from '../src/settings';

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

/** The errors that blame the token. Any other error means that the key set could not be fetched. */
const INVALID_TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

const settingsSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
  name: z.string().default(''),
});

export function parseGoogleClaims(payload: unknown): GoogleAccount | null {
  const claims = claimsSchema.safeParse(payload).data;
  if (!claims) return null;
  const { sub: subject, email, email_verified: isEmailVerified, hd, name } = claims;
  return { subject, email, isEmailVerified, hostedDomain: hd ?? null, name };
}

export function createGoogleIdentity(
  environment: Environment,
  keySetUrl = GOOGLE_KEY_SET_URL,
): GoogleIdentity | undefined {
  if (!environment.GOOGLE_WEB_CLIENT_ID && !environment.GOOGLE_IOS_CLIENT_ID) return undefined;
  const { GOOGLE_WEB_CLIENT_ID: web, GOOGLE_IOS_CLIENT_ID: ios = null } = parseEnvironment(
    settingsSchema,
    environment,
  );
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  return {
    clientIds: { web, ios },
    async verifyIdToken(idToken, now) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: ISSUERS,
          audience: ios ? [web, ios] : [web],
          requiredClaims: ['exp'],
          currentDate: now,
        });
        return parseGoogleClaims(payload);
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },
  };
}
