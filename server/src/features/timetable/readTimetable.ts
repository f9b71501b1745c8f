import { getWeekday } from '@tuition/core/common';
import {
  buildDateRange,
  getClassKeyDate,
  isDateInRange,
  isRemovedByHoliday,
  listClassPlans,
  type ClassParams,
  type ClassPlan,
  type DateRange,
  type TimetableEntry,
} from '@tuition/core/timetable';
import { difference } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { buildBatchAccessFilter, getCollection, type MemberDocument } from '../../access';
import { indexById } from '../../db';
import { createNotFoundError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { batchCollection, type BatchDocument } from '../batches';
import { timetableEntryCollection, type TimetableEntryDocument } from './store';
import { describeClass, describeHoliday, TIMETABLE_BATCH_FIELDS, type TimetableBatch } from './views';

export type ClassDetails = ReturnType<typeof describeClass>;

/** Matches the batches that are not archived: all of them, or those that `member` reaches. */
export function buildRunningBatchFilter(member?: MemberDocument) {
  return { archived: false, ...(member && buildBatchAccessFilter(member, '_id')) };
}

export function findRunningBatches(
  scope: WorkspaceScope,
  member?: MemberDocument,
): Promise<TimetableBatch[]> {
  return getCollection(scope, batchCollection).find(buildRunningBatchFilter(member), {
    fields: TIMETABLE_BATCH_FIELDS,
  });
}

/** A null `batchIds` stands for every batch. */
function buildEntryFilter(batchIds: string[] | null, range: DateRange) {
  return {
    lastDate: { $gte: range.firstDate },
    firstDate: { $lte: range.lastDate },
    ...(batchIds && { batchId: { $in: [null, ...batchIds] } }),
  };
}

async function findEntries(
  scope: WorkspaceScope,
  batchIds: string[] | null,
  range: DateRange,
): Promise<TimetableEntry[]> {
  const documents = await getCollection(scope, timetableEntryCollection).find(
    buildEntryFilter(batchIds, range),
    { fields: ['entry'] },
  );
  return documents.map(({ entry }) => entry);
}

function buildTimetable(
  scope: WorkspaceScope,
  batches: TimetableBatch[],
  entries: TimetableEntry[],
  range: DateRange,
) {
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

/** Reads `range` with one query. `classes` is in order of start, and includes the cancelled and moved-out ones. */
export async function loadTimetable(scope: WorkspaceScope, batches: TimetableBatch[], range: DateRange) {
  const batchIds = batches.map((batch) => batch._id);
  return buildTimetable(
    scope,
    batches,
    batches.length > 0 ? await findEntries(scope, batchIds, range) : [],
    range,
  );
}

/** Reads the caller's running batches that match `filter`, each with only the weekly slots of `date`. */
function findBatchesForDate(scope: StaffScope, date: string, filter: Filter<TimetableBatch>) {
  const slotsOfDate = { $filter: { input: '$schedule', cond: { $eq: ['$$this.day', getWeekday(date)] } } };
  return getCollection(scope, batchCollection).aggregate<TimetableBatch>([
    { $match: { $and: [buildRunningBatchFilter(scope.member), filter] } },
    { $sort: { _id: 1 } },
    {
      $project: {
        ...Object.fromEntries(TIMETABLE_BATCH_FIELDS.map((field) => [field, 1])),
        schedule: slotsOfDate,
      },
    },
  ]);
}

/** Lists the classes that take place on `date` in the batches that the caller reaches, in order of start. */
export async function listStaffClasses(scope: StaffScope, date: string): Promise<ClassDetails[]> {
  const range = buildDateRange(date, 1);
  const [scheduledBatches, entries] = await Promise.all([
    findBatchesForDate(scope, date, { 'schedule.day': getWeekday(date) }),
    findEntries(scope, null, range),
  ]);
  // An extra class, a move or an earlier schedule can put a class on a weekday that has no slot.
  const otherIds = difference(
    entries.flatMap(({ batchId }) => batchId ?? []),
    scheduledBatches.map(({ _id }) => _id),
  );
  const otherBatches =
    otherIds.length > 0 ? await findBatchesForDate(scope, date, { _id: { $in: otherIds } }) : [];
  return buildTimetable(scope, [...scheduledBatches, ...otherBatches], entries, range).runningClasses;
}

/** Lists the classes of `batches` that take place on `dayCount` days from today, in order of start. */
export async function listClasses(
  scope: WorkspaceScope,
  batches: TimetableBatch[],
  dayCount: number,
): Promise<ClassDetails[]> {
  return (await loadTimetable(scope, batches, buildDateRange(scope.today, dayCount))).runningClasses;
}

/** Reads a class and its batch in one round trip, even when it is cancelled or on a holiday, or throws 404. */
export async function getClass(
  scope: WorkspaceScope,
  { batchId, classKey }: ClassParams,
): Promise<{ batch: BatchDocument; plan: ClassPlan }> {
  const range = buildDateRange(getClassKeyDate(classKey), 1);
  const pipeline = [{ $match: { workspaceId: scope.workspace._id, ...buildEntryFilter([batchId], range) } }];
  const [batch] = await getCollection(scope, batchCollection).aggregate<
    BatchDocument & { entryDocuments: TimetableEntryDocument[] }
  >([
    { $match: { _id: batchId } },
    { $lookup: { from: timetableEntryCollection.name, as: 'entryDocuments', pipeline } },
  ]);
  if (!batch) throw createNotFoundError();
  const entries = batch.entryDocuments.map(({ entry }) => entry);
  const plan = listClassPlans([batch], entries, range, scope.workspace.timeZone).find(
    (candidate) => candidate.classKey === classKey,
  );
  if (!plan) throw createNotFoundError();
  return { batch, plan };
}
