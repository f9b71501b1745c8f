import { dateSchema } from '@tuition/core/common';
import { getWeekRange, isDateInRange, type WeekClass } from '@tuition/core/timetable';
import { sortBy, uniqBy } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiQuery, type RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspaceToday } from '../../session';
import { Badge, EmptyState, QueryView, Screen, ScrollBody, SelectInput } from '../../ui';
import { AttendanceBadge } from '../attendance';
import { AddClassSheet } from './AddClassSheet';
import { CalendarFeedSheet } from './CalendarFeedSheet';
import { ClassCard } from './ClassCard';
import { ClassSheet } from './ClassSheet';
import { WeekGrid } from './WeekGrid';
import { WeekStepper } from './WeekStepper';

const ALL_BATCHES = '';
const MIN_BATCH_COUNT_FOR_FILTER = 5;

function StaffWeek({
  weekStart,
  classes,
  holidays,
}: RouteOutput<'timetable.getWeek'> & { weekStart: string }) {
  const t = useTranslate();
  const [chosenBatchId, setChosenBatchId] = useState(ALL_BATCHES);
  const [pressedClass, setPressedClass] = useState<WeekClass | null>(null);
  const openClass = classes.find(
    ({ batchId, classKey }) => batchId === pressedClass?.batchId && classKey === pressedClass.classKey,
  );
  const batchOptions = uniqBy(classes, (details) => details.batchId).map((details) => ({
    value: details.batchId,
    label: details.batchTitle,
  }));
  const hasFilter = batchOptions.length >= MIN_BATCH_COUNT_FOR_FILTER;
  const isFiltered = hasFilter && batchOptions.some(({ value }) => value === chosenBatchId);

  if (classes.length + holidays.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('timetable.emptyTitle')}
        message={t('timetable.emptyMessage')}
      />
    );
  }
  return (
    <>
      {hasFilter && (
        <SelectInput
          label={t('batches.batch')}
          options={[
            { value: ALL_BATCHES, label: t('timetable.allBatches') },
            ...sortBy(batchOptions, ['label']),
          ]}
          value={isFiltered ? chosenBatchId : ALL_BATCHES}
          onChange={setChosenBatchId}
        />
      )}
      <WeekGrid
        weekStart={weekStart}
        classes={classes.filter(({ batchId }) => !isFiltered || batchId === chosenBatchId)}
        holidays={holidays}
        renderClass={(details) => (
          <ClassCard details={details} onPress={() => setPressedClass(details)}>
            {details.clashingBatchTitle !== null && <Badge tone="danger" label={t('timetable.clash')} />}
            <AttendanceBadge details={details} />
          </ClassCard>
        )}
      />
      {openClass && <ClassSheet details={openClass} onClose={() => setPressedClass(null)} />}
    </>
  );
}

export default function TimetableScreen({ params: { workspaceId, date } }: ScreenProps<'Timetable'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const today = useWorkspaceToday();
  const week = getWeekRange(dateSchema.safeParse(date).data ?? today);
  const query = useApiQuery('timetable.getWeek', { workspaceId, date: week.firstDate });
  const [openSheet, setOpenSheet] = useState<'addClass' | 'feed' | null>(null);

  function showDate(newDate: string) {
    navigation.setParams({ date: newDate });
  }

  return (
    <Screen
      title={t('timetable.title')}
      mainAction={{ label: t('timetable.addClass'), icon: Plus, onPress: () => setOpenSheet('addClass') }}
      menu={[
        {
          label: t('timetable.holidays.title'),
          icon: CalendarOff,
          onPress: () => navigation.navigate('Holidays', { workspaceId }),
        },
        { label: t('timetable.feed.title'), icon: CalendarSync, onPress: () => setOpenSheet('feed') },
      ]}
    >
      <ScrollBody gap="sm">
        <WeekStepper value={week.firstDate} onChange={showDate} />
        <QueryView query={query}>{(data) => <StaffWeek {...data} weekStart={week.firstDate} />}</QueryView>
      </ScrollBody>
      {openSheet === 'addClass' && (
        <AddClassSheet
          defaultDate={isDateInRange(today, week) ? today : week.firstDate}
          onAdded={showDate}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'feed' && (
        <CalendarFeedSheet feeds={[{ workspaceId }]} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
