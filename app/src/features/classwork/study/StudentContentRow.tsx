import { isClosedTest } from '@tuition/core/classwork';
import type { StudentParams } from '@tuition/core/common';
import type { PageItem } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useOutboxItems } from '../../../offline';
import { Badge } from '../../../ui';
import { ContentRow } from '../ContentRow';
import { SubmissionBadges } from '../SubmissionBadges';

interface StudentContentRowProps {
  student: StudentParams;
  content: PageItem<'content.listForStudent'>;
  now: Date;
  /** For a list across batches. */
  subject?: string;
  isLocked?: boolean;
}

/** An item with the state of the student's work on it. */
export function StudentContentRow({
  student: { workspaceId, studentId },
  content,
  now,
  subject,
  isLocked,
}: StudentContentRowProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id: contentId, batchId, submission, answerMode, dueAt } = content;
  const unsentItem = useOutboxItems('submissions.submit').find(
    ({ input }) => input.contentId === contentId && input.studentId === studentId,
  );

  function renderStatus() {
    if (unsentItem?.state === 'refused') return <Badge tone="danger" label={t('offline.refused')} />;
    if (unsentItem) return <Badge tone="warning" label={t('offline.waiting')} />;
    if (submission) return <SubmissionBadges submission={submission} />;
    if (isLocked) return <Badge label={t('content.locked')} />;
    if (answerMode === 'none' || answerMode === 'paper') return undefined;
    if (isClosedTest(content, now)) return <Badge label={t('submissions.closed')} />;
    if (dueAt !== null && new Date(dueAt) < now)
      return <Badge tone="danger" label={t('submissions.overdue')} />;
    return <Badge tone="warning" label={t('submissions.toDo')} />;
  }

  function openContent() {
    const screenName = answerMode === 'questions' ? 'StudentExam' : 'StudentContent';
    navigation.navigate(screenName, { workspaceId, studentId, batchId, contentId });
  }

  return (
    <ContentRow
      content={content}
      subject={subject}
      trailing={renderStatus()}
      onPress={isLocked ? undefined : openContent}
    />
  );
}
