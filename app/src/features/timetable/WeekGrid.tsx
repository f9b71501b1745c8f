import {
  buildClassId,
  getWeekRange,
  isDateInRange,
  listDates,
  type HolidaySummary,
  type TimetableClass,
} from '@tuition/core/timetable';
import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { groupBy, union } from 'es-toolkit';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslate } from '../../i18n';
import { Button, createStyles, joinDetails, RADIUS, spacing, Stack, Text, useIsWideLayout } from '../../ui';
import { MovedAwayCard } from './ClassCard';

/** A large institute has dozens of classes a day. */
const COLLAPSED_CLASS_COUNT = 6;

interface WeekGridProps<Class> {
  weekStart: string;
  classes: Class[];
  holidays: HolidaySummary[];
  renderClass: (details: Class) => ReactNode;
}

interface DayProps<Class> extends Omit<WeekGridProps<Class>, 'weekStart'> {
  date: string;
  movedAwayClasses: Class[];
}

function getDeviceDate(instant: string): string {
  return lightFormat(parseISO(instant), 'yyyy-MM-dd');
}

function isMovedAwayFrom({ movedFrom, startsAt }: TimetableClass, date: string): boolean {
  return movedFrom !== null && getDeviceDate(movedFrom) === date && getDeviceDate(startsAt) !== date;
}

function DayHeading({ date }: { date: string }) {
  const styles = useStyles();
  const { formatPattern, formatRelativeDay } = useFormat();
  const isCurrentDay = isToday(parseISO(date));
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={formatRelativeDay(date)}
      style={[styles.dayHeading, isCurrentDay && styles.todayHeading]}
    >
      <Text variant="micro" color={isCurrentDay ? 'onBrand' : 'muted'}>
        {formatPattern(date, 'EEE')}
      </Text>
      <Text variant="heading" color={isCurrentDay ? 'onBrand' : 'text'}>
        {formatPattern(date, 'd')}
      </Text>
    </View>
  );
}

function Day<Class extends TimetableClass>({
  date,
  classes,
  movedAwayClasses,
  holidays,
  renderClass,
}: DayProps<Class>) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClasses = isExpanded ? classes : classes.slice(0, COLLAPSED_CLASS_COUNT);
  return (
    <View style={[styles.day, isWide ? styles.dayColumn : styles.dayRow]}>
      <DayHeading date={date} />
      <Stack gap="md" fills={!isWide} style={!isWide && styles.dayRowContent}>
        {holidays.map(({ id, name, batchTitle }) => (
          <View key={id} style={styles.holiday}>
            <Text variant="strong" color="success">
              {name}
            </Text>
            <Text variant="caption" color="success">
              {joinDetails(t('timetable.holidays.holiday'), batchTitle)}
            </Text>
          </View>
        ))}
        {visibleClasses.map((details) => (
          <Fragment key={buildClassId(details)}>{renderClass(details)}</Fragment>
        ))}
        {movedAwayClasses.map((details) => (
          <MovedAwayCard key={buildClassId(details)} details={details} />
        ))}
        {visibleClasses.length < classes.length && (
          <Button
            variant="secondary"
            label={t('timetable.showAllClasses', { count: classes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {classes.length + movedAwayClasses.length + holidays.length === 0 && (
          <Text variant="caption" align={isWide ? 'center' : undefined}>
            {t('timetable.noClasses')}
          </Text>
        )}
      </Stack>
    </View>
  );
}

/** A week in the device's time zone: a column per day on a wide screen, and rows that start at today on a phone. */
export function WeekGrid<Class extends TimetableClass>({
  weekStart,
  classes,
  holidays,
  renderClass,
}: WeekGridProps<Class>) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const t = useTranslate();
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const week = getWeekRange(weekStart);
  const classesByDate = groupBy(
    classes.filter(({ time }) => isDateInRange(time.date, week)),
    ({ startsAt }) => getDeviceDate(startsAt),
  );
  // Far from the workspace's time zone, a Monday or Sunday class can fall on a day outside the week.
  const dates = union(listDates(week), Object.keys(classesByDate)).sort();
  const todayIndex = dates.findIndex((date) => isToday(parseISO(date)));
  const hiddenDayCount = isWide || showsEarlierDays ? 0 : Math.max(todayIndex, 0);
  return (
    <View style={[styles.grid, isWide && styles.wideGrid]}>
      {hiddenDayCount > 0 && (
        <View style={styles.day}>
          <Button
            variant="text"
            label={t('timetable.showEarlierDays')}
            onPress={() => setShowsEarlierDays(true)}
          />
        </View>
      )}
      {dates.slice(hiddenDayCount).map((date) => (
        <Day
          key={date}
          date={date}
          classes={classesByDate[date] ?? []}
          movedAwayClasses={classes.filter((details) => isMovedAwayFrom(details, date))}
          holidays={holidays.filter((holiday) => isDateInRange(date, holiday))}
          renderClass={renderClass}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.rule,
  },
  wideGrid: { flexDirection: 'row', minHeight: 360 },
  day: { gap: spacing.md, backgroundColor: colors.surface },
  dayRow: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.md },
  dayColumn: { flex: 1, padding: spacing.sm },
  dayRowContent: { alignSelf: 'center' },
  dayHeading: { minWidth: 48, alignItems: 'center', paddingTop: spacing.xs, borderRadius: RADIUS },
  todayHeading: { backgroundColor: colors.brand },
  holiday: { padding: spacing.sm, borderRadius: RADIUS, backgroundColor: colors.successTint },
}));
