import { formatRupees } from '@tuition/core/common';
import { paymentFieldsSchema } from '@tuition/core/fees';
import { useState } from 'react';
import { SubmitButton, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useWorkspaceToday } from '../../../session';
import { Sheet, useFeedback } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import { TransferFields } from '../payment/TransferFields';
import type { StatementSheetProps } from './StatementSheetProps';

export function RefundSheet({ params, creditInr, onClose }: StatementSheetProps & { creditInr: number }) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const recordRefund = usePaymentWrite('fees.recordRefund');
  // A newer `creditInr` must not replace the amount that the user has checked against the refund.
  const [initialAmountInr] = useState(creditInr);
  const form = useZodForm({
    schema: paymentFieldsSchema,
    defaultValues: { amountInr: initialAmountInr || '', mode: 'cash', paidOn: useWorkspaceToday(), note: '' },
    async onSubmit({ amountInr, mode, paidOn, note }) {
      await recordRefund({ ...params, amountInr, mode, paidOn, note });
      showToast(t('fees.refund.recorded', { amount: formatRupees(amountInr) }));
      onClose();
    },
  });
  return (
    <Sheet title={t('fees.refund.title')} onClose={onClose}>
      <TransferFields form={form} amountHint={t('fees.refund.limit', { amount: formatRupees(creditInr) })} />
      <SubmitButton form={form} submitLabel={t('fees.refund.record')} />
    </Sheet>
  );
}
