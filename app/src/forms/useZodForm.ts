import { describeIssues } from '@tuition/core/common';
import { useRef, useState, type RefObject } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { getFieldMessages } from '../api/errors';
import { useTranslate } from '../i18n';
import { useNewerDefaultValues } from './useNewerDefaultValues';

export interface ZodForm<Values extends FieldValues, Parsed = unknown> extends UseFormReturn<
  Values,
  unknown,
  Parsed
> {
  /** Validates and calls `onSubmit`. It never rejects: a failure is shown beside its field or as `submitError`. */
  submitForm: () => Promise<void>;
  submitError: unknown;
  isSubmittingRef: RefObject<boolean>;
}

interface FormOptions<Values, Parsed> {
  /** The schema that the server also validates with. */
  schema: z.ZodType<Parsed, Values>;
  /** When these change, so do the fields that the user has not edited. */
  defaultValues: NoInfer<Values>;
  /** Fields whose values depend on each other. Editing one of them counts as editing all. */
  linkedFields?: Path<NoInfer<Values>>[];
  onSubmit: (values: Parsed) => Promise<void> | void;
}

export function useZodForm<Values extends FieldValues, Parsed>({
  schema,
  defaultValues,
  linkedFields = [],
  onSubmit,
}: FormOptions<Values, Parsed>): ZodForm<Values, Parsed> {
  const t = useTranslate();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmittingRef = useRef(false);
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [path, { key, params }] of Object.entries(describeIssues(result.error.issues))) {
        set(errors, path, { type: 'validate', message: t(key, params) });
      }
      return { values: {}, errors };
    },
  });
  useNewerDefaultValues(form, defaultValues, linkedFields);

  function showFailure(error: unknown) {
    const fieldMessages = Object.entries(getFieldMessages(error)).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, { key, params }] of fieldMessages) {
      form.setError(path as Path<Values>, { message: t(key, params) }, { shouldFocus: true });
    }
    if (fieldMessages.length === 0) setSubmitError(error);
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    await form
      .handleSubmit((values) => onSubmit(values))()
      .catch(showFailure);
    isSubmittingRef.current = false;
  }

  return { ...form, submitForm, submitError, isSubmittingRef };
}
