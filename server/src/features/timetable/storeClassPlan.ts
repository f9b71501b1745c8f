import { getInstantInZone } from '@tuition/core/common';
import {
  buildClassId,
  buildWeeklyPlan,
  getClassKeyDate,
  type ClassPlan,
  type ClassTime,
} from '@tuition/core/timetable';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { timetableEntryCollection } from './store';

export function buildExtraPlan(scope: WorkspaceScope, batchId: string, time: ClassTime): ClassPlan {
  return {
    ...buildWeeklyPlan(batchId, time),
    classKey: `${time.date}_${createId()}`,
    weeklyTime: null,
    plannedAt: scope.now,
  };
}

export async function storeClassPlan(scope: WorkspaceScope, plan: ClassPlan): Promise<void> {
  const { date, start } = plan.time;
  const keyDate = getClassKeyDate(plan.classKey);
  const [firstDate, lastDate] = date < keyDate ? [date, keyDate] : [keyDate, date];
  const startsAt = getInstantInZone(date, start, scope.workspace.timeZone);
  await getCollection(scope, timetableEntryCollection).updateOne(
    { _id: buildClassId(plan) },
    {
      $set: { batchId: plan.batchId, firstDate, lastDate, entry: plan, ...(plan.plannedAt && { startsAt }) },
    },
    { upsert: true },
  );
  publishChange(scope, [`batch:${plan.batchId}`], ['timetable', 'attendance', 'home']);
}
