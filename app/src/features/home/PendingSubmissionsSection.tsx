import type { TutorHome } from '@tuition/core/home';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Avatar, ListRow, RowGroup, Section } from '../../ui';
import { SubmissionBadges } from '../classwork';

export function PendingSubmissionsSection({
  pending,
}: {
  pending: NonNullable<TutorHome['pendingSubmissions']>;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  return (
    <Section title={t('home.pendingSubmissions')}>
      <RowGroup emptyText={t('home.noPendingSubmissions')}>
        {pending.oldest.map((submission) => (
          <ListRow
            key={submission.id}
            leading={<Avatar name={submission.studentName} />}
            title={submission.studentName}
            subtitle={submission.contentTitle}
            trailing={submission.isLate ? <SubmissionBadges submission={submission} /> : undefined}
            onPress={() =>
              navigation.navigate('Evaluate', {
                workspaceId,
                batchId: submission.batchId,
                contentId: submission.contentId,
                submissionId: submission.id,
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
