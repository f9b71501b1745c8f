import { newStudentFieldsSchema } from '@tuition/core/enrolments';
import { normalizeName } from '@tuition/core/students';
import { useState } from 'react';
import { useApiClient, useApiQuery, useApiWrite } from '../../api';
import { FormBody, SelectField, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Checkbox, QueryView, Screen, Text, useFeedback } from '../../ui';
import { useBatchOptions } from '../enrolments';
import { useFormatBatches } from './RollEntryRow';
import { StudentDetailFields } from './StudentDetailFields';

const EMPTY_FIELDS = { name: '', rollNumber: '', phone: '', email: '', guardianName: '', guardianPhone: '' };

interface AddStudentFormProps {
  workspaceId: string;
  defaultBatchId: string;
}

function AddStudentForm({ workspaceId, defaultBatchId }: AddStudentFormProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const client = useApiClient();
  const formatBatches = useFormatBatches();
  const { showToast, confirmAction } = useFeedback();
  const batchOptions = useBatchOptions();
  const addStudent = useApiWrite('enrolments.addStudent');
  const [addsAnother, setAddsAnother] = useState(false);

  /** Resolves to false when the roll has someone called `name` and the user does not want a second. */
  async function confirmNamesake(name: string): Promise<boolean> {
    const { items } = await client.callRoute('students.list', { workspaceId, search: name });
    const namesake = items.find((student) => normalizeName(student.name) === normalizeName(name));
    if (!namesake) return true;
    return confirmAction({
      title: t('students.namesakeTitle'),
      message: t('students.namesakeMessage', { name: namesake.name, batches: formatBatches(namesake) }),
      confirmLabel: t('students.namesakeConfirm'),
      isDestructive: false,
    });
  }

  const form = useZodForm({
    schema: newStudentFieldsSchema,
    defaultValues: { ...EMPTY_FIELDS, batchId: defaultBatchId },
    async onSubmit(fields) {
      if (!(await confirmNamesake(fields.name))) return;
      const { id: studentId } = await addStudent({ workspaceId, ...fields });
      showToast(t('students.added', { name: fields.name }));
      if (addsAnother) form.reset({ ...EMPTY_FIELDS, batchId: fields.batchId ?? '' });
      else navigation.replace('Student', { workspaceId, studentId });
    },
  });

  return (
    <FormBody form={form} submitLabel={t('students.save')}>
      <Text color="muted">{t('students.addIntro')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('students.fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      <SelectField
        form={form}
        name="batchId"
        label={t('students.fields.batch')}
        options={[...batchOptions, { value: '', label: t('students.noBatch') }]}
      />
      <Checkbox label={t('students.addAnother')} value={addsAnother} onChange={setAddsAnother} />
      <StudentDetailFields form={form} />
    </FormBody>
  );
}

export default function AddStudentScreen({ params: { workspaceId, batchId } }: ScreenProps<'AddStudent'>) {
  const t = useTranslate();
  const batchesQuery = useApiQuery('batches.list', { workspaceId });
  const onlyBatchId = batchesQuery.data?.length === 1 ? batchesQuery.data[0]?.id : undefined;
  return (
    <Screen width="narrow" title={t('students.add')}>
      <QueryView query={batchesQuery}>
        {() => <AddStudentForm workspaceId={workspaceId} defaultBatchId={batchId ?? onlyBatchId ?? ''} />}
      </QueryView>
    </Screen>
  );
}
