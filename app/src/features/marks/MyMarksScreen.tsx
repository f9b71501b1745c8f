import ChartLine from 'lucide-react-native/icons/chart-line';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { EmptyState, joinDetails, Screen } from '../../ui';
import { StudentSwitcher, useInstituteChoice } from '../students';
import { StudentMarksList } from './StudentMarksList';

export default function MyMarksScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { student, instituteChips } = useInstituteChoice();
  const activeEnrolments = useApiQuery('offline.listActiveEnrolments', undefined).data ?? [];
  if (!student) {
    return (
      <Screen title={t('marks.myMarks')}>
        <EmptyState icon={ChartLine} title={t('marks.emptyTitle')} message={t('marks.emptyStudentMessage')} />
      </Screen>
    );
  }

  const params = { workspaceId: student.workspaceId, studentId: student.studentId };
  const activeBatchIds = activeEnrolments
    .filter(({ studentId }) => studentId === student.studentId)
    .map(({ batchId }) => batchId);
  return (
    <Screen
      width="narrow"
      title={t('marks.myMarks')}
      subtitle={joinDetails(student.name, student.workspaceName)}
      tabs={<StudentSwitcher />}
    >
      <StudentMarksList
        params={params}
        filter={instituteChips}
        canOpenMark={({ batchId }) => activeBatchIds.includes(batchId)}
        onOpenMark={({ batchId, contentId, answerMode }) =>
          navigation.navigate(answerMode === 'questions' ? 'StudentExam' : 'StudentContent', {
            ...params,
            batchId,
            contentId,
          })
        }
      />
    </Screen>
  );
}
