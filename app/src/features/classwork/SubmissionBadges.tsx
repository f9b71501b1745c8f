import type { SubmissionSummary } from '@tuition/core/classwork';
import { useTranslate } from '../../i18n';
import { Badge, TrailingGroup } from '../../ui';

const TONES_BY_STATUS = {
  submitted: 'info',
  late: 'danger',
  returned: 'warning',
  evaluated: 'success',
} as const;

export function SubmissionBadges({
  submission: { status, marks, maxMarks, isLate },
}: {
  submission: SubmissionSummary;
}) {
  const t = useTranslate();
  const label =
    marks !== null && maxMarks !== null
      ? t('submissions.score', { marks, maximum: maxMarks })
      : t(`submissions.statuses.${status}`);
  return (
    <TrailingGroup>
      <Badge tone={TONES_BY_STATUS[status]} label={label} />
      {isLate && status !== 'late' && <Badge tone="danger" label={t('submissions.statuses.late')} />}
    </TrailingGroup>
  );
}
