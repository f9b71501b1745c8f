import type { StaffExam } from '@tuition/core/exams';
import { useFormat, useTranslate } from '../../i18n';
import { Text } from '../../ui';

/** A test's opening window, or a practice set's due time. */
export function ExamWindow({ exam }: { exam: Pick<StaffExam, 'type' | 'opensAt' | 'closesAt'> }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  if (exam.closesAt === null) return null;
  const closes = formatDateTime(exam.closesAt);
  return (
    <Text color="muted">
      {exam.type === 'test'
        ? t('exams.window', { opens: formatDateTime(exam.opensAt), closes })
        : t('content.due', { time: closes })}
    </Text>
  );
}
