import { buildTotalsParams } from '@tuition/core/attendance';
import type { StaffClass } from '@tuition/core/timetable';
import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n';
import { Badge } from '../../ui';
import { useUnsentAttendance } from './useUnsentAttendance';

/** Shows a class's saved or unsent attendance, and `fallback` while it has none. */
export function AttendanceBadge({ details, fallback }: { details: StaffClass; fallback?: ReactNode }) {
  const t = useTranslate();
  const unsentItem = useUnsentAttendance(details).at(-1);
  if (unsentItem?.state === 'refused') return <Badge tone="danger" label={t('offline.refused')} />;
  if (unsentItem) return <Badge tone="warning" label={t('offline.waiting')} />;
  if (!details.attendance) return fallback;
  return <Badge tone="success" label={t('attendance.presentOf', buildTotalsParams(details.attendance))} />;
}
