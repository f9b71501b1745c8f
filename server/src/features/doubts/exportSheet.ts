import { getDateInZone } from '@tuition/core/common';
import { groupBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { findPage } from '../../db';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { addAuthorNames } from './addAuthorNames';
import { doubtCollection, replyCollection, type DoubtDocument, type PostDocument } from './store';

const DOUBTS_PER_PAGE = 1_000;
const COLUMNS = ['date', 'batch', 'type', 'author', 'text', 'status'] as const;

async function buildRows(scope: WorkspaceScope, storedDoubts: DoubtDocument[]): Promise<Cell[][]> {
  const { translate } = scope;
  const doubts = await addBatchTitles(scope, await addAuthorNames(scope, storedDoubts));
  const replies = await getCollection(scope, replyCollection).find(
    { doubtId: { $in: doubts.map(({ _id }) => _id) } },
    { sort: { doubtId: 1, createdAt: 1 } },
  );
  const repliesByDoubtId = groupBy(await addAuthorNames(scope, replies), ({ doubtId }) => doubtId);
  const doubtLabel = translate('doubts.doubt');
  const replyLabel = translate('doubts.export.reply');
  const toDateCell = ({ createdAt }: PostDocument) => ({
    date: getDateInZone(createdAt, scope.workspace.timeZone),
  });

  return doubts.flatMap((doubt) => [
    [
      toDateCell(doubt),
      doubt.batchTitle,
      doubtLabel,
      doubt.authorName,
      doubt.text,
      translate(`doubts.status.${doubt.status}`),
    ],
    ...(repliesByDoubtId[doubt._id] ?? []).map((reply) => [
      toDateCell(reply),
      doubt.batchTitle,
      replyLabel,
      reply.authorName,
      reply.text,
      null,
    ]),
  ]);
}

async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  let cursor: string | undefined;
  do {
    const page = await findPage(
      getCollection(scope, doubtCollection),
      { filter: {}, sortField: 'inboxRank', direction: 1 },
      { cursor, limit: DOUBTS_PER_PAGE },
    );
    yield* await buildRows(scope, page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function buildDoubtsSheet(scope: WorkspaceScope): Sheet {
  return {
    name: scope.translate('doubts.title'),
    columns: COLUMNS.map((column) => scope.translate(`doubts.export.${column}`)),
    rows: generateRows(scope),
  };
}
