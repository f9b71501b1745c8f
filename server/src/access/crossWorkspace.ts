/** The only way past workspace scoping: for sign-in, join lookup, a student's home, jobs and webhooks. */
import { DEFAULT_REQUEST_TIMEOUT_MS, getDateAtOffset, getUtcOffsetMinutes } from '@tuition/core/common';
import { english } from '@tuition/core/i18n';
import type { Filter } from 'mongodb';
import type { BaseDocument, CollectionDefinition, TenantDocument } from '../db';
import { createReadBatcher } from '../db/ReadBatcher';
import { ScopedCollection } from '../db/ScopedCollection';
import type { Runtime, Scope, WorkspaceScope } from '../scope';
import { workspaceCollection, type WorkspaceDocument } from './store';

const WORKSPACE_STEP_TIMEOUT_MS = 120_000;

export function createScope(runtime: Runtime, timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS): Scope {
  return {
    runtime,
    now: runtime.services.clock.now(),
    deadline: performance.now() + timeoutMs,
    readBatcher: createReadBatcher(runtime.database),
    language: english,
    translate: english.translate,
  };
}

export function getUnscopedCollection<Stored extends BaseDocument>(
  scope: Scope,
  definition: Pick<CollectionDefinition<Stored>, 'name' | 'documentType'>,
): ScopedCollection<Stored> {
  return new ScopedCollection<Stored>(scope.runtime.database.collection<Stored>(definition.name), {}, scope);
}

export function createWorkspaceScope(
  scope: Scope & { userId?: string | null },
  workspace: WorkspaceDocument,
): WorkspaceScope {
  const utcOffsetMinutes = getUtcOffsetMinutes(scope.now, workspace.timeZone);
  const today = getDateAtOffset(scope.now, utcOffsetMinutes);
  return { ...scope, workspace, today, utcOffsetMinutes, userId: scope.userId ?? null };
}

/** Enters a workspace without an access check. Throws a 404 error when it does not exist. */
export async function loadWorkspaceScope(scope: Scope, workspaceId: string): Promise<WorkspaceScope> {
  const workspace = await getUnscopedCollection(scope, workspaceCollection).findOneOrThrow({
    _id: workspaceId,
  });
  return createWorkspaceScope(scope, workspace);
}

/** Reads the documents of any workspace that match `filter`, each with its workspace. A deleted workspace has none. */
export function findWithWorkspace<Stored extends TenantDocument>(
  scope: Scope,
  definition: CollectionDefinition<Stored>,
  filter: Filter<NoInfer<Stored>>,
): Promise<(Stored & { workspace: WorkspaceDocument })[]> {
  return getUnscopedCollection(scope, definition).aggregate([
    { $match: filter },
    {
      $lookup: {
        from: workspaceCollection.name,
        localField: 'workspaceId',
        foreignField: '_id',
        as: 'workspace',
      },
    },
    { $unwind: '$workspace' },
  ]);
}

/** Runs a job's `step` in each workspace with a new deadline. A failure in one does not skip the others. */
export async function runInEachWorkspace(
  runtime: Runtime,
  workspaceIds: Iterable<string>,
  step: (scope: WorkspaceScope) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const workspaceId of new Set(workspaceIds)) {
    try {
      const scope = createScope(runtime, WORKSPACE_STEP_TIMEOUT_MS);
      const workspace = await getUnscopedCollection(scope, workspaceCollection).findOne({ _id: workspaceId });
      if (workspace) await step(createWorkspaceScope(scope, workspace));
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0)
    throw new AggregateError(failures, `Job step failed in ${failures.length} workspaces`);
}
