import type { StaffBatch } from '@tuition/core/batches';
import { toValidationMessage, type BatchParams } from '@tuition/core/common';
import { nextBatchFieldsSchema, suggestNextGrade } from '@tuition/core/enrolments';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useApiWrite, usePagedQuery } from '../../api';
import { FormBody, SelectField, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, Checkbox, Notice, Panel, QueryView, Section, Stack, useFeedback } from '../../ui';
import { useBatchOptions } from './options';

const NEW_BATCH = 'new';
const promotionSchema = nextBatchFieldsSchema.extend({
  targetBatchId: z.string().min(1, toValidationMessage('enrolments.chooseBatch')),
});

/** The screen calls this, so that the choices load together with the batch. */
export function usePromotionChoices(params: BatchParams) {
  return {
    otherBatches: useBatchOptions().filter((option) => option.value !== params.batchId),
    enrolmentsQuery: usePagedQuery('enrolments.list', { ...params, status: 'active', limit: 100 }),
  };
}

interface PromotionFormProps extends ReturnType<typeof usePromotionChoices> {
  params: BatchParams;
  batch: StaffBatch;
}

export function PromotionForm({ params, batch, otherBatches, enrolmentsQuery }: PromotionFormProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const canCreateBatch = useWorkspace().hasPermission('batches.manage');
  const promoteBatch = useApiWrite('enrolments.promote');
  const [excludedEnrolmentIds, setExcludedEnrolmentIds] = useState<string[]>([]);
  const form = useZodForm({
    schema: promotionSchema,
    defaultValues: {
      targetBatchId: canCreateBatch ? NEW_BATCH : '',
      grade: suggestNextGrade(batch.grade),
      feeMonthlyInr: batch.admission?.feeMonthlyInr ?? 0,
    },
    async onSubmit({ targetBatchId, ...nextBatchFields }) {
      const target = targetBatchId === NEW_BATCH ? nextBatchFields : { batchId: targetBatchId };
      const { batchId, movedCount } = await promoteBatch({ ...params, target, excludedEnrolmentIds });
      showToast(t('enrolments.promotion.done', { count: movedCount }));
      navigation.replace('Batch', { ...params, batchId, section: 'students' });
    },
  });
  const isNewBatch = useWatch({ control: form.control, name: 'targetBatchId' }) === NEW_BATCH;

  return (
    <FormBody
      form={form}
      hasOtherChanges={excludedEnrolmentIds.length > 0}
      submitLabel={t('enrolments.promotion.confirm', {
        count: batch.activeCount - excludedEnrolmentIds.length,
      })}
    >
      <SelectField
        form={form}
        name="targetBatchId"
        label={t('enrolments.promotion.target')}
        hint={isNewBatch ? t('enrolments.promotion.newBatchHint') : undefined}
        placeholder={t('enrolments.chooseBatch')}
        options={
          canCreateBatch
            ? [{ value: NEW_BATCH, label: t('enrolments.promotion.newBatch') }, ...otherBatches]
            : otherBatches
        }
      />
      {isNewBatch && (
        <>
          <TextField form={form} name="grade" label={t('enrolments.promotion.grade')} />
          <TextField
            form={form}
            name="feeMonthlyInr"
            label={t('enrolments.promotion.fee')}
            inputMode="numeric"
          />
        </>
      )}
      <Notice text={t('enrolments.moveHint')} />
      <Section title={t('enrolments.promotion.students')}>
        <QueryView query={enrolmentsQuery}>
          {({ items }) => (
            <Panel>
              <Stack gap="none">
                {items.map(({ id, studentName }) => (
                  <Checkbox
                    key={id}
                    label={studentName}
                    value={!excludedEnrolmentIds.includes(id)}
                    onChange={() => setExcludedEnrolmentIds(xor(excludedEnrolmentIds, [id]))}
                  />
                ))}
                {enrolmentsQuery.hasNextPage && (
                  <Button
                    variant="text"
                    label={t('common.showMore')}
                    onPress={() => enrolmentsQuery.fetchNextPage()}
                  />
                )}
              </Stack>
            </Panel>
          )}
        </QueryView>
      </Section>
    </FormBody>
  );
}
