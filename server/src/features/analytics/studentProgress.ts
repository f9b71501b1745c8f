import { countConcerns, findConcerns, type Concerns } from '@tuition/core/analytics';
import { getPercent } from '@tuition/core/marks';
import { groupBy, sumBy } from 'es-toolkit';
import type { ProgressFigures, StudentProgressDocument } from './store';

const RANKS_PER_CONCERN = 1_000;

export function getConcerns(figures: ProgressFigures, { includesWork }: { includesWork: boolean }): Concerns {
  return findConcerns({
    presentCount: figures.presentCount,
    absentCount: figures.absentCount,
    missedCount: includesWork ? figures.missedCount : 0,
    averagePercent: includesWork && figures.maxMarks > 0 ? getPercent(figures) : null,
  });
}

/** More concerns rank first, and then lower attendance. */
function getRank(concerns: Concerns): number | null {
  const concernCount = countConcerns(concerns);
  return concernCount > 0 ? (concerns.attendancePercent ?? 100) - concernCount * RANKS_PER_CONCERN : null;
}

export function buildStudentProgress(
  fields: Omit<StudentProgressDocument, '_id' | 'rank' | 'attendanceRank'>,
): StudentProgressDocument {
  return {
    ...fields,
    _id: `${fields.studentId}:${fields.batchId ?? 'all'}`,
    rank: getRank(getConcerns(fields.figures, { includesWork: true })),
    attendanceRank: getRank(getConcerns(fields.figures, { includesWork: false })),
  };
}

/** Adds up the per-batch `rows` of each student. */
export function sumStudentProgress(
  workspaceId: string,
  rows: StudentProgressDocument[],
): StudentProgressDocument[] {
  return Object.entries(groupBy(rows, (row) => row.studentId)).map(([studentId, ownRows]) => {
    const sumFigure = (name: keyof ProgressFigures) => sumBy(ownRows, (row) => row.figures[name]);
    return buildStudentProgress({
      workspaceId,
      studentId,
      batchId: null,
      batchIds: ownRows.flatMap((row) => row.batchIds).toSorted(),
      figures: {
        presentCount: sumFigure('presentCount'),
        absentCount: sumFigure('absentCount'),
        missedCount: sumFigure('missedCount'),
        marks: sumFigure('marks'),
        maxMarks: sumFigure('maxMarks'),
      },
    });
  });
}
