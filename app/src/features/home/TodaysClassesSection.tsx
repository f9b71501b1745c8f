import { buildClassId, type StaffClass } from '@tuition/core/timetable';
import { useState } from 'react';
import { usePrefetch } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace, useWorkspaceToday } from '../../session';
import { BatchAvatar, Button, joinDetails, ListRow, Row, RowGroup, Section, Text } from '../../ui';
import { AttendanceBadge } from '../attendance';

const COLLAPSED_CLASS_COUNT = 5;

/** Selects the running and next classes. Late in the day, the last ones that ended fill the list. */
function selectCurrentClasses(classes: StaffClass[]): StaffClass[] {
  const nextIndex = classes.findIndex(({ endsAt }) => Date.parse(endsAt) > Date.now());
  const remainingClasses = nextIndex === -1 ? [] : classes.slice(nextIndex);
  return remainingClasses.length < COLLAPSED_CLASS_COUNT
    ? classes.slice(-COLLAPSED_CLASS_COUNT)
    : remainingClasses.slice(0, COLLAPSED_CLASS_COUNT);
}

function ClassRow({ details }: { details: StaffClass }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatTime, formatRelativeDay } = useFormat();
  const { workspaceId } = useWorkspace();
  // Offline, Home may show the classes that it saved on an earlier day.
  const isOutdated = details.time.date !== useWorkspaceToday();
  const { batchId, classKey, startsAt, endsAt, status } = details;
  return (
    <ListRow
      leading={<BatchAvatar {...details} />}
      title={details.batchTitle}
      subtitle={joinDetails(
        isOutdated && formatRelativeDay(startsAt),
        `${formatTime(startsAt)} – ${formatTime(endsAt)}`,
        status !== 'weekly' && t(`timetable.statuses.${status}`),
      )}
      onPress={() => navigation.navigate('Attendance', { workspaceId, batchId, classKey })}
    >
      <Row>
        <AttendanceBadge
          details={details}
          fallback={
            <Text variant="label" color="brand">
              {t('attendance.take')}
            </Text>
          }
        />
      </Row>
    </ListRow>
  );
}

export function TodaysClassesSection({ classes }: { classes: StaffClass[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClasses = isExpanded ? classes : selectCurrentClasses(classes);
  // The rosters are fetched again whenever a class, its number of students or its attendance changes.
  usePrefetch('attendance.listTodaysRosters', { workspaceId }, JSON.stringify(classes));
  return (
    <Section
      title={t('home.todaysClasses')}
      action={{
        label: t('timetable.seeWeek'),
        onPress: () => navigation.navigate('Timetable', { workspaceId }),
      }}
    >
      <RowGroup emptyText={t('home.noClassesToday')}>
        {visibleClasses.map((details) => (
          <ClassRow key={buildClassId(details)} details={details} />
        ))}
        {visibleClasses.length < classes.length && (
          <Button
            variant="text"
            label={t('timetable.showAllClasses', { count: classes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
