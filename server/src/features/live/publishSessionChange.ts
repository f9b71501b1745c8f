import { publishChange, type Channel } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import type { LiveSessionDocument } from './store';

/** Makes "Join live" appear or disappear for everyone who may join `session`. */
export function publishSessionChange(scope: WorkspaceScope, session: LiveSessionDocument): void {
  const channels: Channel[] = session.batchId
    ? [`batch:${session.batchId}`]
    : [`staff:${session.workspaceId}`, ...session.studentIds.map((id): Channel => `student:${id}`)];
  publishChange(scope, channels, ['live', 'home']);
}
