import { batchFieldsSchema, type BatchFields } from '@tuition/core/batches';
import type * as z from 'zod';
import { FormBody, TextField, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { EqualRow } from '../../ui';
import { ScheduleClashNotice } from '../timetable';
import { ScheduleInput } from './ScheduleInput';

interface BatchFormProps {
  defaultValues: z.input<typeof batchFieldsSchema>;
  /** Absent for a new batch. */
  batchId?: string;
  feeHint?: string;
  onSubmit: (fields: BatchFields) => Promise<void>;
}

export function BatchForm({ defaultValues, batchId, feeHint, onSubmit }: BatchFormProps) {
  const t = useTranslate();
  const form = useZodForm({
    schema: batchFieldsSchema,
    editsRecord: batchId !== undefined,
    defaultValues,
    onSubmit,
  });
  const scheduleField = useFieldBinding(form, 'schedule');
  return (
    <FormBody form={form} submitLabel={t('batches.save')}>
      <EqualRow>
        <TextField
          form={form}
          name="subject"
          label={t('batches.subject')}
          placeholder={t('batches.subjectPlaceholder')}
        />
        <TextField
          form={form}
          name="grade"
          label={t('batches.grade')}
          placeholder={t('batches.gradePlaceholder')}
        />
      </EqualRow>
      <TextField
        form={form}
        name="name"
        label={t('batches.name')}
        placeholder={t('batches.namePlaceholder')}
        isOptional
      />
      <EqualRow>
        <TextField
          form={form}
          name="feeMonthlyInr"
          label={t('batches.fee')}
          hint={feeHint}
          inputMode="numeric"
        />
        <TextField form={form} name="capacity" label={t('batches.capacity')} inputMode="numeric" />
      </EqualRow>
      <ScheduleInput {...scheduleField} />
      <ScheduleClashNotice batchId={batchId} schedule={scheduleField.value} />
    </FormBody>
  );
}
