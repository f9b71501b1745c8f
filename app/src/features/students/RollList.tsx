import { formatPhone } from '@tuition/core/common';
import type { RollEntry } from '@tuition/core/students';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { DataList, type Column, type EmptyStateProps } from '../../ui';
import { RollEntryBadge, RollEntryRow, useFormatBatches } from './RollEntryRow';

function formatFirstPhone({ contact }: RollEntry): string {
  const phone = contact?.guardianPhone ?? contact?.phone;
  return phone ? formatPhone(phone) : '–';
}

export function RollList({ search, header }: { search: string; header: ReactNode }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const formatBatches = useFormatBatches();
  const { workspaceId, hasPermission } = useWorkspace();
  const query = usePagedQuery('students.list', { workspaceId, search }, { keepsPreviousData: true });
  const canManage = hasPermission('students.manage');

  function getEmptyState(): EmptyStateProps {
    if (search)
      return {
        icon: SearchX,
        title: t('students.noMatchTitle', { search }),
        message: t('students.noMatchMessage'),
      };
    const emptyRoll = { icon: Users, title: t('students.emptyTitle') };
    if (!canManage) return { ...emptyRoll, message: t('students.emptyTeacherMessage') };
    return {
      ...emptyRoll,
      message: t('students.emptyMessage'),
      action: {
        label: t('imports.fromSheet'),
        onPress: () => navigation.navigate('Import', { workspaceId }),
      },
    };
  }

  const contactColumns: Column<RollEntry>[] = [
    { title: t('students.guardian'), flex: 2, renderCell: ({ contact }) => contact?.guardianName ?? '–' },
    { title: t('students.phone'), width: 120, renderCell: formatFirstPhone },
  ];
  return (
    <DataList
      query={query}
      header={header}
      empty={getEmptyState()}
      renderRow={(student) => <RollEntryRow student={student} />}
      columns={[
        {
          title: t('enrolments.student'),
          flex: 3,
          renderCell: (student) => student.name,
          onPress: (student) => navigation.navigate('Student', { workspaceId, studentId: student.id }),
        },
        {
          title: t('students.fields.rollNumber'),
          width: 90,
          renderCell: (student) => student.rollNumber ?? '–',
        },
        { title: t('batches.title'), flex: 3, renderCell: formatBatches },
        ...(canManage ? contactColumns : []),
        {
          title: '',
          width: 80,
          alignsRight: true,
          renderCell: (student) => <RollEntryBadge student={student} />,
        },
      ]}
    />
  );
}
