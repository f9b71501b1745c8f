import type { examScheduleSchema } from '@tuition/core/exams';
import { useFormContext } from 'react-hook-form';
import type * as z from 'zod';
import { CheckboxField, DateTimeField, TextField } from '../../../forms';
import { useTranslate } from '../../../i18n';

const DEFAULT_OPENING_TIME = '09:00';

/** Needs a `FormProvider` whose values include those of `examScheduleSchema`. */
export function ScheduleFields({ isTest }: { isTest: boolean }) {
  const t = useTranslate();
  const form = useFormContext<z.input<typeof examScheduleSchema>>();
  return (
    <>
      {isTest && (
        <TextField form={form} name="durationMinutes" label={t('exams.duration')} inputMode="numeric" />
      )}
      <DateTimeField
        form={form}
        name="opensAt"
        label={t('exams.opensAt')}
        hint={t('exams.opensAtHint')}
        defaultTime={DEFAULT_OPENING_TIME}
        isOptional
      />
      <DateTimeField
        form={form}
        name="closesAt"
        label={t(isTest ? 'exams.closesAt' : 'content.dueDate')}
        isOptional={!isTest}
      />
      {isTest && <CheckboxField form={form} name="releasesAtClose" label={t('exams.releasesAtClose')} />}
    </>
  );
}
