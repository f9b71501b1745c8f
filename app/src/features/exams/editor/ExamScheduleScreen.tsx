import { examScheduleSchema, type StaffExam } from '@tuition/core/exams';
import { pick } from 'es-toolkit';
import { FormProvider } from 'react-hook-form';
import { useApiQuery, useApiWrite } from '../../../api';
import { EditedRecordView, FormBody, TextField, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Notice, Screen } from '../../../ui';
import { ScheduleFields } from './ScheduleFields';

function ScheduleForm({ params, exam }: ScreenProps<'ExamSchedule'> & { exam: StaffExam }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const updateSchedule = useApiWrite('exams.updateSchedule');
  const form = useZodForm({
    schema: examScheduleSchema,
    defaultValues: pick(exam, ['title', 'opensAt', 'closesAt', 'durationMinutes', 'releasesAtClose']),
    async onSubmit(fields) {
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
      <EditedRecordView query={query}>
        {(exam) => <ScheduleForm params={params} exam={exam} />}
      </EditedRecordView>
    </Screen>
  );
}
