import { formatRupees } from '@tuition/core/common';
import { describeFeeRecord, type FeePurpose, type LedgerEntry } from '@tuition/core/fees';
import { useTranslate } from '../../i18n';

export function useFeeTexts() {
  const t = useTranslate();

  function describeEntry({ kind, receiptNumber }: LedgerEntry): string {
    if (receiptNumber === null) return t(`fees.entryKinds.${kind}`);
    return t(kind === 'payment' ? 'fees.receiptTitle' : 'fees.statement.reversalOf', {
      number: receiptNumber,
    });
  }

  return {
    describeEntry,
    describeRecord: (record: FeePurpose) => describeFeeRecord(record, t),
    describeProgress: ({ paidInr, dueInr }: { paidInr: number; dueInr: number }) =>
      t('fees.paidOfDue', { paid: formatRupees(paidInr), due: formatRupees(dueInr) }),
  };
}
