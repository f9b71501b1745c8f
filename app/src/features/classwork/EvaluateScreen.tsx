import { evaluationFieldsSchema } from '@tuition/core/classwork';
import { useApiQuery, useApiWrite, type RouteOutput } from '../../api';
import { FormBody, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { QueryView, Screen } from '../../ui';
import { SubmittedWork } from './SubmittedWork';

function EvaluationForm({
  params,
  submission,
}: ScreenProps<'Evaluate'> & { submission: RouteOutput<'submissions.get'> }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const evaluateSubmission = useApiWrite('submissions.evaluate');
  const { maxMarks, version } = submission;
  const form = useZodForm({
    schema: evaluationFieldsSchema,
    defaultValues: { marks: submission.marks ?? '', feedback: submission.feedback },
    async onSubmit(fields) {
      await evaluateSubmission({ ...params, ...fields, version });
      navigation.goBack();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('submissions.saveMarks')}>
      <SubmittedWork workspaceId={params.workspaceId} submission={submission} maxMarks={maxMarks} />
      {maxMarks !== null && (
        <TextField
          form={form}
          name="marks"
          label={t('submissions.marksOutOf', { maximum: maxMarks })}
          inputMode="decimal"
        />
      )}
      <TextField form={form} name="feedback" label={t('submissions.feedback')} multiline isOptional />
    </FormBody>
  );
}

export default function EvaluateScreen({ params }: ScreenProps<'Evaluate'>) {
  const t = useTranslate();
  const query = useApiQuery('submissions.get', params);
  return (
    <Screen
      width="narrow"
      title={query.data?.studentName ?? t('submissions.evaluate')}
      subtitle={query.data?.contentTitle}
    >
      <QueryView query={query}>
        {(submission) => <EvaluationForm key={submission.version} params={params} submission={submission} />}
      </QueryView>
    </Screen>
  );
}
