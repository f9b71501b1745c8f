import { getDateInZone } from '@tuition/core/common';
import type { MessageKey } from '@tuition/core/i18n';
import { getCollection } from '../../access';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { getBatchDefinitions } from '../batches';
import { announcementCollection } from './store';
import { toAnnouncement } from './views';

const COLUMN_KEYS: MessageKey[] = [
  'announcements.export.date',
  'announcements.export.audience',
  'announcements.titleLabel',
  'announcements.bodyLabel',
  'announcements.export.readCount',
];

async function* generateRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const batches = await getBatchDefinitions(scope);
  for await (const stored of getCollection(scope, announcementCollection).iterate(
    {},
    { sort: { sentAt: 1 } },
  )) {
    const { sentAt, batchTitle, title, body, readCount } = toAnnouncement(stored, batches);
    const audience = batchTitle ?? scope.translate('announcements.allStudents');
    yield [{ date: getDateInZone(sentAt, scope.workspace.timeZone) }, audience, title, body, readCount];
  }
}

export function buildAnnouncementsSheet(scope: WorkspaceScope): Sheet {
  return {
    name: scope.translate('announcements.title'),
    columns: COLUMN_KEYS.map((key) => scope.translate(key)),
    rows: generateRows(scope),
  };
}
