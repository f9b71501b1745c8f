import { expiryFieldsSchema, type Enrolment } from '@tuition/core/enrolments';
import { useApiWrite } from '../../api';
import { DateField, SubmitButton, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Sheet } from '../../ui';

export function ExpirySheet({ enrolment, onClose }: { enrolment: Enrolment; onClose: () => void }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const setExpiry = useApiWrite('enrolments.setExpiry');
  const form = useZodForm({
    schema: expiryFieldsSchema,
    defaultValues: { validUntil: enrolment.validUntil },
    async onSubmit({ validUntil }) {
      await setExpiry({ workspaceId, enrolmentId: enrolment.id, validUntil });
      onClose();
    },
  });
  return (
    <Sheet title={enrolment.studentName} onClose={onClose}>
      <DateField
        form={form}
        name="validUntil"
        label={t('enrolments.expiryDate')}
        hint={t('enrolments.expiryHint')}
        isOptional
      />
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Sheet>
  );
}
