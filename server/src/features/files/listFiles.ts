import type { PageRequest } from '@tuition/core/common';
import type { FileListView } from '@tuition/core/files';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import type { Filter } from 'mongodb';
import { buildBatchAccessFilter, getCollection } from '../../access';
import { findPage } from '../../db';
import type { StaffScope } from '../../scope';
import { findBatchTitle, getBatchDefinitions } from '../batches';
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
  const batches = await getBatchDefinitions(scope);
  return {
    items: files.map((file) => ({
      ...toFileReference(file),
      createdAt: file.createdAt,
      uses: file.uses
        .filter((use) => canReadAsStaff(scope, use))
        .map(({ kind, label, batchId }) => ({
          kind,
          label,
          batchTitle: findBatchTitle(batches, batchId),
        })),
      canDelete: canDeleteFile(scope, file),
    })),
    nextCursor: page.nextCursor,
    usedBytes: scope.workspace.usage.storageBytes,
    quotaBytes: PLAN_LIMITS[scope.workspace.plan].storageBytes,
  };
}
