import { formatBatchTitle } from '@tuition/core/batches';
import { getInstantInZone } from '@tuition/core/common';
import { isMoved, type ClassPlan, type Holiday, type TimetableClass } from '@tuition/core/timetable';
import type { Scope, WorkspaceScope } from '../../scope';
import type { BatchDefinition, SeatCounts } from '../batches';

export function getClassStatus(plan: ClassPlan): TimetableClass['status'] {
  if (plan.isCancelled) return 'cancelled';
  if (!plan.weeklyTime) return 'extra';
  return isMoved(plan) ? 'moved' : 'weekly';
}

export function describeClass({ workspace }: WorkspaceScope, batch: BatchDefinition, plan: ClassPlan) {
  const { time, weeklyTime } = plan;
  return {
    ...plan,
    batchTitle: formatBatchTitle(batch),
    subject: batch.subject,
    colorIndex: batch.colorIndex,
    startsAt: getInstantInZone(time.date, time.start, workspace.timeZone),
    endsAt: getInstantInZone(time.date, time.end, workspace.timeZone),
    status: getClassStatus(plan),
    movedFrom:
      weeklyTime && isMoved(plan)
        ? getInstantInZone(weeklyTime.date, weeklyTime.start, workspace.timeZone)
        : null,
  };
}

export function addStudentCounts<Row extends { batchId: string }>(rows: Row[], seatCounts: SeatCounts) {
  return rows.map((row) => ({
    ...row,
    studentCount: seatCounts.activeCountsByBatchId.get(row.batchId) ?? 0,
  }));
}

export function describeHoliday(holiday: Holiday, batches: BatchDefinition[]) {
  const batch = batches.find(({ _id }) => _id === holiday.batchId);
  return { ...holiday, batchTitle: batch ? formatBatchTitle(batch) : null };
}

type ClassStart = { date: string; start: string };

/** Returns the wall-clock time `YYYY-MM-DDTHH:mm`, which a `dateTime` placeholder formats for its reader. */
export function toWallClockTime({ date, start }: ClassStart): string {
  return `${date}T${start}`;
}

export function formatClassStart({ language }: Scope, classStart: ClassStart): string {
  return language.formatDate(toWallClockTime(classStart), 'dateTime');
}
