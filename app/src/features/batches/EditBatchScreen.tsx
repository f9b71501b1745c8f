import type { BatchFields, StaffBatch } from '@tuition/core/batches';
import { useApiQuery, useApiWrite, usePreloadQuery } from '../../api';
import { useAssertUnchanged } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { QueryView, Screen, useFeedback } from '../../ui';
import { BatchForm } from './BatchForm';

function toFormValues({ subject, grade, name, schedule, capacity, admission }: StaffBatch) {
  return { subject, grade, name, schedule, capacity, feeMonthlyInr: admission?.feeMonthlyInr ?? '' };
}

export default function EditBatchScreen({ params }: ScreenProps<'EditBatch'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const query = useApiQuery('batches.get', params);
  usePreloadQuery('timetable.listTeacherSchedules', params);
  const assertUnchanged = useAssertUnchanged('batches.get', params, toFormValues);
  const updateBatch = useApiWrite('batches.update');

  async function saveBatch(batch: StaffBatch, fields: BatchFields) {
    await assertUnchanged(toFormValues(batch));
    await updateBatch({ ...params, ...fields });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen width="narrow" title={t('batches.edit')} subtitle={query.data?.title}>
      <QueryView query={query}>
        {(batch) => (
          <BatchForm
            defaultValues={toFormValues(batch)}
            batchId={params.batchId}
            feeHint={t('batches.feeChangeHint')}
            onSubmit={(fields) => saveBatch(batch, fields)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
