import { formatBatchTitle } from '@tuition/core/batches';
import type { PageRequest } from '@tuition/core/common';
import type { FileListView } from '@tuition/core/files';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import { uniq } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findPage } from '../../db';
import type { StaffScope } from '../../scope';
import { batchCollection } from '../batches';
import { canDeleteFile, canReadAsStaff, canReadFile } from './fileAccess';
import { fileCollection, toFileReference, type FileDocument } from './store';

function buildListFilter({ member, userId }: StaffScope, view: FileListView): Filter<FileDocument> {
  return {
    state: 'stored',
    $or: [{ 'uses.0': { $exists: true } }, { uploadedBy: userId }],
    ...buildBatchAccessFilter(member, 'uses.batchId'),
    ...(view !== 'newest' && view !== 'largest' && { 'uses.kind': view }),
  };
}

async function getBatchTitles(scope: StaffScope, files: FileDocument[]): Promise<Map<string | null, string>> {
  const batchIds = uniq(files.flatMap((file) => file.uses.flatMap((use) => use.batchId ?? [])));
  const batches = await getCollection(scope, batchCollection).find(
    { _id: { $in: batchIds } },
    { fields: ['subject', 'grade', 'name'] },
  );
  return new Map(batches.map((batch) => [batch._id, formatBatchTitle(batch)]));
}

export async function listFiles(scope: StaffScope, request: PageRequest & { view: FileListView }) {
  const page = await findPage(
    getCollection(scope, fileCollection),
    {
      filter: buildListFilter(scope, request.view),
      sortField: request.view === 'largest' ? 'sizeBytes' : 'createdAt',
      direction: -1,
    },
    request,
  );
  const files = page.items.filter((file) => canReadFile(scope, file));
  const titlesByBatchId = await getBatchTitles(scope, files);
  return {
    items: files.map((file) => ({
      ...toFileReference(file),
      createdAt: file.createdAt,
      uses: file.uses
        .filter((use) => canReadAsStaff(scope, use))
        .map(({ kind, label, batchId }) => ({
          kind,
          label,
          batchTitle: titlesByBatchId.get(batchId) ?? null,
        })),
      canDelete: canDeleteFile(scope, file),
    })),
    nextCursor: page.nextCursor,
    usedBytes: scope.workspace.usage.storageBytes,
    quotaBytes: PLAN_LIMITS[scope.workspace.plan].storageBytes,
  };
}
