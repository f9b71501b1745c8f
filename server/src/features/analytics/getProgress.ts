import { hasPermission } from '@tuition/core/access';
import { getAttendancePercentage, sumAttendance } from '@tuition/core/attendance';
import { sortBy, sumBy } from 'es-toolkit';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findJoined } from '../../db';
import type { StaffScope } from '../../scope';
import { findBatchTitle, getBatchDefinitions } from '../batches';
import { addStudentNames, joinStudentNames } from '../students';
import { readBatchProgress, refreshProgress } from './refreshProgress';
import { studentProgressCollection, type BatchTotals } from './store';
import { getConcerns, sumStudentProgress } from './studentProgress';

const MAX_LISTED_STUDENTS = 50;

type RankField = 'rank' | 'attendanceRank';

/** A null `batchId` stands for every batch. */
async function findRankedStudents(scope: StaffScope, batchId: string | null, rankField: RankField) {
  const collection = getCollection(scope, studentProgressCollection);
  const filter = { batchId, [rankField]: { $gt: -Infinity } };
  const [{ rows, joined }, count] = await Promise.all([
    findJoined(collection, {
      filter,
      sort: { [rankField]: 1, _id: 1 },
      limit: MAX_LISTED_STUDENTS,
      fields: ['studentId', 'batchIds', 'figures', rankField],
      joins: { students: joinStudentNames('studentId') },
    }),
    collection.countDocuments(filter),
  ]);
  return {
    count,
    rows: rows.map((row) => ({ ...row, studentName: joined.students.get(row.studentId)?.name ?? '' })),
  };
}

/** No total is stored for a teacher's own selection of batches. */
async function rankAssignedStudents(scope: StaffScope) {
  const batchRows = await getCollection(scope, studentProgressCollection).find(
    buildBatchAccessFilter(scope.member),
  );
  const rankedRows = sumStudentProgress(scope.workspace._id, batchRows).filter(({ rank }) => rank !== null);
  const listedRows = sortBy(rankedRows, ['rank', '_id']).slice(0, MAX_LISTED_STUDENTS);
  return { count: rankedRows.length, rows: await addStudentNames(scope, listedRows) };
}

function computeRates(totals: BatchTotals[], includesWork: boolean) {
  const expectedCount = includesWork ? sumBy(totals, (total) => total.expectedCount) : 0;
  const submittedCount = sumBy(totals, (total) => total.submittedCount);
  return {
    submissionPercent: expectedCount > 0 ? Math.round((100 * submittedCount) / expectedCount) : null,
    attendancePercent: getAttendancePercentage(sumAttendance(totals)),
  };
}

function buildBatchFilter({ member }: StaffScope, batchId: string | undefined) {
  return batchId ? { _id: batchId } : buildBatchAccessFilter(member, '_id');
}

async function readStoredProgress(scope: StaffScope, batchId: string | undefined) {
  const includesWork = hasPermission(scope.member.role, 'classwork.manage');
  const rankField = includesWork ? 'rank' : 'attendanceRank';
  const [storedBatches, definitions, students] = await Promise.all([
    readBatchProgress(scope, buildBatchFilter(scope, batchId)),
    getBatchDefinitions(scope),
    !batchId && scope.member.role === 'teacher'
      ? rankAssignedStudents(scope)
      : findRankedStudents(scope, batchId ?? null, rankField),
  ]);
  const batches = storedBatches.filter(({ archived }) => !archived);
  return {
    isOutdated: storedBatches.some(({ isOutdated }) => isOutdated),
    ...computeRates(
      batches.flatMap(({ totals }) => totals ?? []),
      includesWork,
    ),
    batches: batches.map(({ _id, totals }) => ({
      id: _id,
      title: findBatchTitle(definitions, _id) ?? '',
      ...computeRates(totals ? [totals] : [], includesWork),
    })),
    strugglingCount: students.count,
    strugglingStudents: sortBy(students.rows, [rankField, 'studentName']).map((row) => ({
      studentId: row.studentId,
      studentName: row.studentName,
      batchTitles: row.batchIds.map((id) => findBatchTitle(definitions, id) ?? ''),
      ...getConcerns(row.figures, { includesWork }),
    })),
  };
}

export async function getProgress(scope: StaffScope, batchId: string | undefined) {
  const storedProgress = await readStoredProgress(scope, batchId);
  if (!storedProgress.isOutdated) return storedProgress;
  await refreshProgress(scope, buildBatchFilter(scope, batchId));
  return readStoredProgress(scope, batchId);
}
