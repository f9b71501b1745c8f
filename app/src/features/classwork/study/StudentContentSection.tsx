import type { StudentBatchParams } from '@tuition/core/common';
import { useApiQuery, usePagedQuery, type PageItem } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useOutboxItems } from '../../../offline';
import { useNow } from '../../../react/useNow';
import { Badge, DataList } from '../../../ui';
import { ContentRow } from '../ContentRow';
import { SubmissionBadges } from '../SubmissionBadges';
import { useContentFilters } from '../useContentFilters';

export default function StudentContentSection({ params }: { params: StudentBatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow();
  const { input, empty, renderFilters } = useContentFilters(params, 'student');
  const query = usePagedQuery('content.listForStudent', { ...params, ...input }, { keepsPreviousData: true });
  const isLocked = useApiQuery('batches.getForStudent', params).data?.status === 'expired';
  const unsentItems = useOutboxItems('submissions.submit').filter(
    (item) => item.input.studentId === params.studentId,
  );

  function renderStatus({ id, submission, answerMode, dueAt }: PageItem<'content.listForStudent'>) {
    const unsentState = unsentItems.find((item) => item.input.contentId === id)?.state;
    if (unsentState === 'refused') return <Badge tone="danger" label={t('offline.refused')} />;
    if (unsentState) return <Badge tone="warning" label={t('offline.waiting')} />;
    if (submission) return <SubmissionBadges submission={submission} />;
    if (isLocked) return <Badge label={t('content.locked')} />;
    if (answerMode === 'none' || answerMode === 'paper') return undefined;
    const isOverdue = dueAt !== null && new Date(dueAt) < now;
    return (
      <Badge
        tone={isOverdue ? 'danger' : 'warning'}
        label={t(isOverdue ? 'submissions.overdue' : 'submissions.toDo')}
      />
    );
  }

  return (
    <DataList
      query={query}
      empty={empty}
      header={renderFilters()}
      renderRow={(content) => (
        <ContentRow
          content={content}
          trailing={renderStatus(content)}
          onPress={
            isLocked
              ? undefined
              : () =>
                  navigation.navigate(content.answerMode === 'questions' ? 'StudentExam' : 'StudentContent', {
                    ...params,
                    contentId: content.id,
                  })
          }
        />
      )}
    />
  );
}
