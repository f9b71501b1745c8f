import { dateSchema, type StudentParams } from '@tuition/core/common';
import { getWeekRange } from '@tuition/core/timetable';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../i18n';
import { EmptyState, QueryView, Screen, ScrollBody, Tabs } from '../../ui';
import { StudentAttendance } from '../attendance';
import { CalendarFeedSheet } from './CalendarFeedSheet';
import { ClassCard } from './ClassCard';
import { useCurrentWeekStart } from './useCurrentWeekStart';
import { useStudentWeek } from './useStudentWeek';
import { WeekGrid } from './WeekGrid';
import { WeekStepper } from './WeekStepper';

interface StudentWeekProps {
  students: StudentParams[];
  /** Any date of the first week to show. */
  initialDate?: string;
}

function StudentWeek({ students, initialDate }: StudentWeekProps) {
  const t = useTranslate();
  const currentWeekStart = useCurrentWeekStart();
  const [chosenDate, setChosenDate] = useState(dateSchema.safeParse(initialDate).data);
  const weekStart = getWeekRange(chosenDate ?? currentWeekStart).firstDate;
  const query = useStudentWeek(students, weekStart);
  return (
    <ScrollBody gap="sm">
      <WeekStepper value={weekStart} onChange={setChosenDate} />
      <QueryView query={query}>
        {(week) =>
          week.classes.length + week.holidays.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('timetable.emptyTitle')}
              message={t('timetable.emptyStudentMessage')}
            />
          ) : (
            <WeekGrid
              {...week}
              weekStart={weekStart}
              renderClass={(details) => <ClassCard details={details} />}
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

export function StudentTimetable({
  students,
  initialDate,
  siblingSwitcher,
}: StudentWeekProps & { siblingSwitcher?: ReactNode }) {
  const t = useTranslate();
  const [section, setSection] = useState<'classes' | 'attendance'>('classes');
  const [isFeedOpen, setIsFeedOpen] = useState(false);
  return (
    <Screen
      title={t('timetable.title')}
      width={section === 'classes' ? 'regular' : 'narrow'}
      menu={[
        students.length > 0 && {
          label: t('timetable.feed.title'),
          icon: CalendarSync,
          onPress: () => setIsFeedOpen(true),
        },
      ]}
      tabs={
        <>
          {siblingSwitcher}
          <Tabs
            label={t('timetable.title')}
            options={[
              { value: 'classes', label: t('timetable.classes') },
              { value: 'attendance', label: t('attendance.title') },
            ]}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'classes' ? (
        <StudentWeek students={students} initialDate={initialDate} />
      ) : (
        <StudentAttendance students={students} />
      )}
      {isFeedOpen && <CalendarFeedSheet feeds={students} onClose={() => setIsFeedOpen(false)} />}
    </Screen>
  );
}
