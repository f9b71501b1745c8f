import Pencil from 'lucide-react-native/icons/pencil';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Screen } from '../../ui';
import { SectionTabs } from '../batches';

export default function StudentScreen({
  params: { section: sectionName, ...params },
}: ScreenProps<'Student'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { hasPermission } = useWorkspace();
  const { data: student } = useApiQuery('students.get', params);
  const sections = useExtensions('studentPageSections');
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  return (
    <Screen
      title={student?.name ?? t('enrolments.student')}
      subtitle={
        student?.rollNumber ? t('students.rollNumber', { rollNumber: student.rollNumber }) : undefined
      }
      actions={[
        hasPermission('students.manage') && {
          label: t('students.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('EditStudent', params),
        },
      ]}
      tabs={section && <SectionTabs sections={sections} selectedName={section.name} />}
    >
      {section && <section.Component params={params} />}
    </Screen>
  );
}
