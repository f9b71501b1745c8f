import type { Roster } from '@tuition/core/attendance';
import { buildClassId, type ClassParams } from '@tuition/core/timetable';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { OutboxItemStatus } from '../../offline';
import {
  Badge,
  DataList,
  QueryPlaceholder,
  Row,
  Screen,
  Stack,
  Text,
  useConfirm,
  useFeedback,
  type Action,
  type QueryState,
} from '../../ui';
import { AbsenceNoticesSheet } from './AbsenceNoticesSheet';
import { RosterRow } from './RosterRow';
import { useAttendanceMarks } from './useAttendanceMarks';
import { useRosterQuery } from './useRosterQuery';

interface RosterScreenProps {
  params: ClassParams;
  roster: Roster;
  query: QueryState<Roster>;
}

function RosterScreen({ params, roster, query }: RosterScreenProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const { showToast } = useFeedback();
  const { formatDateTime } = useFormat();
  const deleteAttendance = useApiWrite('attendance.delete');
  const { students, unsentItem, isSaved, markStudents, saveMarks } = useAttendanceMarks(params, roster);
  const [isNoticesSheetOpen, setIsNoticesSheetOpen] = useState(false);
  const studentIds = students.map(({ id }) => id);
  const absentees = students.filter(({ isPresent }) => !isPresent);
  const { workspaceId, batchId } = params;

  async function saveAttendance() {
    await saveMarks();
    if (absentees.length > 0) return setIsNoticesSheetOpen(true);
    showToast(t('attendance.savedAllPresent'));
    navigation.goBack();
  }

  async function confirmDeletion() {
    const title = t('attendance.delete');
    if (!(await confirmAction({ title, message: t('attendance.deleteMessage'), confirmLabel: title })))
      return;
    await deleteAttendance(params);
    navigation.goBack();
  }

  function getMainAction(): Action | false {
    if (!isSaved) return students.length > 0 && { label: t('attendance.save'), onPress: saveAttendance };
    return (
      absentees.length > 0 && {
        label: t('attendance.tellParents'),
        icon: MessageCircle,
        onPress: () => setIsNoticesSheetOpen(true),
      }
    );
  }

  const summary = (
    <Stack gap="xs">
      <Row wraps justify="space-between">
        <Text variant="title" aria-live="polite">
          {t('attendance.presentOf', { present: students.length - absentees.length, count: students.length })}
        </Text>
        {!isSaved && unsentItem?.state !== 'refused' && <Badge label={t('attendance.unsaved')} />}
        {isSaved && !unsentItem && <Badge tone="success" label={t('common.saved')} />}
      </Row>
      <Text color="muted">{t(`attendance.hints.${unsentItem ? 'saved' : roster.source}`)}</Text>
      {unsentItem && <OutboxItemStatus item={unsentItem} />}
    </Stack>
  );

  return (
    <Screen
      width="narrow"
      title={roster.batchTitle}
      subtitle={formatDateTime(roster.startsAt)}
      mainAction={getMainAction()}
      actions={[
        {
          label: t('timetable.openBatch'),
          icon: LibraryBig,
          onPress: () => navigation.navigate('Batch', { workspaceId, batchId }),
        },
      ]}
      menu={[
        {
          label: t('attendance.markAllPresent'),
          icon: UserCheck,
          onPress: () => markStudents(studentIds, true),
        },
        { label: t('attendance.markAllAbsent'), icon: UserX, onPress: () => markStudents(studentIds, false) },
        roster.version > 0 && {
          label: t('attendance.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    >
      <DataList
        query={{ ...query, data: students }}
        header={students.length > 0 && summary}
        empty={{
          icon: Users,
          title: t('attendance.noStudentsTitle'),
          message: t('attendance.noStudentsMessage'),
          action: {
            label: t('timetable.openBatch'),
            onPress: () => navigation.navigate('Batch', { workspaceId, batchId, section: 'students' }),
          },
        }}
        renderRow={({ id, name, isPresent }) => (
          <RosterRow name={name} isPresent={isPresent} onToggle={() => void markStudents([id], !isPresent)} />
        )}
      />
      {isNoticesSheetOpen && (
        <AbsenceNoticesSheet
          roster={roster}
          absentees={absentees}
          onClose={() => setIsNoticesSheetOpen(false)}
          onDone={() => {
            setIsNoticesSheetOpen(false);
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

export default function AttendanceScreen({ params }: ScreenProps<'Attendance'>) {
  const t = useTranslate();
  const query = useRosterQuery(params);
  if (query.data) {
    return <RosterScreen key={buildClassId(params)} params={params} roster={query.data} query={query} />;
  }
  return (
    <Screen width="narrow" title={t('attendance.title')}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
