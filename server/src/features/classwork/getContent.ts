import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  type ContentDocument,
  type ContentSummaryDocument,
} from './store';

export interface ContentParams {
  batchId: string;
  contentId: string;
}

/** Filters by `batchId` too, because that is the id that the guard checked. It also returns a draft. */
export function getContent(
  scope: WorkspaceScope,
  { batchId, contentId }: ContentParams,
): Promise<ContentDocument> {
  return getCollection(scope, contentCollection).findOneOrThrow({ _id: contentId, batchId });
}

/** Throws a 404 error for a draft or a scheduled item. */
export function getPublishedContentSummary(
  scope: WorkspaceScope,
  { batchId, contentId }: ContentParams,
): Promise<ContentSummaryDocument> {
  return getCollection(scope, contentCollection).findOneOrThrow(
    { _id: contentId, batchId, state: 'published' },
    { fields: CONTENT_SUMMARY_FIELDS },
  );
}
