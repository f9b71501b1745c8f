import { formatTimeOfDay, parseTimeOfDay } from '@tuition/core/common';
import { classFieldsSchema, type ClassFields } from '@tuition/core/timetable';
import { uniq } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api';
import {
  DateField,
  SelectField,
  SubmitButton,
  TextField,
  TimeField,
  useFieldBinding,
  useZodForm,
} from '../../forms';
import { useTranslate } from '../../i18n';
import { useNow } from '../../react/useNow';
import { useWorkspace } from '../../session';
import { EqualRow, Notice, TimeInput, type Option } from '../../ui';

interface ClassTimeFormProps {
  defaultValues: ClassFields;
  /** Given when the batch can be chosen. */
  batchOptions?: Option<string>[];
  editsRecord?: boolean;
  submitLabel: string;
  onSubmit: (fields: ClassFields) => Promise<void>;
}

function ClashNotice(candidate: Omit<ClassFields, 'note'>) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { data: clashes = [] } = useApiQuery('timetable.listClashes', { workspaceId, ...candidate });
  if (clashes.length === 0) return null;
  const batches = uniq(clashes.map((clash) => clash.batchTitle)).join(', ');
  return <Notice tone="warning" text={t('timetable.clashWarning', { batches })} />;
}

export function ClassTimeForm({
  defaultValues,
  batchOptions,
  editsRecord,
  submitLabel,
  onSubmit,
}: ClassTimeFormProps) {
  const t = useTranslate();
  const isInWorkspaceZone = useWorkspace().utcOffsetMinutes === -useNow().getTimezoneOffset();
  const form = useZodForm({
    schema: classFieldsSchema,
    editsRecord,
    defaultValues,
    linkedFields: ['start', 'end'],
    onSubmit,
  });
  const startField = useFieldBinding(form, 'start');
  const [batchId, date, start, end] = useWatch({
    control: form.control,
    name: ['batchId', 'date', 'start', 'end'],
  });

  /** Moves the end too, so that the class keeps its length. */
  function changeStart(newStart: string) {
    const offsetMinutes = parseTimeOfDay(newStart) - parseTimeOfDay(start);
    form.setValue('end', formatTimeOfDay(parseTimeOfDay(end) + offsetMinutes));
    startField.onChange(newStart);
  }

  return (
    <>
      {batchOptions && (
        <SelectField form={form} name="batchId" label={t('batches.batch')} options={batchOptions} />
      )}
      <DateField
        form={form}
        name="date"
        label={t('timetable.date')}
        hint={isInWorkspaceZone ? undefined : t('timetable.workspaceTimeHint')}
      />
      <EqualRow>
        <TimeInput {...startField} label={t('batches.starts')} onChange={changeStart} />
        <TimeField form={form} name="end" label={t('batches.ends')} />
      </EqualRow>
      <ClashNotice batchId={batchId} date={date} start={start} end={end} />
      <TextField
        form={form}
        name="note"
        label={t('timetable.note')}
        hint={t('timetable.studentsAreTold')}
        isOptional
      />
      <SubmitButton form={form} submitLabel={submitLabel} />
    </>
  );
}
