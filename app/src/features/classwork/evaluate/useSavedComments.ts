import { useApiQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useWorkspace } from '../../../session';

const STARTING_COMMENT_NAMES = ['praise', 'steps', 'calculation', 'incomplete'] as const;

/** The tutor's reusable comments, or a starting set until they change it. Undefined while loading. */
export function useSavedComments(): string[] | undefined {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { data } = useApiQuery('submissions.getComments', { workspaceId });
  return (
    data && (data.comments ?? STARTING_COMMENT_NAMES.map((name) => t(`submissions.startingComments.${name}`)))
  );
}
