import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslate } from '../../../i18n';
import { EmptyState, joinDetails, Screen, ScrollBody } from '../../../ui';
import { StudentSwitcher, useInstituteChoice } from '../../students';
import { OwnStatement } from './OwnStatement';

export default function MyFeesTab() {
  const t = useTranslate();
  const { student, instituteChips } = useInstituteChoice();
  return (
    <Screen
      tabs={<StudentSwitcher />}
      title={t('fees.title')}
      subtitle={joinDetails(student?.name, student?.workspaceName)}
    >
      <ScrollBody gap="lg">
        {instituteChips}
        {student ? (
          <OwnStatement
            key={student.studentId}
            workspaceId={student.workspaceId}
            studentId={student.studentId}
          />
        ) : (
          <EmptyState
            icon={IndianRupee}
            title={t('fees.statement.emptyTitle')}
            message={t('fees.statement.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
