import type { FieldValues } from 'react-hook-form';
import { Button, ErrorNotice } from '../ui';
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
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button label={submitLabel} onPress={form.submitForm} />
    </>
  );
}
