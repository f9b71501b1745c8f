import { formatBatchTitle } from '@tuition/core/batches';
import {
  areSimultaneous,
  getWeekRange,
  haveSameTeacher,
  type ClassPlan,
  type ClassTime,
} from '@tuition/core/timetable';
import { groupBy } from 'es-toolkit';
import { getCollection, memberCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { countSeats, listRunningBatches } from '../batches';
import { listStaffClasses, loadStaffTimetable } from './readTimetable';

type Teachers = { batchIds: string[] }[];
type BatchTime = Pick<ClassPlan, 'batchId' | 'time'>;

async function findTeachers(scope: StaffScope): Promise<Teachers> {
  if (scope.workspace.usage.teamMembers === 0) return [];
  return getCollection(scope, memberCollection).find({ role: 'teacher' }, { fields: ['batchIds'] });
}

function areClashing(teachers: Teachers, first: BatchTime, second: BatchTime): boolean {
  return (
    first.batchId !== second.batchId &&
    areSimultaneous(first.time, second.time) &&
    haveSameTeacher(teachers, first.batchId, second.batchId)
  );
}

export async function getWeekWithClashes(scope: StaffScope, date: string) {
  const [{ classes, runningClasses, holidays }, teachers, seatCounts] = await Promise.all([
    loadStaffTimetable(scope, getWeekRange(date)),
    findTeachers(scope),
    countSeats(scope),
  ]);
  const classesByDate = groupBy(runningClasses, ({ time }) => time.date);
  return {
    holidays,
    classes: classes.map((details) => {
      const candidates = details.isCancelled ? [] : (classesByDate[details.time.date] ?? []);
      const clash = candidates.find((other) => areClashing(teachers, details, other));
      const studentCount = seatCounts.activeCountsByBatchId.get(details.batchId) ?? 0;
      return { ...details, studentCount, clashingBatchTitle: clash?.batchTitle ?? null };
    }),
  };
}

export async function listClashes(scope: StaffScope, batchId: string, time: ClassTime) {
  const [classes, teachers] = await Promise.all([listStaffClasses(scope, time.date), findTeachers(scope)]);
  return classes.filter((other) => areClashing(teachers, { batchId, time }, other));
}

/** A new batch has no id and no teacher, so the owner teaches it. */
export async function listTeacherSchedules(scope: StaffScope, batchId = '') {
  const [batches, teachers] = await Promise.all([
    listRunningBatches(scope, scope.member),
    findTeachers(scope),
  ]);
  return batches
    .filter(({ _id }) => _id !== batchId && haveSameTeacher(teachers, batchId, _id))
    .map((batch) => ({ id: batch._id, title: formatBatchTitle(batch), schedule: batch.schedule }));
}
