import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useFormat, useTranslate } from '../../i18n';
import { Button } from '../Button';
import { EqualRow } from '../layout';
import { Calendar } from './Calendar';
import type { FieldFrameProps } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { TimeInput } from './TimeInput';

interface DateInputProps extends FieldFrameProps {
  value: string | null;
  /** Receives null only when `isOptional` is set. */
  onChange: (value: string | null) => void;
}

/** Picks a date, as `YYYY-MM-DD`. */
export function DateInput({ value, onChange, ...frameProps }: DateInputProps) {
  const t = useTranslate();
  const { formatDate } = useFormat();

  function renderPicker(closePicker: () => void) {
    function selectDate(date: string | null) {
      onChange(date);
      closePicker();
    }
    return (
      <>
        <Calendar value={value} onChange={selectDate} />
        {frameProps.isOptional && value !== null && (
          <Button variant="text" label={t('common.clear')} onPress={() => selectDate(null)} />
        )}
      </>
    );
  }
  return (
    <PickerInput
      {...frameProps}
      icon={CalendarDays}
      valueText={value && formatDate(value)}
      placeholder={t('common.pickDate')}
      renderPicker={renderPicker}
    />
  );
}

/** Picks an instant, as an ISO 8601 string, by its date and time in the device's time zone. */
export function DateTimeInput({
  value,
  onChange,
  defaultTime = '21:00',
  ...frameProps
}: DateInputProps & { defaultTime?: string }) {
  const t = useTranslate();
  const date = value && format(parseISO(value), 'yyyy-MM-dd');
  const time = value ? format(parseISO(value), 'HH:mm') : defaultTime;

  function changeInstant(newDate: string | null, newTime: string) {
    onChange(newDate && parseISO(`${newDate}T${newTime}`).toISOString());
  }
  return (
    <EqualRow>
      <DateInput {...frameProps} value={date} onChange={(newDate) => changeInstant(newDate, time)} />
      {date !== null && (
        <TimeInput
          label={t('common.time')}
          value={time}
          onChange={(newTime) => changeInstant(date, newTime)}
        />
      )}
    </EqualRow>
  );
}
