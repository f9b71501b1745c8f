import { canAccessBatch } from '@tuition/core/access';
import { addDaysToDate } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { countDays, type Holiday } from '@tuition/core/timetable';
import { partition, sortBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createNotFoundError } from '../../errors';
import { publishChange, type Channel } from '../../realtime';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { findBatchDefinitions, findBatches, listRunningBatches } from '../batches';
import { queueNotification } from '../notifications';
import { assertDateIsNear, MAX_DAYS_FROM_TODAY } from './changeClass';
import { timetableEntryCollection } from './store';
import { describeHoliday } from './views';

/** Lists the holidays of the member's batches: those ahead, then those of the past year, nearest first. */
export async function listHolidays(scope: StaffScope) {
  const documents = await getCollection(scope, timetableEntryCollection).find({
    lastDate: { $gte: addDaysToDate(scope.today, -MAX_DAYS_FROM_TODAY) },
    'entry.kind': 'holiday',
  });
  const entries = documents
    .map(({ entry }) => entry)
    .filter((entry) => entry.kind === 'holiday')
    .filter(({ batchId }) => batchId === null || canAccessBatch(scope.member, batchId));
  const batchIds = entries.flatMap(({ batchId }) => batchId ?? []);
  const batches = await findBatchDefinitions(scope, batchIds);
  const holidays = entries.map((holiday) => describeHoliday(holiday, batches));
  const [upcoming, past] = partition(
    sortBy(holidays, ['firstDate']),
    ({ lastDate }) => lastDate >= scope.today,
  );
  return [...upcoming, ...past.toReversed()];
}

async function announceHoliday(
  scope: WorkspaceScope,
  holiday: Holiday,
  event: 'holidayAdded' | 'batchHolidayAdded' | 'holidayRemoved',
): Promise<void> {
  const { batchId, name, firstDate, lastDate } = holiday;
  const batches = await (batchId ? findBatches(scope, [batchId]) : listRunningBatches(scope));
  const channels = batches.map(({ _id }): Channel => `batch:${_id}`);
  publishChange(scope, channels, ['timetable', 'home']);
  if (lastDate < scope.today) return;

  const params = {
    name,
    batch: describeHoliday(holiday, batches).batchTitle ?? '',
    count: countDays(holiday),
    firstDate,
    lastDate,
  };
  await queueNotification(scope, {
    kind: 'timetable',
    audience: batchId ? { type: 'batch', batchId } : { type: 'workspace' },
    message: { key: `timetable.notifications.${event}`, params },
    path: `/timetable?date=${firstDate}`,
  });
}

export async function addHoliday(
  scope: WorkspaceScope,
  { name, batchId, firstDate, lastDate }: ApiInputs['timetable']['addHoliday'],
): Promise<Holiday> {
  assertDateIsNear(scope, 'firstDate', firstDate);
  const extent = { batchId, firstDate, lastDate };
  const holiday: Holiday = { kind: 'holiday', id: createId(), name, createdAt: scope.now, ...extent };
  await getCollection(scope, timetableEntryCollection).insertOne({
    _id: holiday.id,
    entry: holiday,
    ...extent,
  });
  await announceHoliday(scope, holiday, batchId ? 'batchHolidayAdded' : 'holidayAdded');
  return holiday;
}

export async function removeHoliday(scope: WorkspaceScope, holidayId: string): Promise<void> {
  const entries = getCollection(scope, timetableEntryCollection);
  const { entry } = await entries.findOneOrThrow({ _id: holidayId });
  if (entry.kind !== 'holiday') throw createNotFoundError();
  await entries.deleteOne({ _id: holidayId });
  await announceHoliday(scope, entry, 'holidayRemoved');
}
