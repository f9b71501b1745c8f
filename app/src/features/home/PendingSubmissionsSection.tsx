import type { TutorHome } from '@tuition/core/home';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { RowGroup, Section } from '../../ui';
import { PendingSubmissionRow } from '../classwork';

export function PendingSubmissionsSection({
  pending,
}: {
  pending: NonNullable<TutorHome['pendingSubmissions']>;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('PendingSubmissions', { workspaceId }),
  };
  return (
    <Section
      title={t('home.pendingSubmissions')}
      action={pending.count > pending.oldest.length ? seeAll : undefined}
    >
      <RowGroup emptyText={t('home.noPendingSubmissions')}>
        {pending.oldest.map((submission) => (
          <PendingSubmissionRow key={submission.id} submission={submission} />
        ))}
      </RowGroup>
    </Section>
  );
}
