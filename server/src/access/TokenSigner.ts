import { createHmac, createSecretKey } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import jwt from 'jsonwebtoken';

/** Signs and hashes with the server's secret key. `purpose` keeps a value of one use from serving another. */
export interface TokenSigner {
  signToken(purpose: string, claims: JWTPayload, expiresAt: Date): Promise<string>;
  /** Returns null for a token that is malformed, forged, expired or signed for another purpose. */
  verifyToken<Claims>(purpose: string, token: string, now: Date): Promise<Claims | null>;
  hashSecret(purpose: string, secret: string): string;
}

export function createTokenSigner(secretKey: string): TokenSigner {
  const key = createSecretKey(Buffer.from(secretKey));
  return {
    signToken: (purpose, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setExpirationTime(expiresAt)
        .sign(key),

    // Every request verifies a token. jose would send that HMAC to the thread pool, which costs more than the hash.
    verifyToken<Claims>(purpose: string, token: string, now: Date) {
      const options: jwt.VerifyOptions = {
        audience: purpose,
        algorithms: ['HS256'],
        clockTimestamp: now.getTime() / 1000,
      };
      return new Promise<Claims | null>((resolve) => {
        jwt.verify(token, key, options, (error, claims) => resolve(error ? null : (claims as Claims)));
      });
    },

    hashSecret: (purpose, secret) =>
      createHmac('sha256', secretKey).update(`${purpose}:${secret}`).digest('base64url'),
  };
}
