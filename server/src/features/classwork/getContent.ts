import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { contentCollection, type ContentDocument } from './store';

/** Filters by `batchId` too, because that is the id that the guard checked. */
export function getContent(
  scope: WorkspaceScope,
  { batchId, contentId }: { batchId: string; contentId: string },
): Promise<ContentDocument> {
  return getCollection(scope, contentCollection).findOneOrThrow({ _id: contentId, batchId });
}
