import { formatRupees, rupeesSchema } from '@tuition/core/common';
import { chargeFieldsSchema, MAX_INSTALMENT_COUNT, type ChargeFields } from '@tuition/core/fees';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { DateField, SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useWorkspaceToday } from '../../session';
import { Button, EqualRow, Notice, Row, Sheet, Text, useFeedback } from '../../ui';

interface ChargeSheetProps {
  /** Says who is charged, when that is not one student. */
  notice?: string;
  onSave: (fields: ChargeFields) => Promise<unknown>;
  onClose: () => void;
}

export function ChargeSheet({ notice, onSave, onClose }: ChargeSheetProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const firstInstalment = { amountInr: '', dueOn: useWorkspaceToday() };
  const form = useZodForm({
    schema: chargeFieldsSchema,
    defaultValues: { title: '', instalments: [firstInstalment] },
    async onSubmit(charge) {
      await onSave(charge);
      showToast(t('fees.charge.added'));
      onClose();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'instalments' });
  const instalments = useWatch({ control: form.control, name: 'instalments' });
  const isSplit = fields.length > 1;
  const totalInr = sumBy(instalments, ({ amountInr }) => rupeesSchema.safeParse(amountInr).data ?? 0);

  function addInstalment() {
    const { amountInr, dueOn } = instalments[instalments.length - 1] ?? firstInstalment;
    append({ amountInr, dueOn: format(addMonths(parseISO(dueOn), 1), 'yyyy-MM-dd') }, { shouldFocus: false });
  }

  return (
    <Sheet title={t('fees.charge.add')} onClose={onClose}>
      {notice ? <Notice text={notice} /> : null}
      <TextField form={form} name="title" label={t('fees.charge.title')} hint={t('fees.charge.titleHint')} />
      {fields.map(({ id }, index) => (
        <EqualRow key={id}>
          <TextField
            form={form}
            name={`instalments.${index}.amountInr`}
            inputMode="numeric"
            label={t(isSplit ? 'fees.charge.instalmentAmount' : 'fees.amount', { number: index + 1 })}
          />
          <DateField
            form={form}
            name={`instalments.${index}.dueOn`}
            label={t(isSplit ? 'fees.charge.instalmentDate' : 'fees.columns.dueDate', {
              number: index + 1,
            })}
          />
        </EqualRow>
      ))}
      <Row wraps justify="space-between">
        <Button
          variant="text"
          icon={Plus}
          label={t('fees.charge.addInstalment')}
          isDisabled={fields.length >= MAX_INSTALMENT_COUNT}
          onPress={addInstalment}
        />
        {isSplit && (
          <Button
            variant="text"
            label={t('fees.charge.removeInstalment')}
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </Row>
      {isSplit && <Text variant="heading">{t('fees.charge.total', { amount: formatRupees(totalInr) })}</Text>}
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Sheet>
  );
}
