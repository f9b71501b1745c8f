import { groupSlotsByTime, type Slot, type Timing } from '@tuition/core/batches';
import { formatTimeOfDay, parseTimeOfDay } from '@tuition/core/common';
import { isEqual } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormat, useTranslate } from '../../i18n';
import { Button, EqualRow, FieldFrame, MultiChips, Panel, Row, Stack, TimeInput } from '../../ui';
import { WEEKDAYS_FROM_MONDAY } from './useFormatSchedule';

const NEW_TIMING: Timing = { days: [], start: '10:00', end: '11:00' };

/** Moves the end with the start, so that the class keeps its length. */
function moveTiming(timing: Timing, start: string): Timing {
  const durationMinutes = parseTimeOfDay(timing.end) - parseTimeOfDay(timing.start);
  return { ...timing, start, end: formatTimeOfDay(parseTimeOfDay(start) + durationMinutes) };
}

function listSlots(timings: Timing[]): Slot[] {
  return timings.flatMap(({ days, start, end }) => days.map((day) => ({ day, start, end })));
}

export function ScheduleInput({
  value,
  onChange,
  error,
}: {
  value: Slot[];
  onChange: (slots: Slot[]) => void;
  error?: string;
}) {
  const t = useTranslate();
  const { formatWeekday } = useFormat();
  // A timing with no days has no slots, so the timings cannot be derived from `value` while editing.
  const [editedTimings, setEditedTimings] = useState<Timing[] | null>(null);
  const timings =
    editedTimings && isEqual(listSlots(editedTimings), value) ? editedTimings : groupSlotsByTime(value);
  const dayOptions = WEEKDAYS_FROM_MONDAY.map((day) => ({ value: day, label: formatWeekday(day) }));

  function changeTimings(newTimings: Timing[]) {
    setEditedTimings(newTimings);
    onChange(listSlots(newTimings));
  }

  function replaceTiming(index: number, newTiming: Timing) {
    changeTimings(timings.map((timing, timingIndex) => (timingIndex === index ? newTiming : timing)));
  }

  return (
    <Stack gap="none">
      <FieldFrame label={t('batches.classDays')} error={error}>
        {timings.map((timing, index) => (
          <Panel key={index}>
            <MultiChips
              label={t('batches.classDays')}
              options={dayOptions}
              values={timing.days}
              onChange={(days) => replaceTiming(index, { ...timing, days })}
            />
            <EqualRow>
              <TimeInput
                label={t('batches.starts')}
                value={timing.start}
                onChange={(start) => replaceTiming(index, moveTiming(timing, start))}
              />
              <TimeInput
                label={t('batches.ends')}
                value={timing.end}
                onChange={(end) => replaceTiming(index, { ...timing, end })}
              />
            </EqualRow>
            {timings.length > 1 && (
              <Button
                variant="text"
                label={t('batches.removeTiming')}
                onPress={() => changeTimings(timings.filter((other) => other !== timing))}
              />
            )}
          </Panel>
        ))}
      </FieldFrame>
      <Row>
        <Button
          variant="text"
          icon={Plus}
          label={t('batches.addTiming')}
          onPress={() => changeTimings([...timings, { ...NEW_TIMING }])}
        />
      </Row>
    </Stack>
  );
}
