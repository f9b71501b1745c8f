import { hasPermission } from '@tuition/core/access';
import { ANALYTICS_PERIOD_DAYS, countConcerns, findConcerns } from '@tuition/core/analytics';
import { getAttendancePercentage, sumAttendance } from '@tuition/core/attendance';
import { formatBatchTitle } from '@tuition/core/batches';
import { addDaysToDate } from '@tuition/core/common';
import { subDays } from 'date-fns/subDays';
import { groupBy, keyBy, sortBy, sumBy } from 'es-toolkit';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { listAttendanceTotals } from '../attendance';
import { batchCollection } from '../batches';
import { findPastDueWork, listStudentWorkStats, listSubmissionRates } from '../marks';

const MAX_LISTED_STUDENTS = 50;

async function loadRecords(scope: StaffScope, batchId: string | undefined) {
  const batches = await getCollection(scope, batchCollection).find(
    { archived: false, ...(batchId ? { _id: batchId } : buildBatchAccessFilter(scope.member, '_id')) },
    { fields: ['subject', 'grade', 'name', 'activeCount'], sort: { _id: 1 } },
  );
  const batchIds = batches.map(({ _id }) => _id);
  const since = subDays(scope.now, ANALYTICS_PERIOD_DAYS);
  const canSeeWork = hasPermission(scope.member.role, 'classwork.manage');
  const [enrolments, attendance, work] = await Promise.all([
    getCollection(scope, enrolmentCollection).find(
      { batchId: { $in: batchIds }, status: 'active' },
      { fields: ['studentId', 'studentName', 'batchId', 'joinedAt'] },
    ),
    listAttendanceTotals(scope, batchIds, addDaysToDate(scope.today, -ANALYTICS_PERIOD_DAYS)),
    canSeeWork ? findPastDueWork(scope, batchIds, since) : [],
  ]);
  const workStats = canSeeWork ? await listStudentWorkStats(scope, enrolments, work, since) : [];
  const submissionRates = listSubmissionRates(batches, work);
  return { batches, enrolments, attendance, submissionRates, workStats };
}

type ProgressRecords = Awaited<ReturnType<typeof loadRecords>>;

function computeRates(
  submissionRates: ProgressRecords['submissionRates'],
  attendance: ProgressRecords['attendance'],
) {
  const expectedCount = sumBy(submissionRates, (rate) => rate.expectedCount);
  const submittedCount = sumBy(submissionRates, (rate) => rate.submittedCount);
  return {
    submissionPercent: expectedCount > 0 ? Math.round((100 * submittedCount) / expectedCount) : null,
    attendancePercent: getAttendancePercentage(sumAttendance(attendance)),
  };
}

function listStrugglingStudents({ batches, enrolments, attendance, workStats }: ProgressRecords) {
  const titlesByBatchId = new Map(batches.map((batch) => [batch._id, formatBatchTitle(batch)]));
  const attendanceByStudentId = groupBy(attendance, ({ studentId }) => studentId);
  const workByStudentId = keyBy(workStats, ({ studentId }) => studentId);
  const students = Object.entries(groupBy(enrolments, ({ studentId }) => studentId)).map(
    ([studentId, ownEnrolments]) => {
      const batchIds = ownEnrolments.map(({ batchId }) => batchId);
      const ownAttendance =
        attendanceByStudentId[studentId]?.filter(({ batchId }) => batchIds.includes(batchId)) ?? [];
      const { missedCount = 0, averagePercent = null } = workByStudentId[studentId] ?? {};
      return {
        studentId,
        studentName: ownEnrolments[0]?.studentName ?? '',
        batchTitles: batchIds.map((batchId) => titlesByBatchId.get(batchId) ?? ''),
        ...findConcerns({ ...sumAttendance(ownAttendance), missedCount, averagePercent }),
      };
    },
  );
  return sortBy(
    students.filter((student) => countConcerns(student) > 0),
    [(student) => -countConcerns(student), (student) => student.attendancePercent ?? 100, 'studentName'],
  );
}

export async function getProgress(scope: StaffScope, batchId: string | undefined) {
  const records = await loadRecords(scope, batchId);
  const ratesByBatchId = groupBy(records.submissionRates, (rate) => rate.batchId);
  const attendanceByBatchId = groupBy(records.attendance, (totals) => totals.batchId);
  const strugglingStudents = listStrugglingStudents(records);
  return {
    ...computeRates(records.submissionRates, records.attendance),
    batches: records.batches.map((batch) => ({
      id: batch._id,
      title: formatBatchTitle(batch),
      ...computeRates(ratesByBatchId[batch._id] ?? [], attendanceByBatchId[batch._id] ?? []),
    })),
    strugglingCount: strugglingStudents.length,
    strugglingStudents: strugglingStudents.slice(0, MAX_LISTED_STUDENTS),
  };
}
