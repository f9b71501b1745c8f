import { addDaysToDate } from '@tuition/core/common';
import { useFormat, useTranslate } from '../../i18n';
import { Button, PeriodStepper, Stack } from '../../ui';
import { useCurrentWeekStart } from './useCurrentWeekStart';

/** `value` is a Monday. */
export function WeekStepper({ value, onChange }: { value: string; onChange: (weekStart: string) => void }) {
  const t = useTranslate();
  const { formatDate, formatPattern } = useFormat();
  const currentWeekStart = useCurrentWeekStart();
  return (
    <Stack gap="none">
      <PeriodStepper
        title={`${formatPattern(value, 'd MMM')} – ${formatDate(addDaysToDate(value, 6))}`}
        previousLabel={t('timetable.previousWeek')}
        nextLabel={t('timetable.nextWeek')}
        onStep={(direction) => onChange(addDaysToDate(value, 7 * direction))}
      />
      {value !== currentWeekStart && (
        <Button variant="text" label={t('timetable.thisWeek')} onPress={() => onChange(currentWeekStart)} />
      )}
    </Stack>
  );
}
