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
import { buildBatchAccessFilter, getCollection, type MemberDocument } from '../../access';
import { indexById } from '../../db';
import { createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { batchCollection, type BatchDocument } from '../batches';
import { timetableEntryCollection, type TimetableEntryDocument } from './store';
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

function buildEntryFilter(batchIds: string[], range: DateRange) {
  return {
    lastDate: { $gte: range.firstDate },
    firstDate: { $lte: range.lastDate },
    batchId: { $in: [null, ...batchIds] },
  };
}

async function findEntries(
  scope: WorkspaceScope,
  batches: TimetableBatch[],
  range: DateRange,
): Promise<TimetableEntry[]> {
  const batchIds = batches.map((batch) => batch._id);
  const documents = await getCollection(scope, timetableEntryCollection).find(
    buildEntryFilter(batchIds, range),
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
