import type { StaffBatch } from '@tuition/core/batches';
import type { ClassFields } from '@tuition/core/timetable';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Notice, QueryView, Sheet, useFeedback } from '../../ui';
import { ClassTimeForm } from './ClassTimeForm';

const DEFAULT_TIME = { start: '17:00', end: '18:00' };

interface AddClassSheetProps {
  defaultDate: string;
  onAdded: (date: string) => void;
  onClose: () => void;
}

export function AddClassSheet({ defaultDate, onAdded, onClose }: AddClassSheetProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const { workspaceId } = useWorkspace();
  const query = useApiQuery('batches.list', { workspaceId, state: 'running' });
  const addClass = useApiWrite('timetable.addClass');

  async function saveClass(fields: ClassFields) {
    await addClass({ workspaceId, ...fields });
    showToast(t('timetable.classAdded'));
    onAdded(fields.date);
    onClose();
  }

  function renderForm(batches: StaffBatch[]) {
    const [firstBatch] = batches;
    if (!firstBatch) return <Notice text={t('timetable.noBatches')} />;
    const { start, end } = firstBatch.schedule[0] ?? DEFAULT_TIME;
    return (
      <ClassTimeForm
        defaultValues={{ batchId: firstBatch.id, date: defaultDate, start, end, note: '' }}
        batchOptions={batches.map(({ id, title }) => ({ value: id, label: title }))}
        submitLabel={t('timetable.addClass')}
        onSubmit={saveClass}
      />
    );
  }

  return (
    <Sheet title={t('timetable.statuses.extra')} onClose={onClose}>
      <QueryView query={query}>{renderForm}</QueryView>
    </Sheet>
  );
}
