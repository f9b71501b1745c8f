import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { EmptyState, Screen, Tabs } from '../../ui';
import { useSelectedStudents } from '../students';
import { StudentMarksList } from './StudentMarksList';

export default function MyMarksScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const students = useSelectedStudents();
  const [chosenStudentId, setChosenStudentId] = useState<string | null>(null);
  const student = students.find(({ studentId }) => studentId === chosenStudentId) ?? students[0];
  if (!student) {
    return (
      <Screen title={t('marks.myMarks')}>
        <EmptyState icon={ChartLine} title={t('marks.emptyTitle')} message={t('marks.emptyStudentMessage')} />
      </Screen>
    );
  }

  const params = { workspaceId: student.workspaceId, studentId: student.studentId };
  const tabs = students.length > 1 && (
    <Tabs
      label={t('marks.tuition')}
      options={students.map(({ studentId, workspaceName }) => ({ value: studentId, label: workspaceName }))}
      value={student.studentId}
      onChange={setChosenStudentId}
    />
  );
  return (
    <Screen width="narrow" title={t('marks.myMarks')} subtitle={student.name} tabs={tabs}>
      <StudentMarksList
        params={params}
        onOpenMark={({ batchId, contentId }) =>
          navigation.navigate('StudentContent', { ...params, batchId, contentId })
        }
      />
    </Screen>
  );
}
