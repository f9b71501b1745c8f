import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslate } from '../i18n';
import { Footer, ScrollBody, useConfirm, useIsWideLayout } from '../ui';
import { SubmitButton, type SubmitProps } from './SubmitButton';
import type { ZodForm } from './useZodForm';

/** Asks before the screen is left with unsaved changes. Navigating from the form's `onSubmit` is allowed. */
export function useDiscardGuard<Values extends FieldValues, Parsed>(
  form: ZodForm<Values, Parsed>,
  hasOtherChanges = false,
): void {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  usePreventRemove(isDirty || hasOtherChanges, async ({ data }) => {
    const request = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (form.isSubmittingRef.current || (await confirmAction(request))) navigation.dispatch(data.action);
  });
}

interface FormBodyProps<Values extends FieldValues, Parsed> extends SubmitProps<Values, Parsed> {
  /** Set when state outside the form, such as attachments, would be lost on leaving. */
  hasOtherChanges?: boolean;
  children: ReactNode;
}

/** The content of a form screen. On a phone the submit button stays pinned above the keyboard. */
export function FormBody<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
  hasOtherChanges,
  children,
}: FormBodyProps<Values, Parsed>) {
  useDiscardGuard(form, hasOtherChanges);
  const isWide = useIsWideLayout();
  const submitButton = <SubmitButton form={form} submitLabel={submitLabel} />;
  return (
    <>
      <ScrollBody gap="lg">
        {children}
        {isWide && submitButton}
      </ScrollBody>
      {!isWide && <Footer>{submitButton}</Footer>}
    </>
  );
}
