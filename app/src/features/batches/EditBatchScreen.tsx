import type { BatchFields } from '@tuition/core/batches';
import { useApiQuery, useApiWrite, usePreloadQuery } from '../../api';
import { EditedRecordView } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen, useFeedback } from '../../ui';
import { BatchForm } from './BatchForm';

export default function EditBatchScreen({ params }: ScreenProps<'EditBatch'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const query = useApiQuery('batches.get', params);
  usePreloadQuery('timetable.listTeacherSchedules', params);
  const updateBatch = useApiWrite('batches.update');

  async function saveBatch(fields: BatchFields) {
    await updateBatch({ ...params, ...fields });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen width="narrow" title={t('batches.edit')} subtitle={query.data?.title}>
      <EditedRecordView query={query}>
        {(batch) => (
          <BatchForm
            defaultValues={{ ...batch, feeMonthlyInr: batch.admission?.feeMonthlyInr ?? '' }}
            batchId={params.batchId}
            feeHint={t('batches.feeChangeHint')}
            onSubmit={saveBatch}
          />
        )}
      </EditedRecordView>
    </Screen>
  );
}
