import { useTranslate } from '../../i18n';

export function useFormatDuration(): (durationSeconds: number) => string {
  const t = useTranslate();
  return (durationSeconds) => {
    if (durationSeconds < 60) return t('live.duration.underMinute');
    const totalMinutes = Math.round(durationSeconds / 60);
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    return t(parts.hours > 0 ? 'live.duration.hours' : 'live.duration.minutes', parts);
  };
}
