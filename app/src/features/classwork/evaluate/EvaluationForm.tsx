import { evaluationFieldsSchema } from '@tuition/core/classwork';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiWrite, type RouteOutput } from '../../../api';
import { useDiscardGuard, useFieldBinding, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, createStyles, Notice, useFeedback, useIsWideLayout } from '../../../ui';
import { SubmissionHeader } from '../SubmissionHeader';
import { EvaluationPanel } from './EvaluationPanel';
import { WorkPages } from './WorkPages';

export function EvaluationForm({
  params,
  submission,
}: ScreenProps<'Evaluate'> & { submission: RouteOutput<'submissions.get'> }) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const evaluateSubmission = useApiWrite('submissions.evaluate');
  const setExcused = useApiWrite('submissions.setExcused');
  // A resubmission does not replace the pages under the tutor's pen. The marks go with this version.
  const [shownWork, setShownWork] = useState(submission);
  const { status, isLate, isExcused, nextSubmissionId } = submission;
  const correctionRequest = status === 'submitted' || status === 'late' ? submission.feedback : '';

  const form = useZodForm({
    schema: evaluationFieldsSchema,
    defaultValues: {
      outcome: 'evaluated',
      marks: submission.marks ?? '',
      feedback: correctionRequest ? '' : submission.feedback,
      annotations: submission.annotations,
    },
    async onSubmit(fields) {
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
