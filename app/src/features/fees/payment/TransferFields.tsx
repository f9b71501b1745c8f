import { paymentModeSchema, type paymentFieldsSchema } from '@tuition/core/fees';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField, DateField, TextField } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { EqualRow } from '../../../ui';

type Schema = typeof paymentFieldsSchema;

interface TransferFieldsProps {
  form: { control: Control<z.input<Schema>, unknown, z.output<Schema>> };
  amountHint?: string;
}

/** The fields that a payment and a refund share. */
export function TransferFields({ form, amountHint }: TransferFieldsProps) {
  const t = useTranslate();
  const modeOptions = paymentModeSchema.options.map((value) => ({ value, label: t(`fees.modes.${value}`) }));
  return (
    <>
      <TextField
        selectTextOnFocus
        form={form}
        name="amountInr"
        inputMode="numeric"
        label={t('fees.amount')}
        hint={amountHint}
      />
      <EqualRow>
        <ChoiceField form={form} name="mode" label={t('fees.mode')} options={modeOptions} />
        <DateField form={form} name="paidOn" label={t('fees.date')} />
      </EqualRow>
      <TextField isOptional form={form} name="note" label={t('fees.note')} />
    </>
  );
}
