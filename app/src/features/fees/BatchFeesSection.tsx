import { formatRupees, type BatchParams } from '@tuition/core/common';
import { getFeeStatus, type StudentFeeRecord as FeeRecord } from '@tuition/core/fees';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useState } from 'react';
import { usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, DataList, joinDetails, ListRow, Stack, Text } from '../../ui';
import { RecordPaymentSheet } from './RecordPaymentSheet';

const TONES_BY_STATUS = { due: 'danger', partial: 'warning', paid: 'success', waived: 'muted', upcoming: 'info' } as const;

export default function BatchFeesSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const { formatMonth } = useFormat();
  const query = usePagedQuery('fees.listRecords', params);
  const [selectedRecord, setSelectedRecord] = useState<FeeRecord | null>(null);

  function renderRow(record: FeeRecord) {
    const status = getFeeStatus(record);
    return (
      <ListRow
        title={record.studentName}
        subtitle={joinDetails(
          formatMonth(record.month),
          t('fees.paidOfDue', { paid: formatRupees(record.paidInr), due: formatRupees(record.dueInr) }),
        )}
        onPress={status === 'paid' ? undefined : () => setSelectedRecord(record)}
        trailing={
          <Stack gap="xs" align="flex-end">
            <Badge tone={TONES_BY_STATUS[status]} label={t(`fees.statuses.${status}`)} />
            {status !== 'paid' && (
              <Text variant="label">{t('fees.balance', { amount: formatRupees(record.balanceInr) })}</Text>
            )}
          </Stack>
        }
      />
    );
  }

  return (
    <>
      <DataList
        query={query}
        renderRow={renderRow}
        empty={{ icon: IndianRupee, title: t('fees.months.emptyTitle'), message: t('fees.months.emptyMessage') }}
      />
      {selectedRecord && (
        <RecordPaymentSheet record={selectedRecord} onClose={() => setSelectedRecord(null)} />
      )}
    </>
  );
}
