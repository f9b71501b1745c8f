import type { BatchFields } from '@tuition/core/batches';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen } from '../../ui';
import { BatchForm } from './BatchForm';

const DEFAULT_VALUES = {
  subject: '',
  grade: '',
  name: '',
  feeMonthlyInr: '',
  capacity: '30',
  schedule: [1, 3, 5].map((day) => ({ day, start: '17:00', end: '18:00' })),
};

export default function NewBatchScreen({ params }: ScreenProps<'NewBatch'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createBatch = useApiWrite('batches.create');

  async function saveBatch(fields: BatchFields) {
    const { id: batchId } = await createBatch({ ...params, ...fields });
    navigation.replace('Batch', { ...params, batchId, section: 'students' });
  }

  return (
    <Screen width="narrow" title={t('batches.create')}>
      <BatchForm defaultValues={DEFAULT_VALUES} onSubmit={saveBatch} />
    </Screen>
  );
}
