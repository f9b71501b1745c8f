import {
  buildDateRange,
  getClassKeyDate,
  isDateInRange,
  isRemovedByHoliday,
  listClassPlans,
  type ClassPlan,
  type DateRange,
  type TimetableEntry,
} from '@tuition/core/timetable';
import { buildBatchAccessFilter, getCollection, type MemberDocument } from '../../access';
import { indexById } from '../../db';
import { createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import { timetableEntryCollection } from './store';
import { describeClass, describeHoliday, TIMETABLE_BATCH_FIELDS, type TimetableBatch } from './views';

export type ClassDetails = ReturnType<typeof describeClass>;

/** Reads the batches that are not archived: all of them, or those that `member` reaches. */
export function findRunningBatches(
  scope: WorkspaceScope,
  member?: MemberDocument,
): Promise<TimetableBatch[]> {
  return getCollection(scope, batchCollection).find(
    { archived: false, ...(member && buildBatchAccessFilter(member, '_id')) },
    { fields: TIMETABLE_BATCH_FIELDS },
  );
}

async function findEntries(
  scope: WorkspaceScope,
  batches: TimetableBatch[],
  range: DateRange,
): Promise<TimetableEntry[]> {
  const documents = await getCollection(scope, timetableEntryCollection).find(
    {
      lastDate: { $gte: range.firstDate },
      firstDate: { $lte: range.lastDate },
      batchId: { $in: [null, ...batches.map((batch) => batch._id)] },
    },
    { fields: ['entry'] },
  );
  return documents.map(({ entry }) => entry);
}

/** Reads `range` with one query. `classes` is in order of start, and includes the cancelled and moved-out ones. */
export async function loadTimetable(scope: WorkspaceScope, batches: TimetableBatch[], range: DateRange) {
  const entries = batches.length > 0 ? await findEntries(scope, batches, range) : [];
  const holidays = entries.filter((entry) => entry.kind === 'holiday');
  const batchesById = indexById(batches);
  const classes = listClassPlans(batches, entries, range, scope.workspace.timeZone)
    .filter((plan) => !isRemovedByHoliday(plan, holidays))
    .flatMap((plan) => {
      const batch = batchesById.get(plan.batchId);
      return batch ? [describeClass(scope, batch, plan)] : [];
    })
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
  return {
    classes,
    /** The classes that take place in `range`. */
    runningClasses: classes.filter(
      ({ isCancelled, time }) => !isCancelled && isDateInRange(time.date, range),
    ),
    holidays: holidays.map((holiday) => describeHoliday(holiday, batches)),
  };
}

/** Lists the classes of `batches` that take place on `dayCount` days from today, in order of start. */
export async function listClasses(
  scope: WorkspaceScope,
  batches: TimetableBatch[],
  dayCount: number,
): Promise<ClassDetails[]> {
  return (await loadTimetable(scope, batches, buildDateRange(scope.today, dayCount))).runningClasses;
}

/** Finds a class even when it is cancelled or falls on a holiday. Throws a 404 error when there is none. */
export async function getClassPlan(
  scope: WorkspaceScope,
  batch: TimetableBatch,
  classKey: string,
): Promise<ClassPlan> {
  const range = buildDateRange(getClassKeyDate(classKey), 1);
  const entries = await findEntries(scope, [batch], range);
  const plan = listClassPlans([batch], entries, range, scope.workspace.timeZone).find(
    (candidate) => candidate.classKey === classKey,
  );
  if (!plan) throw createNotFoundError();
  return plan;
}
