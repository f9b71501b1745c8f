import { formatBatchTitle } from '@tuition/core/batches';
import { formatNumericDate, getInstantInZone } from '@tuition/core/common';
import { isMoved, type ClassPlan, type Holiday, type TimetableClass } from '@tuition/core/timetable';
import { format } from 'date-fns/format';
import type { WorkspaceScope } from '../../scope';
import type { BatchDocument } from '../batches';

export const TIMETABLE_BATCH_FIELDS = [
  'subject',
  'grade',
  'name',
  'colorIndex',
  'activeCount',
  'schedule',
  'createdAt',
] as const;
export type TimetableBatch = Pick<BatchDocument, '_id' | (typeof TIMETABLE_BATCH_FIELDS)[number]>;

export function getClassStatus(plan: ClassPlan): TimetableClass['status'] {
  if (plan.isCancelled) return 'cancelled';
  if (!plan.weeklyTime) return 'extra';
  return isMoved(plan) ? 'moved' : 'weekly';
}

export function describeClass({ workspace }: WorkspaceScope, batch: TimetableBatch, plan: ClassPlan) {
  const { time, weeklyTime } = plan;
  return {
    ...plan,
    batchTitle: formatBatchTitle(batch),
    subject: batch.subject,
    colorIndex: batch.colorIndex,
    studentCount: batch.activeCount,
    startsAt: getInstantInZone(time.date, time.start, workspace.timeZone),
    endsAt: getInstantInZone(time.date, time.end, workspace.timeZone),
    status: getClassStatus(plan),
    movedFrom:
      weeklyTime && isMoved(plan)
        ? getInstantInZone(weeklyTime.date, weeklyTime.start, workspace.timeZone)
        : null,
  };
}

export function describeHoliday(holiday: Holiday, batches: TimetableBatch[]) {
  const batch = batches.find(({ _id }) => _id === holiday.batchId);
  return { ...holiday, batchTitle: batch ? formatBatchTitle(batch) : null };
}

/** Formats a start as `08/01/2027, 6:00 PM`, for text that is stored before its reader is known. */
export function formatClassStart({ date, start }: { date: string; start: string }): string {
  return `${formatNumericDate(date)}, ${format(`2000-01-01T${start}`, 'h:mm a')}`;
}
