import {
  buildTotalsParams,
  formatAttendancePercentage,
  sumAttendance,
  type Register,
} from '@tuition/core/attendance';
import {
  getMonthOfDate,
  MIME_TYPES_BY_FORMAT,
  monthSchema,
  type SpreadsheetFormat,
} from '@tuition/core/common';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useApiQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useShareDownload } from '../../offline';
import { useWorkspaceToday } from '../../session';
import { DataList, ListRow, MonthStepper, Screen, StatGrid, Tabs, type Column } from '../../ui';
import { AttendanceLine, PercentageText } from './AttendanceLine';
import { MarkCells } from './MarkCells';

function listStudentRows({ students, classes }: Register) {
  return students.map((student) => ({
    ...student,
    marks: classes.map((heldClass, index) => ({ ...heldClass, isPresent: student.marks[index] ?? null })),
  }));
}

function useStudentColumns(workspaceId: string): Column<ReturnType<typeof listStudentRows>[number]>[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return [
    {
      title: t('attendance.student'),
      renderCell: ({ name }) => name,
      onPress: ({ id }) =>
        navigation.navigate('Student', { workspaceId, studentId: id, section: 'attendance' }),
    },
    { title: t('timetable.classes'), flex: 3, renderCell: ({ marks }) => <MarkCells marks={marks} /> },
    { title: t('attendance.present'), width: 60, alignsRight: true, renderCell: (row) => row.presentCount },
    { title: t('attendance.absent'), width: 60, alignsRight: true, renderCell: (row) => row.absentCount },
    {
      title: t('attendance.title'),
      width: 80,
      alignsRight: true,
      renderCell: (row) => <PercentageText totals={row} />,
    },
  ];
}

export default function RegisterScreen({
  params: { month: monthParam, ...params },
}: ScreenProps<'Register'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const shareDownload = useShareDownload();
  const { formatDateTime } = useFormat();
  const today = useWorkspaceToday();
  const month = monthSchema.safeParse(monthParam).data ?? getMonthOfDate(today);
  const [view, setView] = useState<'students' | 'classes'>('students');
  const query = useApiQuery('attendance.getRegister', { ...params, month });
  const studentColumns = useStudentColumns(params.workspaceId);
  const register = query.data;

  function exportRegister(format: SpreadsheetFormat) {
    const name = `${t('attendance.title')} ${month}.${format}`;
    const file = { name, mime: MIME_TYPES_BY_FORMAT[format] };
    return shareDownload('attendance.exportRegister', { ...params, month, format }, file);
  }

  const listProps = {
    empty: { icon: UserCheck, title: t('attendance.emptyTitle'), message: t('attendance.emptyMessage') },
    header: (
      <>
        <MonthStepper value={month} onChange={(newMonth) => navigation.setParams({ month: newMonth })} />
        {register && register.classes.length > 0 && (
          <StatGrid
            stats={[
              { label: t('attendance.classesHeld'), value: String(register.classes.length) },
              {
                label: t('attendance.average'),
                value: formatAttendancePercentage(sumAttendance(register.classes)),
              },
            ]}
          />
        )}
      </>
    ),
  };

  return (
    <Screen
      title={t('attendance.register')}
      subtitle={register?.batchTitle}
      menu={[
        { label: t('attendance.exportXlsx'), icon: FileSpreadsheet, onPress: () => exportRegister('xlsx') },
        { label: t('attendance.exportCsv'), icon: FileText, onPress: () => exportRegister('csv') },
      ]}
      tabs={
        <Tabs
          label={t('attendance.register')}
          options={[
            { value: 'students', label: t('attendance.byStudent') },
            { value: 'classes', label: t('attendance.byClass') },
          ]}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'students' && (
        <DataList
          {...listProps}
          query={{ ...query, data: register && listStudentRows(register) }}
          columns={studentColumns}
          renderRow={(row) => (
            <AttendanceLine title={row.name} totals={row}>
              <MarkCells marks={row.marks} />
            </AttendanceLine>
          )}
        />
      )}
      {view === 'classes' && (
        <DataList
          {...listProps}
          query={{ ...query, data: register?.classes.map((row) => ({ ...row, id: row.classKey })) }}
          renderRow={(row) => (
            <ListRow
              title={formatDateTime(row.startsAt)}
              subtitle={t('attendance.presentOf', buildTotalsParams(row))}
              onPress={() => navigation.navigate('Attendance', { ...params, classKey: row.classKey })}
            />
          )}
        />
      )}
    </Screen>
  );
}
