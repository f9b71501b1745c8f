import { describeIssues } from '@tuition/core/common';
import { useEffect, useRef, useState, type RefObject } from 'react';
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
import { useFeedback } from '../ui';
import { useNewerDefaultValues, type MergeOptions } from './useNewerDefaultValues';

export interface ZodForm<Values extends FieldValues, Parsed = unknown> extends UseFormReturn<
  Values,
  unknown,
  Parsed
> {
  /** Validates and calls `onSubmit`. It never rejects: a failure is shown beside its field or as `submitError`. */
  submitForm: () => Promise<void>;
  submitError: unknown;
  /** True when saving would replace a change made elsewhere. */
  hasConflict: boolean;
  isSubmittingRef: RefObject<boolean>;
}

interface FormOptions<Values, Parsed> extends MergeOptions<NoInfer<Values>> {
  /** The schema that the server also validates with. */
  schema: z.ZodType<Parsed, Values>;
  /** When these change, so do the fields that the user has not edited. */
  defaultValues: NoInfer<Values>;
  /** Set when `defaultValues` come from a stored record, so that a change to them is someone's edit. */
  editsRecord?: boolean;
  onSubmit: (values: Parsed) => Promise<void> | void;
}

export function useZodForm<Values extends FieldValues, Parsed>({
  schema,
  defaultValues,
  editsRecord = false,
  onSubmit,
  ...mergeOptions
}: FormOptions<Values, Parsed>): ZodForm<Values, Parsed> {
  const t = useTranslate();
  const { showError } = useFeedback();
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
  const { hasConflict, clearConflict } = useNewerDefaultValues(form, defaultValues, mergeOptions);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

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
      .handleSubmit(async (values) => {
        await onSubmit(values);
        clearConflict();
      })()
      // The user can close the form while a slow request is under way.
      .catch((error: unknown) => (isMountedRef.current ? showFailure(error) : showError(error)));
    isSubmittingRef.current = false;
  }

  return { ...form, submitForm, submitError, hasConflict: editsRecord && hasConflict, isSubmittingRef };
}
