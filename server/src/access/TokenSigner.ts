import { createHmac, createSecretKey } from 'node:crypto';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import QuickLRU from 'quick-lru';

const MAX_VERIFIED_TOKEN_COUNT = 5_000;

/** Signs and hashes with the server's secret key. `purpose` keeps a value of one use from serving another. */
export interface TokenSigner {
  signToken(purpose: string, claims: JWTPayload, expiresAt: Date): Promise<string>;
  /** Returns null for a token that is malformed, forged, expired or signed for another purpose. */
  verifyToken<Claims>(purpose: string, token: string, now: Date): Promise<Claims | null>;
  hashSecret(purpose: string, secret: string): string;
}

export function createTokenSigner(secretKey: string): TokenSigner {
  const key = createSecretKey(Buffer.from(secretKey));
  // A session sends the same token with every request, and its signature needs checking only once.
  const verifiedClaimsByToken = new QuickLRU<string, JWTPayload>({ maxSize: MAX_VERIFIED_TOKEN_COUNT });

  async function verifySignature(token: string, now: Date): Promise<JWTPayload | null> {
    const result = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: now }).catch(() => null);
    if (!result) return null;
    verifiedClaimsByToken.set(token, result.payload);
    return result.payload;
  }

  return {
    signToken: (purpose, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verifyToken<Claims>(purpose: string, token: string, now: Date) {
      const claims = verifiedClaimsByToken.get(token) ?? (await verifySignature(token, now));
      const isValid = claims?.aud === purpose && (claims.exp ?? 0) * 1000 > now.getTime();
      return isValid ? (claims as Claims) : null;
    },

    hashSecret: (purpose, secret) =>
      createHmac('sha256', secretKey).update(`${purpose}:${secret}`).digest('base64url'),
  };
}
