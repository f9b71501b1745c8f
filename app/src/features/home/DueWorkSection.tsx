import type { StudentProfile } from '@tuition/core/home';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { RowGroup, Section } from '../../ui';
import { ContentRow } from '../classwork';

export function DueWorkSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Section title={t('home.dueWork')}>
      <RowGroup emptyText={t('home.noDueWork')}>
        {profiles.flatMap(({ workspaceId, studentId, dueWork }) =>
          dueWork.map((content) => (
            <ContentRow
              key={studentId + content.id}
              content={content}
              onPress={() =>
                navigation.navigate(content.answerMode === 'questions' ? 'StudentExam' : 'StudentContent', {
                  workspaceId,
                  studentId,
                  batchId: content.batchId,
                  contentId: content.id,
                })
              }
            />
          )),
        )}
      </RowGroup>
    </Section>
  );
}
