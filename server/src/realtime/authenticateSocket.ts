import { createScope } from '../access/crossWorkspace';
import { authorizeAccount } from '../access/guard';
import { verifySessionToken } from '../access/sessions';
import type { AccountScope, Runtime } from '../scope';

/** Verifies the session `token` of a socket handshake. */
export async function authenticateSocket(
  runtime: Runtime,
  handshakeAuth: { token?: unknown },
): Promise<AccountScope> {
  const token = typeof handshakeAuth.token === 'string' ? handshakeAuth.token : undefined;
  const scope = await verifySessionToken(createScope(runtime), token);
  await authorizeAccount(scope, 'anySession');
  return scope;
}
