import type { ApiInputs } from '@tuition/core/contract';
import { buildClassId, type ClassParams, type ClassPlan } from '@tuition/core/timetable';
import { getCollection } from '../../access';
import { createError } from '../../errors';
import { emitEvent } from '../../events';
import type { StaffScope } from '../../scope';
import { leaveTransaction } from '../../writes';
import { areEnrolled } from '../enrolments';
import { describeClass, getClass, storeClassPlan } from '../timetable';
import { attendanceCollection } from './store';

function assertCanSave(scope: StaffScope, plan: ClassPlan, seenVersion: number): void {
  if (plan.isCancelled) throw createError('CONFLICT', 'timetable.errors.cancelled');
  if (plan.time.date > scope.today) throw createError('CONFLICT', 'attendance.errors.futureClass');
  // A member's own saves never conflict: several can wait in the outbox with the same version.
  const { attendance } = plan;
  if (attendance && attendance.version !== seenVersion && attendance.takenBy !== scope.userId) {
    throw createError('CONFLICT', 'attendance.errors.savedByColleague');
  }
}

export async function saveAttendance(
  scope: StaffScope,
  input: ApiInputs['attendance']['save'],
): Promise<void> {
  const { batchId, classKey, presentIds, absentIds, version } = input;
  const [{ batch, plan }, areAllEnrolled] = await Promise.all([
    getClass(scope, input),
    // Any status is accepted, because a student may have left while the attendance waited in an outbox.
    areEnrolled(leaveTransaction(scope), batchId, [...presentIds, ...absentIds]),
  ]);
  assertCanSave(scope, plan, version);
  if (!areAllEnrolled) throw createError('BAD_REQUEST', 'attendance.errors.notInBatch');

  const { date, start } = plan.time;
  const { startsAt } = describeClass(scope, batch, plan);
  await getCollection(scope, attendanceCollection).updateOne(
    { _id: buildClassId(plan) },
    { $set: { batchId, classKey, date, start, startsAt, presentIds, absentIds } },
    { upsert: true },
  );
  await storeClassPlan(scope, {
    ...plan,
    attendance: {
      presentCount: presentIds.length,
      absentCount: absentIds.length,
      version: (plan.attendance?.version ?? 0) + 1,
      takenBy: scope.userId,
    },
  });
  await emitEvent(scope, 'progressChanged', { batchIds: [batchId] });
}

export async function deleteAttendance(scope: StaffScope, params: ClassParams): Promise<void> {
  const { plan } = await getClass(scope, params);
  if (!plan.attendance) return;
  await getCollection(scope, attendanceCollection).deleteOne({ _id: buildClassId(plan) });
  await storeClassPlan(scope, { ...plan, attendance: null });
  await emitEvent(scope, 'progressChanged', { batchIds: [plan.batchId] });
}
