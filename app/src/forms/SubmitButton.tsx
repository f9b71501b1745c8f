import type { FieldValues } from 'react-hook-form';
import { Button } from '../ui';
import { FormNotices } from './FormNotices';
import type { ZodForm } from './useZodForm';

export interface SubmitProps<Values extends FieldValues, Parsed> {
  form: ZodForm<Values, Parsed>;
  submitLabel: string;
}

/** The form's notices and its submit button. Use it directly in a `Sheet`. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
}: SubmitProps<Values, Parsed>) {
  return (
    <>
      <FormNotices form={form} />
      <Button label={submitLabel} onPress={form.submitForm} />
    </>
  );
}
