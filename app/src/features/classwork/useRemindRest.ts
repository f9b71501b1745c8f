import { useApiWrite, type RouteInput } from '../../api';
import { useTranslate } from '../../i18n';
import { useFeedback } from '../../ui';

/** Returns a function that reminds the students who have not submitted, and reports how many it reached. */
export function useRemindRest(params: RouteInput<'submissions.remind'>): () => Promise<void> {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const sendReminder = useApiWrite('submissions.remind');
  return async () => {
    const { remindedCount: count, withoutLoginCount } = await sendReminder(params);
    const key = withoutLoginCount > 0 ? 'submissions.remindedSome' : 'submissions.reminded';
    showToast(t(key, { count, withoutLoginCount }));
  };
}
