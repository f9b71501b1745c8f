import { formatRupees } from '@tuition/core/common';
import { termsFieldsSchema, type EnrolmentTerms } from '@tuition/core/fees';
import { SubmitButton, TextField, useAssertUnchanged, useZodForm } from '../../../forms';
import { useFormat, useTranslate } from '../../../i18n';
import { Sheet, Text, useFeedback } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import type { StatementSheetProps } from './StatementSheetProps';

function toFormValues({ concessionInr, ownFeeInr, lastChange }: EnrolmentTerms) {
  return { concessionInr, ownFeeInr: ownFeeInr ?? '', reason: lastChange?.reason ?? '' };
}

export function TermsSheet({ params, terms, onClose }: StatementSheetProps & { terms: EnrolmentTerms }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const { showToast } = useFeedback();
  const setTerms = usePaymentWrite('fees.setTerms');
  const { enrolmentId, lastChange } = terms;
  const assertUnchanged = useAssertUnchanged('fees.getStatement', params, (statement) => {
    const storedTerms = statement.terms.find((candidate) => candidate.enrolmentId === enrolmentId);
    return storedTerms && toFormValues(storedTerms);
  });
  const defaultValues = toFormValues(terms);
  const form = useZodForm({
    schema: termsFieldsSchema,
    editsRecord: true,
    defaultValues,
    async onSubmit(fields) {
      await assertUnchanged(defaultValues);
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
