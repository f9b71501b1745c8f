import { randomUUID } from 'node:crypto';
import type { Session } from '@tuition/core/auth';
import { userCollection } from '../../server/src/access';
import { createScope, getUnscopedCollection } from '../../server/src/access/crossWorkspace';
import { createSession, signSessionToken } from '../../server/src/access/sessions';
import { findOrCreateUserByEmail } from '../../server/src/features/auth';
import type { Runtime } from '../../server/src/scope';
import { createApiClient, type ApiClient } from './apiClient';

export interface RunningServer {
  url: string;
  runtime: Runtime;
}

export interface SignedInUser extends Session {
  name: string;
  email: string;
  serverUrl: string;
  api: ApiClient;
}

/** Signs in without the emailed code, creating the user if the address is new. */
export async function signInUser(
  server: RunningServer,
  name: string,
  email = `${randomUUID()}@example.com`,
): Promise<SignedInUser> {
  const scope = createScope(server.runtime);
  const { _id: userId } = await findOrCreateUserByEmail(scope, email);
  await getUnscopedCollection(scope, userCollection).updateOne({ _id: userId }, { $set: { name } });
  const token = await signSessionToken(scope, await createSession(scope, userId));
  return { userId, token, name, email, serverUrl: server.url, api: createApiClient(server.url, token) };
}
