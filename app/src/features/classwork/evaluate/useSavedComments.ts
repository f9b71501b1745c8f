import { useApiQuery, type RouteOutput } from '../../../api';
import { useAssertUnchanged } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useWorkspace } from '../../../session';

const STARTING_COMMENT_NAMES = ['praise', 'steps', 'calculation', 'incomplete'] as const;

/** `comments` are the tutor's reusable ones, or a starting set until they change it. It is undefined while loading. */
export function useSavedComments() {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const query = useApiQuery('submissions.getComments', { workspaceId });
  const startingComments = STARTING_COMMENT_NAMES.map((name) => t(`submissions.startingComments.${name}`));
  const selectComments = ({ comments }: RouteOutput<'submissions.getComments'>) =>
    comments ?? startingComments;
  const assertUnchanged = useAssertUnchanged('submissions.getComments', { workspaceId }, selectComments);
  return { comments: query.data && selectComments(query.data), assertUnchanged };
}
