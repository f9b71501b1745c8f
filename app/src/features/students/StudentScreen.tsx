import { Suspense } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useExtensions, type ScreenProps } from '../../navigation';
import { Screen, Spinner } from '../../ui';
import { SectionTabs } from '../batches';

export default function StudentScreen({
  params: { section: sectionName, ...params },
}: ScreenProps<'Student'>) {
  const t = useTranslate();
  const { data: student } = useApiQuery('students.get', params);
  const sections = useExtensions('studentPageSections');
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  return (
    <Screen
      title={student?.name ?? t('enrolments.student')}
      tabs={section && <SectionTabs sections={sections} selectedName={section.name} />}
    >
      <Suspense fallback={<Spinner />}>{section && <section.Component params={params} />}</Suspense>
    </Screen>
  );
}
