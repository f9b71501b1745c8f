import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslate } from '../../../i18n';
import { EmptyState, joinDetails, Screen, ScrollBody, Stack, Text } from '../../../ui';
import { StudentSwitcher, useSelectedStudents } from '../../students';
import { OwnStatement } from './OwnStatement';

export default function MyFeesTab() {
  const t = useTranslate();
  const students = useSelectedStudents();
  const titles = students.map(({ name, workspaceName }) => joinDetails(name, workspaceName));
  return (
    <Screen
      tabs={<StudentSwitcher />}
      title={t('fees.title')}
      subtitle={students.length === 1 ? titles[0] : undefined}
    >
      <ScrollBody gap="xxl">
        {students.length === 0 && (
          <EmptyState
            icon={IndianRupee}
            title={t('fees.statement.emptyTitle')}
            message={t('fees.statement.emptyMessage')}
          />
        )}
        {students.map(({ workspaceId, studentId }, index) => (
          <Stack key={studentId}>
            {students.length > 1 && <Text variant="title">{titles[index]}</Text>}
            <OwnStatement workspaceId={workspaceId} studentId={studentId} />
          </Stack>
        ))}
      </ScrollBody>
    </Screen>
  );
}
