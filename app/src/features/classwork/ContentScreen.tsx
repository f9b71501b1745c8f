import Inbox from 'lucide-react-native/icons/inbox';
import { useApiQuery, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Avatar, DataList, ListRow, Screen } from '../../ui';
import { ContentDetails } from './ContentDetails';
import { SubmissionBadges } from './SubmissionBadges';

export default function ContentScreen({ params }: ScreenProps<'Content'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { data: content } = useApiQuery('content.get', params);
  const submissionsQuery = usePagedQuery('submissions.list', params);
  return (
    <Screen title={t('submissions.title')}>
      <DataList
        query={submissionsQuery}
        header={content && <ContentDetails workspaceId={params.workspaceId} content={content} />}
        empty={{ icon: Inbox, title: t('submissions.emptyTitle'), message: t('submissions.emptyMessage') }}
        renderRow={({ studentName, submission }) => (
          <ListRow
            leading={<Avatar name={studentName} />}
            title={studentName}
            subtitle={submission?.submittedAt ? formatDateTime(submission.submittedAt) : undefined}
            trailing={submission && <SubmissionBadges submission={submission} maxMarks={content?.maxMarks} />}
            onPress={
              submission
                ? () => navigation.navigate('Evaluate', { ...params, submissionId: submission.id })
                : undefined
            }
          />
        )}
      />
    </Screen>
  );
}
