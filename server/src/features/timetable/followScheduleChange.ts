import { formatBatchTitle, type Slot } from '@tuition/core/batches';
import { getDateInZone, getInstantInZone } from '@tuition/core/common';
import {
  buildClassId,
  buildWeeklyPlan,
  findSuccessorSlot,
  isMoved,
  type ClassPlan,
  type ClassTime,
} from '@tuition/core/timetable';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { publishChange } from '../../realtime';
import type { DomainEvents, WorkspaceScope } from '../../scope';
import { getBatch } from '../batches';
import { queueNotification } from '../notifications';
import { timetableEntryCollection } from './store';
import { buildExtraPlan, storeClassPlan } from './storeClassPlan';

type ScheduleChange = DomainEvents['batchScheduleChanged'];

/** Returns `plan` under the slot that succeeds its own. Without one, only a moved class survives, as an extra. */
function buildSuccessorPlan(
  scope: WorkspaceScope,
  plan: ClassPlan,
  { date }: ClassTime,
  slot: Slot | undefined,
): ClassPlan | null {
  const { batchId, time, plannedAt, isCancelled, note } = plan;
  const weeklyPlan = slot && buildWeeklyPlan(batchId, { date, start: slot.start, end: slot.end });
  if (!isMoved(plan)) return weeklyPlan ? { ...weeklyPlan, isCancelled, note } : null;
  return { ...(weeklyPlan ?? buildExtraPlan(scope, batchId, time)), time, plannedAt, isCancelled, note };
}

/** Keeps the cancellations and moves that students were told about. */
async function carryOverClassChanges(scope: WorkspaceScope, change: ScheduleChange): Promise<void> {
  const entries = getCollection(scope, timetableEntryCollection);
  const documents = await entries.find({ batchId: change.batchId, lastDate: { $gte: scope.today } });
  const plans = documents.map(({ entry }) => entry).filter((entry) => entry.kind === 'class');
  const heldKeys = new Set(plans.filter((plan) => plan.attendance).map((plan) => plan.classKey));

  for (const plan of plans) {
    const { weeklyTime } = plan;
    if (!weeklyTime || plan.attendance) continue;
    if (getInstantInZone(weeklyTime.date, weeklyTime.start, scope.workspace.timeZone) < scope.now) continue;
    const slot = findSuccessorSlot(weeklyTime, change.previousSchedule, change.schedule);
    const successor = buildSuccessorPlan(scope, plan, weeklyTime, slot);
    await entries.deleteOne({ _id: buildClassId(plan) });
    if (successor && !heldKeys.has(successor.classKey)) await storeClassPlan(scope, successor);
  }
}

/** Applies a new weekly schedule to the classes that have not started, and tells the students. */
export async function followScheduleChange(scope: WorkspaceScope, change: ScheduleChange): Promise<void> {
  const { batchId, previousSchedule } = change;
  const batch = await getBatch(scope, batchId);
  await getCollection(scope, timetableEntryCollection).insertOne({
    _id: createId(),
    batchId,
    firstDate: getDateInZone(batch.createdAt, scope.workspace.timeZone),
    lastDate: scope.today,
    entry: { kind: 'pastSchedule', batchId, schedule: previousSchedule, replacedAt: scope.now },
  });
  await carryOverClassChanges(scope, change);
  await queueNotification(scope, {
    kind: 'timetable',
    audience: { type: 'batch', batchId },
    message: { key: 'timetable.notifications.scheduleChanged', params: { batch: formatBatchTitle(batch) } },
    path: '/timetable',
  });
  publishChange(scope, [`batch:${batchId}`], ['timetable']);
}
