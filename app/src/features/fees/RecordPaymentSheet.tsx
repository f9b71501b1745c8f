import { formatRupees } from '@tuition/core/common';
import { paymentFieldsSchema, paymentModeSchema, type StudentFeeRecord as FeeRecord } from '@tuition/core/fees';
import { useApiWrite } from '../../api';
import { ChoiceField, DateField, SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useWorkspace, useWorkspaceToday } from '../../session';
import { Sheet, useFeedback } from '../../ui';

export function RecordPaymentSheet({ record, onClose }: { record: FeeRecord; onClose: () => void }) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const { workspaceId } = useWorkspace();
  const today = useWorkspaceToday();
  const recordPayment = useApiWrite('fees.recordPayment');
  const form = useZodForm({
    schema: paymentFieldsSchema,
    defaultValues: { amountInr: record.balanceInr, mode: 'cash', paidOn: today, note: '' },
    async onSubmit(fields) {
      await recordPayment({ workspaceId, studentId: record.studentId, ...fields, feeRecordId: record.id });
      showToast(t('fees.payment.recorded', { amount: formatRupees(fields.amountInr) }));
      onClose();
    },
  });
  return (
    <Sheet title={record.studentName} onClose={onClose}>
      <TextField
        form={form}
        name="amountInr"
        label={t('fees.amount')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceField
        form={form}
        name="mode"
        label={t('fees.mode')}
        options={paymentModeSchema.options.map((value) => ({ value, label: t(`fees.modes.${value}`) }))}
      />
      <DateField form={form} name="paidOn" label={t('fees.date')} />
      <TextField form={form} name="note" label={t('fees.note')} isOptional />
      <SubmitButton form={form} submitLabel={t('fees.payment.record')} />
    </Sheet>
  );
}
