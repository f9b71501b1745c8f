import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { useTranslate } from '../../i18n';
import { Badge } from '../../ui';

const TONES_BY_STATUS = {
  pending: 'warning',
  active: 'success',
  expired: 'danger',
  rejected: 'muted',
  removed: 'muted',
} as const;

export function EnrolmentStatusBadge({ status }: { status: EnrolmentStatus }) {
  const t = useTranslate();
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`enrolments.statuses.${status}`)} />;
}
