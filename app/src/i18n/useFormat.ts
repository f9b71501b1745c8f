import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { useMemo } from 'react';
import { useLanguage } from './language';

/** Formats dates day first, in the device's time zone. `isoText` is a date (`YYYY-MM-DD`) or an instant. */
export function useFormat() {
  const { translate, dateLocale, formatDate } = useLanguage();
  return useMemo(() => {
    function formatPattern(isoText: string, pattern: string): string {
      return format(parseISO(isoText), pattern, { locale: dateLocale });
    }

    function formatRelativeDay(isoText: string): string {
      const dayOffset = differenceInCalendarDays(parseISO(isoText), new Date());
      if (dayOffset === 0) return translate('common.today');
      if (dayOffset === 1) return translate('common.tomorrow');
      if (dayOffset === -1) return translate('common.yesterday');
      return formatPattern(isoText, isThisYear(parseISO(isoText)) ? 'EEE d MMM' : 'd MMM yyyy');
    }

    function formatTime(instant: string): string {
      return formatDate(instant, 'time').replace(' ', '\u00A0');
    }

    return {
      formatRelativeDay,
      formatTime,
      formatDate: (isoText: string) => formatPattern(isoText, 'd MMM yyyy'),
      formatDateTime: (instant: string) => `${formatRelativeDay(instant)}, ${formatTime(instant)}`,
      /** `month` is `YYYY-MM`. */
      formatMonth: (month: string) => formatDate(month, 'month'),
      /** `timeOfDay` is `HH:mm`. */
      formatClockTime: (timeOfDay: string) => formatTime(`2000-01-01T${timeOfDay}`),
      /** `weekday` is 0 for Sunday. */
      formatWeekday: (weekday: number) => format(setDay(new Date(), weekday), 'EEE', { locale: dateLocale }),
      formatPattern,
    };
  }, [translate, dateLocale, formatDate]);
}
