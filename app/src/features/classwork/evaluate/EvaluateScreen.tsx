import FileText from 'lucide-react-native/icons/file-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useApiQuery, usePreloadQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { joinDetails, QueryView, Screen } from '../../../ui';
import { usePrefetchFiles } from '../../files';
import { EvaluationForm } from './EvaluationForm';

/** Loads a submission and its pages in the background, so that "Save and next" shows them at once. */
function SubmissionPrefetcher({ params }: ScreenProps<'Evaluate'>) {
  const { data: submission } = useApiQuery('submissions.get', params);
  usePrefetchFiles(params.workspaceId, submission?.files ?? []);
  return null;
}

export default function EvaluateScreen({ params }: ScreenProps<'Evaluate'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery('submissions.get', params);
  const { workspaceId, batchId, contentId } = params;
  usePreloadQuery('submissions.getComments', { workspaceId });
  const { studentName, contentTitle, nextSubmissionId, otherPendingCount = 0 } = query.data ?? {};
  const nextParams = nextSubmissionId ? { ...params, submissionId: nextSubmissionId } : null;
  return (
    <Screen
      title={studentName ?? t('submissions.evaluate')}
      subtitle={joinDetails(
        otherPendingCount > 0 && t('submissions.remainingCount', { count: otherPendingCount }),
        contentTitle,
      )}
      actions={[
        {
          label: t('submissions.showTask'),
          icon: FileText,
          onPress: () => navigation.push('Content', { workspaceId, batchId, contentId, section: 'details' }),
        },
        nextParams !== null && {
          label: t('submissions.skip'),
          icon: SkipForward,
          // Unlike a change of parameter, `replace` asks before unsaved marks are lost.
          onPress: () => navigation.replace('Evaluate', nextParams),
        },
      ]}
    >
      <QueryView query={query}>
        {(submission) => <EvaluationForm key={submission.id} params={params} submission={submission} />}
      </QueryView>
      {nextParams && <SubmissionPrefetcher params={nextParams} />}
    </Screen>
  );
}
