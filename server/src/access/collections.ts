import type { CollectionDefinition, TenantDocument } from '../db';
import { ScopedCollection } from '../db/ScopedCollection';
import type { WorkspaceScope } from '../scope';
import type { MemberDocument } from './store';

/** Returns a collection that reads and writes only the documents of the scope's workspace. */
export function getCollection<Stored extends TenantDocument>(
  scope: WorkspaceScope,
  definition: CollectionDefinition<Stored>,
): ScopedCollection<Stored, 'workspaceId'> {
  return new ScopedCollection(
    scope.runtime.database.collection<Stored>(definition.name),
    { workspaceId: scope.workspace._id },
    scope,
  );
}

/** Returns the filter that limits a list across batches to those that `member` may see. */
export function buildBatchAccessFilter(
  member: MemberDocument,
  field = 'batchId',
): Record<string, { $in: string[] }> {
  return member.role === 'teacher' ? { [field]: { $in: member.batchIds } } : {};
}
