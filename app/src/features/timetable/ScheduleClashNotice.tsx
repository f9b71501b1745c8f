import { areSlotsOverlapping, type Slot } from '@tuition/core/batches';
import { uniq } from 'es-toolkit';
import { useApiQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Notice } from '../../ui';

const MAX_NOTICE_COUNT = 3;

/** Warns where `schedule` overlaps another batch of the same teacher. A new batch has no `batchId`. */
export function ScheduleClashNotice({ batchId, schedule }: { batchId?: string; schedule: Slot[] }) {
  const t = useTranslate();
  const { formatWeekday } = useFormat();
  const { workspaceId } = useWorkspace();
  const { data: batches = [] } = useApiQuery('timetable.listTeacherSchedules', { workspaceId, batchId });
  return batches
    .map((batch) => ({
      ...batch,
      slots: schedule.filter((slot) => batch.schedule.some((other) => areSlotsOverlapping(slot, other))),
    }))
    .filter(({ slots }) => slots.length > 0)
    .slice(0, MAX_NOTICE_COUNT)
    .map(({ id, title, slots }) => {
      const days = uniq(slots.map(({ day }) => formatWeekday(day))).join(', ');
      return (
        <Notice key={id} tone="warning" text={t('timetable.scheduleClashWarning', { batch: title, days })} />
      );
    });
}
