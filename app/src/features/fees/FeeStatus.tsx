import { formatRupees } from '@tuition/core/common';
import { getFeeStatus, type FeeRecord } from '@tuition/core/fees';
import { useTranslate } from '../../i18n';
import { Badge, Text, TrailingGroup } from '../../ui';

const TONES_BY_STATUS = {
  upcoming: 'info',
  due: 'danger',
  partial: 'warning',
  paid: 'success',
  waived: 'muted',
} as const;

export function FeeStatusBadge({ record }: { record: FeeRecord }) {
  const t = useTranslate();
  const status = getFeeStatus(record);
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`fees.statuses.${status}`)} />;
}

/** The trailing part of a record's row. */
export function FeeStatus({ record }: { record: FeeRecord }) {
  const t = useTranslate();
  const isPartial = getFeeStatus(record) === 'partial';
  return (
    <TrailingGroup>
      <FeeStatusBadge record={record} />
      <Text variant="label">
        {isPartial
          ? t('fees.balance', { amount: formatRupees(record.balanceInr) })
          : formatRupees(record.dueInr)}
      </Text>
    </TrailingGroup>
  );
}
