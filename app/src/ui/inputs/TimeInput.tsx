import { formatTimeOfDay, parseTimeOfDay } from '@tuition/core/common';
import { range } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useFormat, useTranslate } from '../../i18n';
import { Button } from '../Button';
import { Text } from '../Text';
import { ChoiceInput } from './ChoiceInput';
import type { FieldFrameProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

const HOUR_OPTIONS = range(1, 13).map((hour) => ({ value: hour % 12, label: String(hour) }));
const MINUTE_OPTIONS = range(0, 60, 5).map((minute) => ({
  value: minute,
  label: String(minute).padStart(2, '0'),
}));

/** Picks a time of day, as `HH:mm`. */
export function TimeInput({
  value,
  onChange,
  ...frameProps
}: FieldFrameProps & { value: string; onChange: (value: string) => void }) {
  const t = useTranslate();
  const { formatClockTime } = useFormat();
  const minuteOfDay = parseTimeOfDay(value);
  const parts = {
    hour: Math.floor(minuteOfDay / 60) % 12,
    minute: minuteOfDay % 60,
    periodStartHour: minuteOfDay < 720 ? 0 : 12,
  };
  const periodOptions = [
    { value: 0, label: t('common.am') },
    { value: 12, label: t('common.pm') },
  ];

  function changeParts(changes: Partial<typeof parts>) {
    const { hour, minute, periodStartHour } = { ...parts, ...changes };
    onChange(formatTimeOfDay((periodStartHour + hour) * 60 + minute));
  }

  return (
    <PickerInput
      {...frameProps}
      icon={Clock}
      valueText={formatClockTime(value)}
      renderPicker={(closePicker) => (
        <>
          <Text variant="display" color="brand">
            {formatClockTime(value)}
          </Text>
          <ChoiceInput
            label={t('common.hour')}
            options={HOUR_OPTIONS}
            value={parts.hour}
            onChange={(hour) => changeParts({ hour })}
          />
          <ChoiceInput
            label={t('common.minute')}
            options={MINUTE_OPTIONS}
            value={parts.minute}
            onChange={(minute) => changeParts({ minute })}
          />
          <ChoiceInput
            label={t('common.dayPeriod')}
            options={periodOptions}
            value={parts.periodStartHour}
            onChange={(periodStartHour) => changeParts({ periodStartHour })}
          />
          <Button label={t('common.done')} onPress={closePicker} />
        </>
      )}
    />
  );
}
