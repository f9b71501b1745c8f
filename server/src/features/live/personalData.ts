import { getDateInZone, MINUTE_MS } from '@tuition/core/common';
import { chunk, groupBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { Person } from '../../feature';
import type { WorkspaceScope } from '../../scope';
import { chatMessageCollection, liveSessionCollection, participantCollection } from './store';
import { addParticipantNames, toSeconds, toSessionSummary } from './views';

const SESSIONS_PER_QUERY = 100;

async function* generateAttendanceRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const sessions = await getCollection(scope, liveSessionCollection).find(
    {},
    { fields: ['title', 'startedAt', 'endedAt'], sort: { month: 1, startedAt: 1 } },
  );
  for (const sessionChunk of chunk(sessions, SESSIONS_PER_QUERY)) {
    const participants = await getCollection(scope, participantCollection).find(
      { liveSessionId: { $in: sessionChunk.map(({ _id }) => _id) } },
      { fields: ['liveSessionId', 'participantId', 'isStudent', 'attendedMs'] },
    );
    const participantsBySessionId = groupBy(
      await addParticipantNames(scope, participants),
      ({ liveSessionId }) => liveSessionId,
    );
    for (const session of sessionChunk) {
      const date = getDateInZone(session.startedAt, scope.workspace.timeZone);
      const lengthMinutes = Math.round(toSessionSummary(scope, session).durationSeconds / 60);
      for (const { name, attendedMs } of participantsBySessionId[session._id] ?? []) {
        yield [{ date }, session.title, lengthMinutes, name, Math.round(attendedMs / MINUTE_MS)];
      }
    }
  }
}

export function listExportSheets(scope: WorkspaceScope): Sheet[] {
  const columns = (['date', 'title', 'length', 'name', 'attended'] as const).map((column) =>
    scope.translate(`live.export.${column}`),
  );
  return [{ name: scope.translate('live.export.sheet'), columns, rows: generateAttendanceRows(scope) }];
}

function buildPersonFilter({ userId, studentIds }: Person) {
  return { participantId: { $in: [userId, ...studentIds] } };
}

export async function exportPerson(scope: WorkspaceScope, person: Person) {
  const attendances = await getCollection(scope, participantCollection).find(buildPersonFilter(person));
  const sessionsById = indexById(
    await getCollection(scope, liveSessionCollection).find(
      { _id: { $in: attendances.map(({ liveSessionId }) => liveSessionId) } },
      { fields: ['title'] },
    ),
  );
  return {
    liveAttendance: attendances.map(({ liveSessionId, joinedAt, attendedMs }) => ({
      title: sessionsById.get(liveSessionId)?.title,
      joinedAt,
      attendedSeconds: toSeconds(attendedMs),
    })),
  };
}

/** Attendance holds only ids, so it stays under the anonymised name. */
export async function erasePerson(scope: WorkspaceScope, person: Person): Promise<void> {
  await getCollection(scope, chatMessageCollection).deleteMany(buildPersonFilter(person));
}
