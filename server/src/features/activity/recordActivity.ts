import { getCollection } from '../../access';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { activityCollection, type ActivityDocument } from './store';

export type ActivityEntry = Pick<ActivityDocument, 'category' | 'message' | 'studentId' | 'memberUserId'>;

/** Adds entries to the owner's log of changes to money, marks, students and roles. */
export async function recordActivity(scope: WorkspaceScope, entries: ActivityEntry[]): Promise<void> {
  await getCollection(scope, activityCollection).insertDeferred(
    entries.map((entry) => ({ ...entry, _id: createId(), actorId: scope.userId, at: scope.now })),
  );
}
