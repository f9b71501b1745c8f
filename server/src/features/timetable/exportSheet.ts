import { getCollection } from '../../access';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { timetableEntryCollection } from './store';
import { getClassStatus } from './views';

async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const { translate } = scope;
  const documents = await getCollection(scope, timetableEntryCollection).find(
    {
      $or: [{ 'entry.kind': 'holiday' }, { 'entry.isCancelled': true }, { 'entry.plannedAt': { $ne: null } }],
    },
    { sort: { lastDate: 1 } },
  );
  const rows = documents.map(({ entry, batchId }) => ({ entry, batchId: batchId ?? '' }));
  for (const { entry, batchTitle } of await addBatchTitles(scope, rows)) {
    if (entry.kind === 'holiday') {
      const dates = [{ date: entry.firstDate }, { date: entry.lastDate }];
      const batches = batchTitle || translate('timetable.allBatches');
      yield [translate('timetable.holidays.holiday'), batches, ...dates, null, null, entry.name];
    } else if (entry.kind === 'class') {
      const status = getClassStatus(entry);
      if (status === 'weekly') continue;
      const { date, start, end } = entry.time;
      yield [translate(`timetable.statuses.${status}`), batchTitle, { date }, null, start, end, entry.note];
    }
  }
}

export function buildChangesSheet(scope: WorkspaceScope): Sheet {
  const columnKeys = [
    'timetable.export.change',
    'batches.batch',
    'timetable.date',
    'timetable.holidays.lastDate',
    'batches.starts',
    'batches.ends',
    'timetable.note',
  ] as const;
  return {
    name: scope.translate('timetable.export.sheet'),
    columns: columnKeys.map((key) => scope.translate(key)),
    rows: generateRows(scope),
  };
}
