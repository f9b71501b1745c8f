import { formatBatchTitle } from '@tuition/core/batches';
import {
  areSimultaneous,
  buildDateRange,
  getWeekRange,
  haveSameTeacher,
  type ClassPlan,
  type ClassTime,
} from '@tuition/core/timetable';
import { groupBy } from 'es-toolkit';
import { getCollection, memberCollection } from '../../access';
import type { StaffScope } from '../../scope';
import { findRunningBatches, loadTimetable } from './readTimetable';

type Teachers = { batchIds: string[] }[];
type BatchTime = Pick<ClassPlan, 'batchId' | 'time'>;

function loadBatchesAndTeachers(scope: StaffScope) {
  return Promise.all([
    findRunningBatches(scope, scope.member),
    scope.workspace.usage.teamMembers > 0
      ? getCollection(scope, memberCollection).find({ role: 'teacher' }, { fields: ['batchIds'] })
      : [],
  ]);
}

function areClashing(teachers: Teachers, first: BatchTime, second: BatchTime): boolean {
  return (
    first.batchId !== second.batchId &&
    areSimultaneous(first.time, second.time) &&
    haveSameTeacher(teachers, first.batchId, second.batchId)
  );
}

export async function getWeekWithClashes(scope: StaffScope, date: string) {
  const [batches, teachers] = await loadBatchesAndTeachers(scope);
  const { classes, runningClasses, holidays } = await loadTimetable(scope, batches, getWeekRange(date));
  const classesByDate = groupBy(runningClasses, ({ time }) => time.date);
  return {
    holidays,
    classes: classes.map((details) => {
      const candidates = details.isCancelled ? [] : (classesByDate[details.time.date] ?? []);
      const clash = candidates.find((other) => areClashing(teachers, details, other));
      return { ...details, clashingBatchTitle: clash?.batchTitle ?? null };
    }),
  };
}

export async function listClashes(scope: StaffScope, batchId: string, time: ClassTime) {
  const [batches, teachers] = await loadBatchesAndTeachers(scope);
  const { runningClasses } = await loadTimetable(scope, batches, buildDateRange(time.date, 1));
  return runningClasses.filter((other) => areClashing(teachers, { batchId, time }, other));
}

/** A new batch has no id and no teacher, so the owner teaches it. */
export async function listTeacherSchedules(scope: StaffScope, batchId = '') {
  const [batches, teachers] = await loadBatchesAndTeachers(scope);
  return batches
    .filter(({ _id }) => _id !== batchId && haveSameTeacher(teachers, batchId, _id))
    .map((batch) => ({ id: batch._id, title: formatBatchTitle(batch), schedule: batch.schedule }));
}
