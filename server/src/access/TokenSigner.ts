import { createHmac, webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';

/** Signs and hashes with the server's secret key. `purpose` keeps a value of one use from serving another. */
export interface TokenSigner {
  signToken(purpose: string, claims: JWTPayload, expiresAt: Date): Promise<string>;
  /** Returns null for a token that is malformed, forged, expired or signed for another purpose. */
  verifyToken<Claims>(purpose: string, token: string, now: Date): Promise<Claims | null>;
  hashSecret(purpose: string, secret: string): string;
}

export async function createTokenSigner(secretKey: string): Promise<TokenSigner> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await webcrypto.subtle.importKey('raw', Buffer.from(secretKey), algorithm, false, [
    'sign',
    'verify',
  ]);
  return {
    signToken: (purpose, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verifyToken<Claims>(purpose: string, token: string, now: Date) {
      try {
        const options = { audience: purpose, algorithms: ['HS256'], currentDate: now };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },

    hashSecret: (purpose, secret) =>
      createHmac('sha256', secretKey).update(`${purpose}:${secret}`).digest('base64url'),
  };
}
