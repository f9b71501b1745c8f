import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { endSession } from './endSession';
import { erasePerson, exportPerson, listExportSheets } from './personalData';
import { signalAccessChange } from './room/namespace';
import { registerSocketHandlers } from './room/registerSocketHandlers';
import { chatMessageCollection, liveSessionCollection, participantCollection } from './store';
import { sweepSessionsJob } from './sweepSessions';

export const liveFeature: ServerFeature = {
  collections: [liveSessionCollection, participantCollection, chatMessageCollection],
  jobs: [sweepSessionsJob],
  listeners: {
    async batchArchived(scope, { batchId }) {
      const session = await getCollection(scope, liveSessionCollection).findOne({ batchId, state: 'live' });
      if (session) await endSession(scope, session, 'endedByHost');
    },
    enrolmentAccessChanged(scope, { changes }) {
      const studentIds = changes
        .filter(({ after }) => after.status !== 'active')
        .map(({ after }) => after.studentId);
      if (studentIds.length > 0) signalAccessChange(scope, studentIds);
    },
    memberAccessChanged: (scope, { userIds }) => signalAccessChange(scope, userIds),
  },
  registerSocketHandlers,
  listExportSheets,
  exportPerson,
  erasePerson,
  async eraseWorkspace(scope) {
    const sessions = await getCollection(scope, liveSessionCollection).find({ state: 'live' });
    for (const session of sessions) await scope.runtime.services.liveRoom?.closeRoom(session._id);
  },
};
