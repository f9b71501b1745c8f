import { useFormState, type FieldValues } from 'react-hook-form';
import { RecordChangedError } from '../api/errors';
import { useTranslate } from '../i18n';
import { ErrorNotice, Notice } from '../ui';
import type { ZodForm } from './useZodForm';

/** Why the last save failed, and a warning when the next one would replace a change made elsewhere. */
export function FormNotices<Values extends FieldValues, Parsed>({ form }: { form: ZodForm<Values, Parsed> }) {
  const t = useTranslate();
  const { isSubmitting } = useFormState({ control: form.control });
  // The form's own write can arrive as a change event before its response does.
  if (!form.hasConflict || isSubmitting) return <ErrorNotice error={form.submitError} />;
  return (
    <>
      {!(form.submitError instanceof RecordChangedError) && <ErrorNotice error={form.submitError} />}
      <Notice tone="warning" text={t('common.editConflict')} />
    </>
  );
}
