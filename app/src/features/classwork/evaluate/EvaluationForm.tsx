import { evaluationFieldsSchema } from '@tuition/core/classwork';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiWrite, type RouteOutput } from '../../../api';
import { useAssertUnchanged, useDiscardGuard, useFieldBinding, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, createStyles, Notice, useFeedback, useIsWideLayout } from '../../../ui';
import { SubmissionHeader } from '../SubmissionHeader';
import { EvaluationPanel } from './EvaluationPanel';
import { WorkPages } from './WorkPages';

type Submission = RouteOutput<'submissions.get'>;

/** The feedback with which an earlier version was returned, or an empty string. */
function getCorrectionRequest({ status, feedback }: Submission): string {
  return status === 'submitted' || status === 'late' ? feedback : '';
}

function toFormValues(submission: Submission) {
  return {
    outcome: 'evaluated' as const,
    marks: submission.marks ?? '',
    feedback: getCorrectionRequest(submission) ? '' : submission.feedback,
    annotations: submission.annotations,
  };
}

export function EvaluationForm({ params, submission }: ScreenProps<'Evaluate'> & { submission: Submission }) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const assertUnchanged = useAssertUnchanged('submissions.get', params, toFormValues);
  const evaluateSubmission = useApiWrite('submissions.evaluate');
  const setExcused = useApiWrite('submissions.setExcused');
  // A resubmission does not replace the pages under the tutor's pen. The marks go with this version.
  const [shownWork, setShownWork] = useState(submission);
  const { status, isLate, isExcused, nextSubmissionId } = submission;
  const correctionRequest = getCorrectionRequest(submission);

  const defaultValues = toFormValues(submission);
  const form = useZodForm({
    schema: evaluationFieldsSchema,
    editsRecord: true,
    defaultValues,
    listFields: ['annotations'],
    async onSubmit(fields) {
      await assertUnchanged(defaultValues);
      await evaluateSubmission({ ...params, ...fields, version: shownWork.version });
      if (nextSubmissionId) {
        // Changing the parameter swaps the student without a screen transition.
        navigation.setParams({ submissionId: nextSubmissionId });
      } else {
        showToast(t('common.saved'));
        navigation.goBack();
      }
    },
  });
  useDiscardGuard(form);
  const { value: annotations = [], onChange: setAnnotations } = useFieldBinding(form, 'annotations');

  const excuseButton = (isLate || isExcused) && (
    <Button
      variant="text"
      label={t(isExcused ? 'submissions.undoExcuse' : 'submissions.excuse')}
      onPress={() => setExcused({ ...params, isExcused: !isExcused })}
    />
  );
  return (
    <>
      {submission.version !== shownWork.version && (
        <Notice
          tone="warning"
          text={t('submissions.newerVersion')}
          action={{ label: t('submissions.showNewVersion'), onPress: () => setShownWork(submission) }}
        />
      )}
      {status === 'returned' && <Notice tone="warning" text={t('submissions.awaitsCorrection')} />}
      <View style={[styles.layout, isWide && styles.wideLayout]}>
        <WorkPages
          key={shownWork.version}
          workspaceId={params.workspaceId}
          submission={shownWork}
          annotations={annotations}
          onAnnotationsChange={setAnnotations}
          header={
            <>
              <SubmissionHeader submission={submission} control={excuseButton} />
              {correctionRequest !== '' && (
                <Notice text={t('submissions.correctionRequest', { feedback: correctionRequest })} />
              )}
            </>
          }
        />
        <View style={isWide && styles.sidePanel}>
          <EvaluationPanel params={params} submission={submission} form={form} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  layout: { flex: 1 },
  wideLayout: { flexDirection: 'row' },
  sidePanel: { width: '40%' },
}));
