import type { StudentBatch } from '@tuition/core/batches';
import { isOpenStatus } from '@tuition/core/enrolments';
import type { StudentProfile } from '@tuition/core/home';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Badge, Button, RowGroup, Section, Text } from '../../ui';
import { BatchRow } from '../batches';
import { EnrolmentStatusBadge } from '../enrolments';

function BatchStatus({ batch: { isArchived, status, validUntil } }: { batch: StudentBatch }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  if (isArchived) return <Badge label={t('batches.finished')} />;
  if (status !== 'active') return <EnrolmentStatusBadge status={status} />;
  if (validUntil === null) return null;
  return <Badge label={t('enrolments.validUntil', { date: formatDate(validUntil) })} />;
}

export function MyBatchesSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { isRestricted } = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const [currentBatches, earlierBatches] = partition(
    profiles.flatMap(({ workspaceId, studentId, batches }) =>
      batches.map((batch) => ({ batch, params: { workspaceId, studentId, batchId: batch.id } })),
    ),
    ({ batch }) => isOpenStatus(batch.status) && !batch.isArchived,
  );
  const isCollapsed = !isExpanded && currentBatches.length > 0 && earlierBatches.length > 0;
  const shownBatches = isCollapsed ? currentBatches : [...currentBatches, ...earlierBatches];
  return (
    <Section
      title={t('home.myBatches')}
      action={
        isRestricted ? undefined : { label: t('joining.title'), onPress: () => navigation.navigate('Join') }
      }
    >
      <RowGroup>
        {shownBatches.map(({ batch, params }) => (
          <BatchRow
            key={params.studentId + batch.id}
            batch={batch}
            onPress={() => navigation.navigate('StudentBatch', params)}
          >
            <Text variant="caption">{batch.workspaceName}</Text>
            <BatchStatus batch={batch} />
          </BatchRow>
        ))}
        {isCollapsed && (
          <Button variant="text" label={t('home.showEarlierBatches')} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </Section>
  );
}
