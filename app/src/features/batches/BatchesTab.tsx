import { formatRupees } from '@tuition/core/common';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Badge, DataList, joinDetails, Screen, Tabs, Text, useListSearch } from '../../ui';
import { BatchRow } from './BatchRow';

const BATCH_STATES = ['running', 'archived'] as const;

export default function BatchesTab() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const [state, setState] = useState<(typeof BATCH_STATES)[number]>('running');
  const query = useApiQuery('batches.list', { workspaceId, state });
  const { matchingItems, searchInput, noMatchState } = useListSearch(query.data, (batch) => batch.title);
  const canManage = hasPermission('batches.manage');
  const emptyText =
    state === 'archived'
      ? { title: t('batches.emptyArchivedTitle'), message: t('batches.emptyArchivedMessage') }
      : {
          title: t('batches.emptyTitle'),
          message: t(canManage ? 'batches.emptyMessage' : 'batches.emptyAssignedMessage'),
        };

  return (
    <Screen
      title={t('batches.title')}
      mainAction={
        canManage && {
          label: t('batches.create'),
          icon: Plus,
          onPress: () => navigation.navigate('NewBatch', { workspaceId }),
        }
      }
      tabs={
        <Tabs
          label={t('batches.title')}
          options={BATCH_STATES.map((value) => ({ value, label: t(`batches.${value}`) }))}
          value={state}
          onChange={setState}
        />
      }
    >
      <DataList
        query={{ ...query, data: matchingItems }}
        header={searchInput}
        empty={noMatchState ?? { icon: LibraryBig, ...emptyText }}
        renderRow={(batch) => (
          <BatchRow
            batch={batch}
            onPress={() => navigation.navigate('Batch', { workspaceId, batchId: batch.id })}
          >
            <Text variant="caption">
              {joinDetails(
                t('batches.seatCount', { count: batch.activeCount, capacity: batch.capacity }),
                batch.admission &&
                  t('batches.feePerMonth', { amount: formatRupees(batch.admission.feeMonthlyInr) }),
              )}
            </Text>
            {batch.admission && batch.admission.pendingCount > 0 && (
              <Badge
                tone="warning"
                label={t('batches.waitingCount', { count: batch.admission.pendingCount })}
              />
            )}
          </BatchRow>
        )}
      />
    </Screen>
  );
}
