import type { StudentBatchParams } from '@tuition/core/common';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useApiQuery, usePagedQuery, type PageItem } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Badge, DataList } from '../../ui';
import { ContentRow } from './ContentRow';
import { SubmissionBadges } from './SubmissionBadges';

export default function StudentContentSection({ params }: { params: StudentBatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = usePagedQuery('content.listForStudent', params);
  const isLocked = useApiQuery('batches.getForStudent', params).data?.status === 'expired';

  function renderStatus({ submission, maxMarks, type }: PageItem<'content.listForStudent'>) {
    if (submission) return <SubmissionBadges submission={submission} maxMarks={maxMarks} />;
    if (isLocked) return <Badge label={t('content.locked')} />;
    return type === 'material' ? undefined : <Badge tone="warning" label={t('submissions.toDo')} />;
  }

  return (
    <DataList
      query={query}
      empty={{ icon: BookOpen, title: t('content.emptyTitle'), message: t('content.emptyStudentMessage') }}
      renderRow={(content) => (
        <ContentRow
          content={content}
          trailing={renderStatus(content)}
          onPress={
            isLocked
              ? undefined
              : () => navigation.navigate('StudentContent', { ...params, contentId: content.id })
          }
        />
      )}
    />
  );
}
