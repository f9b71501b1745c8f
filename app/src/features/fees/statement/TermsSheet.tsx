import { formatRupees } from '@tuition/core/common';
import { termsFieldsSchema, type EnrolmentTerms } from '@tuition/core/fees';
import { SubmitButton, TextField, useZodForm } from '../../../forms';
import { useFormat, useTranslate } from '../../../i18n';
import { Sheet, Text, useFeedback } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import type { StatementSheetProps } from './StatementSheetProps';

export function TermsSheet({ params, terms, onClose }: StatementSheetProps & { terms: EnrolmentTerms }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const { showToast } = useFeedback();
  const setTerms = usePaymentWrite('fees.setTerms');
  const { enrolmentId, concessionInr, ownFeeInr, lastChange } = terms;
  const form = useZodForm({
    schema: termsFieldsSchema,
    defaultValues: { concessionInr, ownFeeInr: ownFeeInr ?? '', reason: lastChange?.reason ?? '' },
    async onSubmit(fields) {
      await setTerms({ ...params, enrolmentId, ...fields });
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <Sheet title={terms.batchTitle} onClose={onClose}>
      <TextField
        selectTextOnFocus
        form={form}
        name="concessionInr"
        inputMode="numeric"
        label={t('fees.terms.concession')}
        hint={t('fees.terms.concessionHint')}
      />
      <TextField
        isOptional
        form={form}
        name="ownFeeInr"
        inputMode="numeric"
        label={t('fees.terms.ownFee')}
        hint={t('fees.terms.ownFeeHint', { amount: formatRupees(terms.batchFeeInr) })}
      />
      <TextField isOptional form={form} name="reason" label={t('fees.reason')} />
      {lastChange && (
        <Text variant="caption">
          {t('fees.terms.changed', { name: lastChange.byName ?? '', time: formatDateTime(lastChange.at) })}
        </Text>
      )}
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Sheet>
  );
}
