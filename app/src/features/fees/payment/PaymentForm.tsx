import { formatRupees, type StudentParams } from '@tuition/core/common';
import { paymentFieldsSchema, type RecordedPayment } from '@tuition/core/fees';
import { useState } from 'react';
import { useApiQuery } from '../../../api';
import { CheckboxField, SelectField, SubmitButton, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useWorkspaceToday } from '../../../session';
import { usePaymentWrite } from '../../paymentLinks';
import { useFeeTexts } from '../useFeeTexts';
import { TransferFields } from './TransferFields';

interface PaymentFormProps {
  params: StudentParams;
  amountInr: number;
  feeRecordId?: string;
  onRecorded: (payment: RecordedPayment & { amountInr: number }) => void;
}

export function PaymentForm({ params, amountInr, feeRecordId = '', onRecorded }: PaymentFormProps) {
  const t = useTranslate();
  const { describeRecord } = useFeeTexts();
  const recordPayment = usePaymentWrite('fees.recordPayment');
  // The form can be saved before this arrives: it only adds the optional choices.
  const statement = useApiQuery('fees.getStatement', params).data;
  // A newer `amountInr` must not replace the amount that the user has checked against the payment.
  const [initialAmountInr] = useState(amountInr);
  const form = useZodForm({
    schema: paymentFieldsSchema,
    defaultValues: {
      amountInr: initialAmountInr || '',
      mode: 'cash',
      paidOn: useWorkspaceToday(),
      note: '',
      feeRecordId,
      extendsValidity: true,
    },
    async onSubmit(fields) {
      onRecorded({ ...(await recordPayment({ ...params, ...fields })), amountInr: fields.amountInr });
    },
  });
  const recordOptions = (statement?.records ?? [])
    .filter((record) => record.balanceInr > 0)
    .map((record) => ({
      value: record.id,
      label: t('fees.payment.option', {
        purpose: describeRecord(record),
        amount: formatRupees(record.balanceInr),
      }),
    }))
    .reverse();

  return (
    <>
      <TransferFields form={form} />
      {recordOptions.length > 1 && (
        <SelectField
          form={form}
          name="feeRecordId"
          label={t('fees.payment.applyTo')}
          options={[{ value: '', label: t('fees.payment.oldestFirst') }, ...recordOptions]}
        />
      )}
      {statement?.terms.some(({ validUntil }) => validUntil !== null) && (
        <CheckboxField
          form={form}
          name="extendsValidity"
          label={t('fees.payment.extendValidity')}
          hint={t('fees.payment.extendValidityHint')}
        />
      )}
      <SubmitButton form={form} submitLabel={t('fees.payment.record')} />
    </>
  );
}
