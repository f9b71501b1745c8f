import { ANALYTICS_PERIOD_DAYS } from '@tuition/core/analytics';
import { sumAttendance } from '@tuition/core/attendance';
import { addDaysToDate, getInstantInZone } from '@tuition/core/common';
import { addMinutes } from 'date-fns/addMinutes';
import { min as getEarliestDate } from 'date-fns/min';
import { keyBy, sumBy } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { listAttendanceTotals } from '../attendance';
import { findDueWork, getMarkTotalsByStudentId } from '../marks';
import type { BatchTotals, StudentProgressDocument } from './store';
import { buildStudentProgress } from './studentProgress';

/**
 * Work starts to count at its due time. It is counted again a minute later, because a submission that began
 * in time expires nothing and may commit after that.
 */
function getExpiryTime(now: Date, dueTimes: Date[], endOfDay: Date): Date {
  const changeTimes = dueTimes.flatMap((dueAt) => [dueAt, addMinutes(dueAt, 1)]);
  return getEarliestDate([endOfDay, ...changeTimes.filter((time) => time > now)]);
}

/** Counts the last 30 days of one batch from its attendance, content and submissions. */
export async function computeProgress(
  scope: WorkspaceScope,
  batchId: string,
): Promise<{ totals: BatchTotals; rows: StudentProgressDocument[]; expiresAt: Date }> {
  const { now, today, workspace } = scope;
  const firstDate = addDaysToDate(today, -ANALYTICS_PERIOD_DAYS);
  const startOfPeriod = getInstantInZone(firstDate, '00:00', workspace.timeZone);
  const endOfDay = getInstantInZone(addDaysToDate(today, 1), '00:00', workspace.timeZone);

  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { batchId, status: 'active' },
    { fields: ['studentId', 'joinedAt'] },
  );
  const attendance = await listAttendanceTotals(scope, batchId, firstDate);
  const work = await findDueWork(scope, batchId, startOfPeriod, endOfDay);
  const markTotalsByStudentId = await getMarkTotalsByStudentId(
    scope,
    enrolments.map(({ studentId }) => studentId),
    { batchId, publishedAt: { $gte: startOfPeriod } },
  );

  const attendanceByStudentId = keyBy(attendance, ({ studentId }) => studentId);
  const pastDueWork = work.filter(({ dueAt }) => dueAt <= now);
  const rows = enrolments.map(({ studentId, joinedAt }) => {
    const { presentCount = 0, absentCount = 0 } = attendanceByStudentId[studentId] ?? {};
    const { marks = 0, maxMarks = 0 } = markTotalsByStudentId.get(studentId) ?? {};
    const missedWork = pastDueWork.filter(
      ({ dueAt, submitterIds }) => dueAt > joinedAt && !submitterIds.has(studentId),
    );
    const figures = { presentCount, absentCount, missedCount: missedWork.length, marks, maxMarks };
    return buildStudentProgress({
      workspaceId: workspace._id,
      studentId,
      batchId,
      batchIds: [batchId],
      figures,
    });
  });
  const totals = {
    ...sumAttendance(attendance),
    submittedCount: sumBy(pastDueWork, ({ submitterIds }) => submitterIds.size),
    // Students who have since left may outnumber the active ones.
    expectedCount: sumBy(pastDueWork, ({ submitterIds }) => Math.max(submitterIds.size, enrolments.length)),
  };
  const dueTimes = work.map(({ dueAt }) => dueAt);
  return { totals, rows, expiresAt: getExpiryTime(now, dueTimes, endOfDay) };
}
