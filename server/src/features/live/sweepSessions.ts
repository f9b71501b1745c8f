import { MINUTE_MS } from '@tuition/core/common';
import { HOST_ABSENCE_MINUTES } from '@tuition/core/live';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { endSession } from './endSession';
import { checkMediaServer } from './mediaServer';
import { renewConnections } from './room/heartbeat';
import { signalRoomChange } from './room/namespace';
import { expireLapsedPresence } from './room/presence';
import { liveSessionCollection } from './store';

/** Long enough for a supervisor to restart the media server, after which the clients reconnect. */
const MEDIA_OUTAGE_LIMIT_MS = MINUTE_MS;

async function sweepSession(scope: WorkspaceScope, liveSessionId: string, isMediaAvailable: boolean) {
  const sessions = getCollection(scope, liveSessionCollection);
  const session = await sessions.findOne({ _id: liveSessionId, state: 'live' });
  if (!session) return;

  // The end is dated when it became due, so that an outage costs the plan no extra minutes.
  const hostDeadline = new Date(session.hostSeenAt.getTime() + HOST_ABSENCE_MINUTES * MINUTE_MS);
  const mediaFailedAt = isMediaAvailable ? null : (session.mediaFailedAt ?? scope.now);
  if (hostDeadline <= scope.now) {
    await endSession(scope, session, 'hostAbsent', hostDeadline);
  } else if (mediaFailedAt && scope.now.getTime() - mediaFailedAt.getTime() >= MEDIA_OUTAGE_LIMIT_MS) {
    await endSession(scope, session, 'mediaFailure');
  } else if (mediaFailedAt !== session.mediaFailedAt) {
    await sessions.updateOne({ _id: liveSessionId }, { $set: { mediaFailedAt } });
    signalRoomChange(scope, liveSessionId);
  }
}

export const sweepSessionsJob: Job = {
  name: 'sweep-live-sessions',
  intervalSeconds: 10,
  async run(scope) {
    const sessions = await getUnscopedCollection(scope, liveSessionCollection).find(
      { state: 'live' },
      { fields: ['workspaceId'] },
    );
    if (sessions.length === 0) return;
    // After a database outage or a jump of the clock, people who are still connected must not count as gone.
    await renewConnections(scope.runtime);
    const isMediaAvailable = await checkMediaServer(scope).then(
      () => true,
      () => false,
    );
    await runInEachWorkspace(
      scope.runtime,
      sessions.map(({ workspaceId }) => workspaceId),
      async (workspaceScope) => {
        for (const { _id, workspaceId } of sessions) {
          if (workspaceId !== workspaceScope.workspace._id) continue;
          await expireLapsedPresence(workspaceScope, _id);
          await runTransaction(workspaceScope, (transactionScope) =>
            sweepSession(transactionScope, _id, isMediaAvailable),
          );
        }
      },
    );
  },
};
