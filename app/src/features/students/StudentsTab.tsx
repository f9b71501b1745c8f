import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { enrolmentStatusSchema } from '@tuition/core/enrolments';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type TabProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Chips, Screen, SearchInput, spacing, Stack } from '../../ui';
import { EnrolmentList, useStatusOptions } from '../enrolments';
import { RollList } from './RollList';

export default function StudentsTab({ params }: TabProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<NavigationProp<Record<string, TabProps['params']>>>();
  const { workspaceId, hasPermission } = useWorkspace();
  const statusOptions = useStatusOptions();
  const [search, setSearch] = useState('');
  const status = enrolmentStatusSchema.safeParse(params.status).data;
  const canManage = hasPermission('students.manage');

  const filter = (
    <Chips
      scrolls
      label={t('enrolments.status')}
      options={[{ value: 'all', label: t('students.all') }, ...statusOptions]}
      value={status ?? 'all'}
      onChange={(value) => tabNavigation.setParams({ status: value })}
    />
  );
  return (
    <Screen
      title={t('enrolments.title')}
      actions={[
        canManage && {
          label: t('imports.title'),
          icon: FileUp,
          onPress: () => navigation.navigate('Import', { workspaceId }),
        },
      ]}
      mainAction={
        canManage && {
          label: t('students.add'),
          icon: UserPlus,
          onPress: () => navigation.navigate('AddStudent', { workspaceId }),
        }
      }
    >
      <Stack padding="lg" style={{ paddingBottom: search ? spacing.lg : 0 }}>
        <SearchInput label={t('students.search')} onSearch={setSearch} />
      </Stack>
      {status && !search ? (
        <EnrolmentList status={status} filter={filter} />
      ) : (
        <RollList search={search} header={search ? null : filter} />
      )}
    </Screen>
  );
}
