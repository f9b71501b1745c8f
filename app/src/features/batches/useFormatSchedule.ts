import { groupSlotsByTime, shiftSlot, type BatchSummary } from '@tuition/core/batches';
import { useFormat, useTranslate } from '../../i18n';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns a function that describes a batch's week in the device's time zone, one line per timing. */
export function useFormatSchedule(): (batch: Pick<BatchSummary, 'schedule' | 'utcOffsetMinutes'>) => string {
  const t = useTranslate();
  const { formatWeekday, formatClockTime } = useFormat();
  return ({ schedule, utcOffsetMinutes }) => {
    if (schedule.length === 0) return t('batches.noSchedule');
    const offsetMinutes = -new Date().getTimezoneOffset() - utcOffsetMinutes;
    return groupSlotsByTime(schedule.map((slot) => shiftSlot(slot, offsetMinutes)))
      .map(({ days, start, end }) => {
        const dayNames = WEEKDAYS_FROM_MONDAY.filter((day) => days.includes(day)).map(formatWeekday);
        return `${dayNames.join(', ')} · ${formatClockTime(start)}\u00A0–\u00A0${formatClockTime(end)}`;
      })
      .join('\n');
  };
}
