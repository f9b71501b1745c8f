import { formatRupees } from '@tuition/core/common';
import { adjustmentFieldsSchema, type StaffFeeRecord } from '@tuition/core/fees';
import { SubmitButton, TextField, useZodForm } from '../../../forms';
import { useFormat, useTranslate } from '../../../i18n';
import { Button, joinDetails, Sheet, Stack, Text, useFeedback } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import { useFeeTexts } from '../useFeeTexts';
import type { StatementSheetProps } from './StatementSheetProps';

/** One due's history, and the form that changes or waives it. */
export function RecordSheet({ params, record, onClose }: StatementSheetProps & { record: StaffFeeRecord }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const { describeRecord, describeProgress } = useFeeTexts();
  const { showToast } = useFeedback();
  const adjustRecord = usePaymentWrite('fees.adjustRecord');
  const form = useZodForm({
    schema: adjustmentFieldsSchema,
    defaultValues: { dueInr: record.dueInr, reason: '' },
    async onSubmit(fields) {
      await adjustRecord({ ...params, feeRecordId: record.id, ...fields });
      showToast(t('common.saved'));
      onClose();
    },
  });

  function waiveRecord() {
    form.setValue('dueInr', 0);
    return form.submitForm();
  }

  return (
    <Sheet title={describeRecord(record)} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="strong">{describeProgress(record)}</Text>
        {record.createdByName !== null && (
          <Text variant="caption">
            {t('fees.statement.added', {
              name: record.createdByName,
              time: formatDateTime(record.createdAt),
            })}
          </Text>
        )}
        {record.adjustments.map(({ fromInr, toInr, byName, at, reason }, index) => (
          <Text key={index} variant="caption">
            {joinDetails(
              t('fees.statement.adjusted', {
                from: formatRupees(fromInr),
                to: formatRupees(toInr),
                name: byName ?? '',
                time: formatDateTime(at),
              }),
              reason,
            )}
          </Text>
        ))}
      </Stack>
      <TextField
        selectTextOnFocus
        form={form}
        name="dueInr"
        inputMode="numeric"
        label={t('fees.adjustment.newAmount')}
        hint={t('fees.adjustment.hint')}
      />
      <TextField isOptional form={form} name="reason" label={t('fees.reason')} />
      <Stack gap="sm">
        <SubmitButton form={form} submitLabel={t('fees.adjustment.change')} />
        {record.dueInr > 0 && (
          <Button variant="secondary" label={t('fees.adjustment.waive')} onPress={waiveRecord} />
        )}
      </Stack>
    </Sheet>
  );
}
