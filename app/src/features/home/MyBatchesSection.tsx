import type { StudentProfile } from '@tuition/core/home';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { RowGroup, Section, Text } from '../../ui';
import { BatchRow } from '../batches';
import { EnrolmentStatusBadge } from '../enrolments';

export function MyBatchesSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { isRestricted } = useAccount();
  return (
    <Section
      title={t('home.myBatches')}
      action={
        isRestricted ? undefined : { label: t('joining.title'), onPress: () => navigation.navigate('Join') }
      }
    >
      <RowGroup>
        {profiles.flatMap(({ workspaceId, studentId, batches }) =>
          batches.map((batch) => (
            <BatchRow
              key={studentId + batch.id}
              batch={batch}
              onPress={() =>
                navigation.navigate('StudentBatch', { workspaceId, studentId, batchId: batch.id })
              }
            >
              <Text variant="caption">{batch.workspaceName}</Text>
              {batch.status !== 'active' && <EnrolmentStatusBadge status={batch.status} />}
            </BatchRow>
          )),
        )}
      </RowGroup>
    </Section>
  );
}
