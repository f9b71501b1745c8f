import type { DoubtStatus } from '@tuition/core/doubts';
import { useTranslate } from '../../i18n';
import { Badge } from '../../ui';

const TONES_BY_STATUS = { unanswered: 'warning', answered: 'info', resolved: 'success' } as const;

export function DoubtStatusBadge({ status }: { status: DoubtStatus }) {
  const t = useTranslate();
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`doubts.status.${status}`)} />;
}
