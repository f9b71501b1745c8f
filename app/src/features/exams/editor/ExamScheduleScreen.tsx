import { examScheduleSchema, type StaffExam } from '@tuition/core/exams';
import { pick } from 'es-toolkit';
import { FormProvider } from 'react-hook-form';
import { useApiQuery, useApiWrite } from '../../../api';
import { FormBody, TextField, useAssertUnchanged, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Notice, QueryView, Screen } from '../../../ui';
import { ScheduleFields } from './ScheduleFields';

function toFormValues(exam: StaffExam) {
  return pick(exam, ['title', 'opensAt', 'closesAt', 'durationMinutes', 'releasesAtClose']);
}

function ScheduleForm({ params, exam }: ScreenProps<'ExamSchedule'> & { exam: StaffExam }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const assertUnchanged = useAssertUnchanged('exams.get', params, toFormValues);
  const updateSchedule = useApiWrite('exams.updateSchedule');
  const defaultValues = toFormValues(exam);
  const form = useZodForm({
    schema: examScheduleSchema,
    editsRecord: true,
    defaultValues,
    async onSubmit(fields) {
      await assertUnchanged(defaultValues);
      await updateSchedule({ ...params, ...fields });
      navigation.popTo('Exam', params);
    },
  });
  return (
    <FormProvider {...form}>
      <FormBody form={form} submitLabel={t('common.save')}>
        <TextField form={form} name="title" label={t('content.titleField')} />
        {exam.releasedAt ? (
          <Notice text={t('exams.released')} />
        ) : (
          <ScheduleFields isTest={exam.type === 'test'} />
        )}
      </FormBody>
    </FormProvider>
  );
}

export default function ExamScheduleScreen({ params }: ScreenProps<'ExamSchedule'>) {
  const t = useTranslate();
  const query = useApiQuery('exams.get', params);
  return (
    <Screen width="narrow" title={t('exams.editSchedule')}>
      <QueryView query={query}>{(exam) => <ScheduleForm params={params} exam={exam} />}</QueryView>
    </Screen>
  );
}
