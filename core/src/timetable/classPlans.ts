import { groupBy, once } from 'es-toolkit';
import type { Slot } from '../batches';
import { getDateInZone, getInstantInZone, getWeekday } from '../common';
import { isDateInRange, listDates, type DateRange } from './dateRanges';

/** Wall-clock values in the workspace's time zone. */
export interface ClassTime {
  date: string;
  start: string;
  end: string;
}

/** One class. It is derived from the weekly schedule, and stored only once something about it differs. */
export interface ClassPlan {
  kind: 'class';
  batchId: string;
  /** Unique in the batch, and unchanged by a move. It starts with the date that the class first had. */
  classKey: string;
  time: ClassTime;
  /** Its time in the weekly schedule. Null for an extra class. */
  weeklyTime: ClassTime | null;
  /** When staff chose `time`. Null for a class at its weekly time. */
  plannedAt: Date | null;
  isCancelled: boolean;
  note: string;
  /** Set once attendance is saved. From then on no holiday or schedule change affects the class. */
  attendance: { presentCount: number; absentCount: number; version: number; takenBy: string } | null;
}

export interface Holiday extends DateRange {
  kind: 'holiday';
  id: string;
  name: string;
  /** Null for every batch. */
  batchId: string | null;
  createdAt: Date;
}

/** The weekly schedule of the classes that started before `replacedAt`. */
export interface PastSchedule {
  kind: 'pastSchedule';
  batchId: string;
  schedule: Slot[];
  replacedAt: Date;
}

export type TimetableEntry = ClassPlan | Holiday | PastSchedule;

interface ScheduledBatch {
  _id: string;
  schedule: Slot[];
  createdAt: Date;
}

export function buildClassId({ batchId, classKey }: { batchId: string; classKey: string }): string {
  return `${batchId}:${classKey}`;
}

export function getClassKeyDate(classKey: string): string {
  return classKey.slice(0, 10);
}

export function buildWeeklyPlan(batchId: string, time: ClassTime): ClassPlan {
  return {
    kind: 'class',
    batchId,
    classKey: `${time.date}_${time.start.replace(':', '')}`,
    time,
    weeklyTime: time,
    plannedAt: null,
    isCancelled: false,
    note: '',
    attendance: null,
  };
}

export function isMoved({ time, weeklyTime }: ClassPlan): boolean {
  if (!weeklyTime) return false;
  return time.date !== weeklyTime.date || time.start !== weeklyTime.start || time.end !== weeklyTime.end;
}

function listWeeklyPlans(
  batch: ScheduledBatch,
  pastSchedules: PastSchedule[],
  datesByWeekday: Record<number, string[]>,
  timeZone: string,
): ClassPlan[] {
  const newestLast = [...pastSchedules].sort(
    (first, second) => first.replacedAt.getTime() - second.replacedAt.getTime(),
  );
  function getScheduleInForce({ date, start }: ClassTime): Slot[] {
    const pastSchedule = newestLast.find(
      ({ replacedAt }) => getInstantInZone(date, start, timeZone) < replacedAt,
    );
    return (pastSchedule ?? batch).schedule;
  }
  const getCreationDate = once(() => getDateInZone(batch.createdAt, timeZone));
  return [...newestLast, batch].flatMap(({ schedule }) =>
    schedule
      .flatMap(({ day, start, end }) => (datesByWeekday[day] ?? []).map((date) => ({ date, start, end })))
      .filter((time) => time.date >= getCreationDate())
      .filter((time) => getScheduleInForce(time) === schedule)
      .map((time) => buildWeeklyPlan(batch._id, time)),
  );
}

/**
 * Lists the classes of `batches` that are in `range` or were moved out of it, in no particular order.
 * It includes cancelled classes and those that fall on a holiday.
 */
export function listClassPlans(
  batches: ScheduledBatch[],
  entries: TimetableEntry[],
  range: DateRange,
  timeZone: string,
): ClassPlan[] {
  const datesByWeekday = groupBy(listDates(range), getWeekday);
  const entriesByBatchId = groupBy(entries, (entry) => entry.batchId ?? '');
  return batches.flatMap((batch) => {
    const batchEntries = entriesByBatchId[batch._id] ?? [];
    if (batchEntries.length === 0 && !batch.schedule.some(({ day }) => day in datesByWeekday)) return [];
    const pastSchedules = batchEntries.filter((entry) => entry.kind === 'pastSchedule');
    const storedPlans = batchEntries
      .filter((entry) => entry.kind === 'class')
      .filter(
        ({ time, classKey }) =>
          isDateInRange(time.date, range) || isDateInRange(getClassKeyDate(classKey), range),
      );
    const unchangedPlans = listWeeklyPlans(batch, pastSchedules, datesByWeekday, timeZone).filter(
      ({ classKey }) => !storedPlans.some((plan) => plan.classKey === classKey),
    );
    return [...unchangedPlans, ...storedPlans];
  });
}

/** A holiday removes every class on its dates, except one that staff put there after declaring it. */
export function isRemovedByHoliday(plan: ClassPlan, holidays: Holiday[]): boolean {
  if (plan.attendance) return false;
  return holidays.some(
    (holiday) =>
      (holiday.batchId === null || holiday.batchId === plan.batchId) &&
      isDateInRange(plan.time.date, holiday) &&
      (plan.plannedAt === null || plan.plannedAt < holiday.createdAt),
  );
}

/** Returns the slot of `schedule` that succeeds the class at `weeklyTime`, when that is unambiguous. */
export function findSuccessorSlot(
  weeklyTime: ClassTime,
  previousSchedule: Slot[],
  schedule: Slot[],
): Slot | undefined {
  const isSameDay = (slot: Slot) => slot.day === getWeekday(weeklyTime.date);
  const slots = schedule.filter(isSameDay);
  const isOnlyClassOfDay = slots.length === 1 && previousSchedule.filter(isSameDay).length === 1;
  return isOnlyClassOfDay ? slots[0] : slots.find((slot) => slot.start === weeklyTime.start);
}
