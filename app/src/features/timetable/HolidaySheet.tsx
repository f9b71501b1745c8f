import { holidayFieldsSchema } from '@tuition/core/timetable';
import { useApiQuery, useApiWrite } from '../../api';
import { DateField, SelectField, SubmitButton, TextField, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useWorkspace, useWorkspaceToday } from '../../session';
import { DateInput, EqualRow, Sheet } from '../../ui';

export function HolidaySheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const today = useWorkspaceToday();
  const { data: batches = [] } = useApiQuery('batches.list', { workspaceId, state: 'running' });
  const addHoliday = useApiWrite('timetable.addHoliday');
  const form = useZodForm({
    schema: holidayFieldsSchema,
    defaultValues: { name: '', firstDate: today, lastDate: today, batchId: '' },
    async onSubmit(fields) {
      await addHoliday({ workspaceId, ...fields });
      onClose();
    },
  });
  const firstDateField = useFieldBinding(form, 'firstDate');

  function changeFirstDate(date: string | null) {
    firstDateField.onChange(date);
    if (date !== null && date > form.getValues('lastDate')) form.setValue('lastDate', date);
  }

  return (
    <Sheet title={t('timetable.holidays.add')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('timetable.holidays.name')}
        placeholder={t('timetable.holidays.namePlaceholder')}
      />
      <EqualRow>
        <DateInput {...firstDateField} label={t('timetable.holidays.firstDate')} onChange={changeFirstDate} />
        <DateField form={form} name="lastDate" label={t('timetable.holidays.lastDate')} />
      </EqualRow>
      <SelectField
        form={form}
        name="batchId"
        label={t('batches.batch')}
        hint={t('timetable.holidays.hint')}
        options={[
          { value: '', label: t('timetable.allBatches') },
          ...batches.map(({ id, title }) => ({ value: id, label: title })),
        ]}
      />
      <SubmitButton form={form} submitLabel={t('timetable.holidays.save')} />
    </Sheet>
  );
}
