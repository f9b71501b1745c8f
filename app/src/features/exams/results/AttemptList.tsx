import type { ExamParams, StaffExam } from '@tuition/core/exams';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useApiWrite, type PageItem, type usePagedQuery } from '../../../api';
import { useFormat, useTranslate } from '../../../i18n';
import { Badge, Button, DataList, ListRow, Row, Stack, Text } from '../../../ui';
import { ResultsSummary } from './ResultsSummary';

type Attempt = PageItem<'exams.listAttempts'>;

interface AttemptListProps {
  params: ExamParams;
  exam: StaffExam;
  query: ReturnType<typeof usePagedQuery<'exams.listAttempts'>>;
}

export function AttemptList({ params, exam, query }: AttemptListProps) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const resolveLateAnswers = useApiWrite('exams.resolveLateAnswers');

  function renderStatus({ marks, isFinished }: Attempt) {
    if (marks !== null)
      return <Text variant="strong">{t('submissions.score', { marks, maximum: exam.maxMarks })}</Text>;
    return (
      <Badge tone={isFinished ? 'info' : 'warning'} label={t(isFinished ? 'exams.sat' : 'exams.writing')} />
    );
  }

  function renderLateAnswers({ id: attemptId, lateAnswerCount, lateReceivedAt }: Attempt) {
    if (lateReceivedAt === null) return null;
    return (
      <Stack gap="xs">
        <Text variant="caption" color="warning">
          {t('exams.lateAnswers', { count: lateAnswerCount, time: formatDateTime(lateReceivedAt) })}
        </Text>
        {exam.releasedAt !== null && lateReceivedAt > exam.releasedAt && (
          <Text variant="caption">{t('exams.lateAfterRelease')}</Text>
        )}
        <Row wraps>
          <Button
            variant="secondary"
            label={t('exams.acceptLate')}
            onPress={() => resolveLateAnswers({ ...params, attemptId, isAccepted: true })}
          />
          <Button
            variant="text"
            label={t('exams.rejectLate')}
            onPress={() => resolveLateAnswers({ ...params, attemptId, isAccepted: false })}
          />
        </Row>
      </Stack>
    );
  }

  return (
    <DataList
      query={query}
      header={<ResultsSummary params={params} exam={exam} />}
      empty={{
        icon: ClipboardCheck,
        title: t('exams.noAttemptsTitle'),
        message: t('exams.noAttemptsMessage'),
      }}
      renderRow={(attempt) => (
        <ListRow
          title={attempt.studentName}
          subtitle={attempt.rank === null ? undefined : t('exams.rankNumber', { rank: attempt.rank })}
          trailing={renderStatus(attempt)}
        >
          {renderLateAnswers(attempt)}
        </ListRow>
      )}
    />
  );
}
