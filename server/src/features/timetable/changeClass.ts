import { addDaysToDate } from '@tuition/core/common';
import {
  areSimultaneous,
  buildDateRange,
  isDateInRange,
  type ClassFields,
  type ClassParams,
  type ClassPlan,
} from '@tuition/core/timetable';
import { isEqual } from 'es-toolkit';
import { createError, createFieldError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { getBatch, type BatchDocument } from '../batches';
import { queueNotification } from '../notifications';
import { getClass, loadTimetable } from './readTimetable';
import { buildExtraPlan, storeClassPlan } from './storeClassPlan';
import { describeClass, toWallClockTime } from './views';

export const MAX_DAYS_FROM_TODAY = 366;

interface ClassChange {
  type: 'added' | 'moved' | 'cancelled' | 'restored';
  previousPlan: ClassPlan;
  plan: ClassPlan;
}

export function assertDateIsNear(scope: WorkspaceScope, field: string, date: string): void {
  const range = {
    firstDate: addDaysToDate(scope.today, -MAX_DAYS_FROM_TODAY),
    lastDate: addDaysToDate(scope.today, MAX_DAYS_FROM_TODAY),
  };
  if (!isDateInRange(date, range)) throw createFieldError(field, 'timetable.errors.dateTooFar');
}

async function getChangeableClass(scope: WorkspaceScope, params: ClassParams) {
  const { batch, plan: previousPlan } = await getClass(scope, params);
  if (previousPlan.attendance) throw createError('CONFLICT', 'timetable.errors.attendanceTaken');
  return { batch, previousPlan };
}

async function assertBatchIsFree(scope: WorkspaceScope, batch: BatchDocument, plan: ClassPlan) {
  const { runningClasses } = await loadTimetable(scope, [batch], buildDateRange(plan.time.date, 1));
  const hasOverlap = runningClasses.some(
    (other) => other.classKey !== plan.classKey && areSimultaneous(other.time, plan.time),
  );
  if (hasOverlap) throw createError('CONFLICT', 'timetable.errors.overlapsOwnClass');
}

/** Stores the change, and tells the students unless it only corrects the past. */
async function applyChange(
  scope: WorkspaceScope,
  batch: BatchDocument,
  { type, previousPlan, plan }: ClassChange,
): Promise<void> {
  if (batch.archived) throw createError('CONFLICT', 'batches.archivedNotice');
  if (!plan.isCancelled) await assertBatchIsFree(scope, batch, plan);
  await storeClassPlan(scope, plan);

  const { batchTitle, endsAt } = describeClass(scope, batch, plan);
  if (endsAt <= scope.now && describeClass(scope, batch, previousPlan).endsAt <= scope.now) return;
  const params = {
    batch: batchTitle,
    time: toWallClockTime(plan.time),
    previousTime: toWallClockTime(previousPlan.time),
    note: plan.note,
  };
  await queueNotification(scope, {
    kind: 'timetable',
    audience: { type: 'batch', batchId: batch._id },
    message: { key: `timetable.notifications.${type}`, params },
    path: `/timetable?date=${plan.time.date}`,
  });
}

export async function addClass(
  scope: WorkspaceScope,
  { batchId, date, start, end, note }: ClassFields,
): Promise<ClassPlan> {
  assertDateIsNear(scope, 'date', date);
  const batch = await getBatch(scope, batchId);
  const plan = { ...buildExtraPlan(scope, batchId, { date, start, end }), note };
  await applyChange(scope, batch, { type: 'added', previousPlan: plan, plan });
  return plan;
}

export async function moveClass(scope: WorkspaceScope, input: ClassParams & ClassFields): Promise<void> {
  const { date, start, end, note } = input;
  assertDateIsNear(scope, 'date', date);
  const { batch, previousPlan } = await getChangeableClass(scope, input);
  if (previousPlan.isCancelled) throw createError('CONFLICT', 'timetable.errors.cancelled');
  const time = { date, start, end };
  if (isEqual(time, previousPlan.time)) return storeClassPlan(scope, { ...previousPlan, note });
  const plan = { ...previousPlan, time, note, plannedAt: scope.now };
  await applyChange(scope, batch, { type: 'moved', previousPlan, plan });
}

export async function cancelClass(
  scope: WorkspaceScope,
  input: ClassParams & { note: string },
): Promise<void> {
  const { batch, previousPlan } = await getChangeableClass(scope, input);
  if (previousPlan.isCancelled) return;
  const plan = { ...previousPlan, isCancelled: true, note: input.note };
  await applyChange(scope, batch, { type: 'cancelled', previousPlan, plan });
}

export async function restoreClass(scope: WorkspaceScope, params: ClassParams): Promise<void> {
  const { batch, previousPlan } = await getChangeableClass(scope, params);
  if (!previousPlan.isCancelled) return;
  const plan = { ...previousPlan, isCancelled: false, note: '' };
  await applyChange(scope, batch, { type: 'restored', previousPlan, plan });
}
