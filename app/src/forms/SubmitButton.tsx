import { use } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslate } from '../i18n';
import { Button, ErrorNotice } from '../ui';
import { RecordRefreshContext } from './EditedRecordView';
import type { ZodForm } from './useZodForm';

export interface SubmitProps<Values extends FieldValues, Parsed> {
  form: ZodForm<Values, Parsed>;
  submitLabel: string;
}

/** The form's failure, if any, and its submit button. Use it directly in a `Sheet`. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
}: SubmitProps<Values, Parsed>) {
  const t = useTranslate();
  // Saving a cached record would undo the changes that have not arrived yet.
  const isRefreshing = use(RecordRefreshContext);
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        label={isRefreshing ? t('common.checkingForChanges') : submitLabel}
        isDisabled={isRefreshing}
        onPress={form.submitForm}
      />
    </>
  );
}
