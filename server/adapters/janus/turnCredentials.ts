import { createHmac } from 'node:crypto';
import * as z from 'zod';
import type { LiveRoom } from '../../src/ports/LiveRoom';
import { parseEnvironment, type Environment } from '../../src/settings';

/** A client asks for new credentials for each peer connection, and needs them only to open its allocation. */
const CREDENTIAL_LIFETIME_SECONDS = 600;

const environmentSchema = z.object({
  TURN_URLS: z
    .string()
    .transform((urls) => urls.split(',').map((url) => url.trim()))
    .pipe(z.array(z.string().regex(/^turns?:\S+$/, 'must start with "turn:" or "turns:"'))),
  TURN_SECRET: z.string().min(16),
});

/** Issues credentials in the TURN REST scheme, which coturn checks with `use-auth-secret`. */
export function createTurnCredentialIssuer(environment: Environment): LiveRoom['createIceServers'] {
  if (!environment.TURN_URLS) return () => [];
  const { TURN_URLS, TURN_SECRET } = parseEnvironment(environmentSchema, environment);
  return (participantId, now) => {
    const username = `${Math.floor(now.getTime() / 1000) + CREDENTIAL_LIFETIME_SECONDS}:${participantId}`;
    const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
    return [{ urls: TURN_URLS, username, credential }];
  };
}
