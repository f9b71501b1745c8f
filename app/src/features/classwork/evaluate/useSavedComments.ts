import { useApiQuery } from '../../../api';
import { isRefreshingCache } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useWorkspace } from '../../../session';

const STARTING_COMMENT_NAMES = ['praise', 'steps', 'calculation', 'incomplete'] as const;

/** `comments` are the tutor's reusable ones, or a starting set until they change it. It is undefined while loading. */
export function useSavedComments() {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const query = useApiQuery('submissions.getComments', { workspaceId });
  const startingComments = STARTING_COMMENT_NAMES.map((name) => t(`submissions.startingComments.${name}`));
  return {
    comments: query.data && (query.data.comments ?? startingComments),
    isRefreshing: isRefreshingCache(query),
  };
}
