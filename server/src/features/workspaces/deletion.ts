import { getCollection, workspaceCollection, type WorkspaceDocument } from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import { defineGlobalCollection, type BaseDocument } from '../../db';
import { createFieldError, createForbiddenError } from '../../errors';
import { defineErasureJob } from '../../jobs/defineErasureJob';
import { resetSubscriptions, type Channel } from '../../realtime';
import type { Scope, StaffScope } from '../../scope';
import { batchCollection } from '../batches';
import { normalizeName } from '../students';

/** A workspace that awaits erasure. `_id` is the workspace's id. */
interface DeletedWorkspaceDocument extends BaseDocument {
  workspace: WorkspaceDocument;
  deletedAt: Date;
}

export const deletedWorkspaceCollection = defineGlobalCollection<DeletedWorkspaceDocument>(
  'deletedWorkspaces',
  [{ key: { deletedAt: 1 } }],
);

/** Every request, link and job loads the workspace first, so moving its document away ends them all at once. */
export async function deleteWorkspace(scope: StaffScope, confirmedName: string): Promise<void> {
  const { workspace } = scope;
  if (normalizeName(confirmedName) !== normalizeName(workspace.name))
    throw createFieldError('confirmedName', 'workspaces.wrongName');
  const deletedCount = await getCollection(scope, workspaceCollection).deleteOne({ ownerId: scope.userId });
  if (deletedCount === 0) throw createForbiddenError();
  await getUnscopedCollection(scope, deletedWorkspaceCollection).insertOne({
    _id: workspace._id,
    workspace,
    deletedAt: scope.now,
  });

  const batches = await getCollection(scope, batchCollection).find({ archived: false }, { fields: ['_id'] });
  resetSubscriptions(scope, [`staff:${workspace._id}`, ...batches.map(({ _id }): Channel => `batch:${_id}`)]);
}

async function eraseWorkspace(scope: Scope, { workspace }: DeletedWorkspaceDocument): Promise<void> {
  const { features, collections } = scope.runtime;
  for (const feature of features) await feature.eraseWorkspace?.(createWorkspaceScope(scope, workspace));
  for (const definition of collections.filter(({ isTenant }) => isTenant))
    await getUnscopedCollection(scope, definition).deleteMany({ workspaceId: workspace._id });
}

export const eraseWorkspacesJob = defineErasureJob(
  'erase-workspaces',
  deletedWorkspaceCollection,
  eraseWorkspace,
);
