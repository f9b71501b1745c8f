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
import { getCollection } from '../../access';
import { indexById } from '../../db';
import { createNotFoundError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { getRequestedBatch, listRunningBatches, type BatchDefinition, type BatchDocument } from '../batches';
import { BATCH_ENTRIES_INDEX_KEY, timetableEntryCollection } from './store';
import { describeClass, describeHoliday } from './views';

export type ClassDetails = ReturnType<typeof describeClass>;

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
  // A plan that was cached for a recent date would read the later entries of every batch.
  const indexKey = batchIds && range.lastDate < scope.today ? BATCH_ENTRIES_INDEX_KEY : undefined;
  const documents = await getCollection(scope, timetableEntryCollection).aggregate<{ entry: TimetableEntry }>(
    [{ $match: buildEntryFilter(batchIds, range) }, { $project: { _id: 0, entry: 1 } }],
    { indexKey },
  );
  return documents.map(({ entry }) => entry);
}

function buildTimetable(
  scope: WorkspaceScope,
  batches: BatchDefinition[],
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
export async function loadTimetable(scope: WorkspaceScope, batches: BatchDefinition[], range: DateRange) {
  const batchIds = batches.map((batch) => batch._id);
  return buildTimetable(
    scope,
    batches,
    batches.length > 0 ? await findEntries(scope, batchIds, range) : [],
    range,
  );
}

/** Reads `range` for the running batches that the caller reaches. */
export async function loadStaffTimetable(scope: StaffScope, range: DateRange) {
  const [batches, entries] = await Promise.all([
    listRunningBatches(scope, scope.member),
    findEntries(scope, null, range),
  ]);
  const batchIds = new Set(batches.map(({ _id }) => _id));
  const visibleEntries = entries.filter(({ batchId }) => batchId === null || batchIds.has(batchId));
  return buildTimetable(scope, batches, visibleEntries, range);
}

/** Lists the classes that take place on `date` in the batches that the caller reaches, in order of start. */
export async function listStaffClasses(scope: StaffScope, date: string): Promise<ClassDetails[]> {
  return (await loadStaffTimetable(scope, buildDateRange(date, 1))).runningClasses;
}

/** Lists the classes of `batches` that take place on `dayCount` days from today, in order of start. */
export async function listClasses(
  scope: WorkspaceScope,
  batches: BatchDefinition[],
  dayCount: number,
): Promise<ClassDetails[]> {
  return (await loadTimetable(scope, batches, buildDateRange(scope.today, dayCount))).runningClasses;
}

/** Reads a class of the request's batch, even when it is cancelled or on a holiday, or throws a 404 error. */
export async function getClass(
  scope: WorkspaceScope,
  { batchId, classKey }: ClassParams,
): Promise<{ batch: BatchDocument; plan: ClassPlan }> {
  const range = buildDateRange(getClassKeyDate(classKey), 1);
  const batch = getRequestedBatch(scope);
  const entries = await findEntries(scope, [batchId], range);
  const plan = listClassPlans([batch], entries, range, scope.workspace.timeZone).find(
    (candidate) => candidate.classKey === classKey,
  );
  if (!plan) throw createNotFoundError();
  return { batch, plan };
}
