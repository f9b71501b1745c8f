import { groupBy } from 'es-toolkit';
import type { Runtime } from '../../../scope';
import { listLocalConnections } from './namespace';
import { renewPresence } from './presence';

/**
 * Renews the presence of this process's connections, and checks their access again. The check catches what
 * raises no domain event: a revoked sign-in, a `validUntil` that has passed, or a deleted workspace.
 */
export async function renewConnections(runtime: Runtime): Promise<void> {
  const connectionsByRoom = groupBy(listLocalConnections(runtime), ({ claims }) => claims.liveSessionId);
  for (const [liveSessionId, connections] of Object.entries(connectionsByRoom)) {
    const scope = connections[0]?.createScope();
    if (scope) await renewPresence(scope, liveSessionId, connections);
    await Promise.all(connections.map((connection) => connection.verifyAccess()));
  }
}
