import { partition } from 'es-toolkit';
import { getUserNames } from '../../access';
import { addId } from '../../db';
import type { Scope, WorkspaceScope } from '../../scope';
import { addStudentNames } from '../students';
import type { LiveSessionDocument } from './store';

export const SUMMARY_FIELDS = ['batchId', 'title', 'state', 'startedAt', 'endedAt', 'guestCount'] as const;

export function toSeconds(durationMs: number): number {
  return Math.round(durationMs / 1000);
}

export function toSessionSummary<Session extends Pick<LiveSessionDocument, '_id' | 'startedAt' | 'endedAt'>>(
  scope: Scope,
  session: Session,
) {
  const durationMs = (session.endedAt ?? scope.now).getTime() - session.startedAt.getTime();
  return { ...addId(session), durationSeconds: toSeconds(durationMs) };
}

export async function addParticipantNames<Row extends { participantId: string; isStudent: boolean }>(
  scope: WorkspaceScope,
  rows: Row[],
): Promise<(Row & { name: string })[]> {
  const [studentRows, staffRows] = partition(rows, (row) => row.isStudent);
  const [students, names] = await Promise.all([
    addStudentNames(
      scope,
      studentRows.map((row) => ({ studentId: row.participantId })),
    ),
    getUserNames(
      scope,
      staffRows.map((row) => row.participantId),
    ),
  ]);
  for (const { studentId, studentName } of students) names.set(studentId, studentName);
  return rows.map((row) => ({ ...row, name: names.get(row.participantId) ?? '' }));
}
