import { toValidationMessage } from '@tuition/core/common';
import * as z from 'zod';
import { useApiQuery } from '../../api';
import { ChoiceField, SelectField, SubmitButton, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Notice, QueryView, Sheet } from '../../ui';

const MAX_CHIP_COUNT = 6;
const choiceSchema = z.object({ batchId: z.string().min(1, toValidationMessage('enrolments.chooseBatch')) });

interface ChooseBatchSheetProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  excludedBatchIds: string[];
  onChoose: (batchId: string) => Promise<void>;
  onClose: () => void;
}

export function ChooseBatchSheet({
  title,
  label,
  hint,
  submitLabel,
  excludedBatchIds,
  onChoose,
  onClose,
}: ChooseBatchSheetProps) {
  const t = useTranslate();
  const query = useApiQuery('batches.list', { workspaceId: useWorkspace().workspaceId });
  const options = (query.data ?? [])
    .filter((batch) => !excludedBatchIds.includes(batch.id))
    .map((batch) => ({ value: batch.id, label: batch.title }));
  const form = useZodForm({
    schema: choiceSchema,
    defaultValues: { batchId: '' },
    async onSubmit({ batchId }) {
      await onChoose(batchId);
      onClose();
    },
  });
  const BatchField = options.length > MAX_CHIP_COUNT ? SelectField : ChoiceField;
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>
        {() =>
          options.length === 0 ? (
            <Notice text={t('enrolments.noOtherBatch')} />
          ) : (
            <>
              <BatchField form={form} name="batchId" label={label} hint={hint} options={options} />
              <SubmitButton form={form} submitLabel={submitLabel} />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
