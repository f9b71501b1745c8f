import { subMonths } from 'date-fns/subMonths';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { deleteLoadedFiles } from './deleteFiles';
import { fileCollection, type FileDocument } from './store';

const STUDENT_USE_KINDS = ['submission', 'doubt'];
const MAX_FILES_PER_DELETION = 1_000;

/** Matches the files that only submissions and doubts use. */
function buildOldUploadsFilter(scope: WorkspaceScope, ageMonths: number): Filter<FileDocument> {
  return {
    state: 'stored',
    'uses.kind': { $in: STUDENT_USE_KINDS },
    createdAt: { $lt: subMonths(scope.now, ageMonths) },
    uses: { $not: { $elemMatch: { kind: { $nin: STUDENT_USE_KINDS } } } },
  };
}

export async function measureOldUploads(scope: WorkspaceScope, ageMonths: number) {
  const [totals] = await getCollection(scope, fileCollection).aggregate<{
    fileCount: number;
    sizeBytes: number;
  }>([
    { $match: buildOldUploadsFilter(scope, ageMonths) },
    { $group: { _id: null, fileCount: { $sum: 1 }, sizeBytes: { $sum: '$sizeBytes' } } },
  ]);
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}

export async function deleteOldUploads(scope: WorkspaceScope, ageMonths: number) {
  const files = await getCollection(scope, fileCollection).find(buildOldUploadsFilter(scope, ageMonths), {
    fields: ['sizeBytes'],
    limit: MAX_FILES_PER_DELETION,
  });
  const sizeBytes = await deleteLoadedFiles(scope, files);
  return { fileCount: files.length, sizeBytes, hasMore: files.length === MAX_FILES_PER_DELETION };
}
