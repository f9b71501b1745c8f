import type { evaluationFieldsSchema } from '@tuition/core/classwork';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type * as z from 'zod';
import { useApiClient, type RouteInput, type RouteOutput } from '../../../api';
import { FormNotices, useFieldBinding, type ZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import {
  BareTextInput,
  Button,
  createStyles,
  Footer,
  Row,
  Stack,
  Text,
  TOUCH_TARGET_SIZE,
  typography,
  useFontScale,
  useIsStackedLayout,
  useIsWideLayout,
} from '../../../ui';
import { CommentBar } from './CommentBar';

/** Feedback beyond this length needs more than one line of a phone's box. */
const ONE_LINE_FEEDBACK_LENGTH = 30;

interface EvaluationPanelProps {
  params: RouteInput<'submissions.get'>;
  submission: RouteOutput<'submissions.get'>;
  form: ZodForm<z.input<typeof evaluationFieldsSchema>, z.output<typeof evaluationFieldsSchema>>;
}

/** Feedback, marks and saving. It stays in view beside or below the pages. */
export function EvaluationPanel({ params, submission, form }: EvaluationPanelProps) {
  const t = useTranslate();
  const styles = useStyles();
  const client = useApiClient();
  const isWide = useIsWideLayout();
  const isStacked = useIsStackedLayout();
  const fontScale = useFontScale();
  const oneLineHeight = TOUCH_TARGET_SIZE + typography.body.lineHeight * Math.max(0, fontScale - 1);
  const marksField = useFieldBinding(form, 'marks');
  const { value: feedback = '', ...feedbackField } = useFieldBinding(form, 'feedback');
  const annotationsField = useFieldBinding(form, 'annotations');
  const [hasSuggestion, setHasSuggestion] = useState(false);
  const { maxMarks } = submission;
  const fieldError = marksField.error ?? feedbackField.error ?? annotationsField.error;

  function appendFeedback(text: string) {
    const typed = form.getValues('feedback') ?? '';
    if (!typed.includes(text)) feedbackField.onChange(`${typed.trim()} ${text}`.trim());
  }

  /** Adds to what the tutor has typed, and never replaces it. */
  async function fillSuggestion() {
    const draft = await client.callRoute('submissions.suggest', params);
    appendFeedback(draft.feedback);
    if (draft.marks !== null && form.getValues('marks') === '') marksField.onChange(draft.marks);
    setHasSuggestion(true);
  }

  function saveOutcome(outcome: 'evaluated' | 'returned') {
    form.setValue('outcome', outcome);
    return form.submitForm();
  }

  return (
    <Footer>
      <CommentBar
        onPick={appendFeedback}
        leading={
          submission.canSuggest &&
          !hasSuggestion && (
            <Button
              variant="text"
              icon={Sparkles}
              label={t('submissions.suggest')}
              onPress={fillSuggestion}
            />
          )
        }
      />
      {hasSuggestion && (
        <Text variant="label" color="info">
          {t('submissions.suggestionHint')}
        </Text>
      )}
      <Row align="flex-end">
        <BareTextInput
          multiline
          label={t('submissions.feedback')}
          placeholder={t('submissions.feedback')}
          value={feedback}
          onChangeText={feedbackField.onChange}
          isInvalid={feedbackField.error !== undefined}
          style={[
            styles.feedback,
            !isWide &&
              feedback.length <= ONE_LINE_FEEDBACK_LENGTH && {
                minHeight: oneLineHeight,
                height: oneLineHeight,
              },
          ]}
        />
        {submission.submittedAt !== null && (
          <Button
            variant="secondary"
            label={t('submissions.return')}
            accessibleLabel={t('submissions.returnForCorrection')}
            onPress={() => saveOutcome('returned')}
          />
        )}
      </Row>
      {fieldError !== undefined && (
        <Text role="alert" variant="label" color="danger">
          {fieldError}
        </Text>
      )}
      <FormNotices form={form} />
      <Row>
        {maxMarks !== null && (
          <>
            <BareTextInput
              selectTextOnFocus
              inputMode="decimal"
              enterKeyHint="done"
              label={t('submissions.marksOutOf', { maximum: maxMarks })}
              placeholder={isStacked ? undefined : t('submissions.marks')}
              value={String(marksField.value ?? '')}
              onChangeText={marksField.onChange}
              onSubmitEditing={() => void saveOutcome('evaluated')}
              isInvalid={marksField.error !== undefined}
              style={styles.marks}
            />
            <Text variant="strong">{t('submissions.outOf', { maximum: maxMarks })}</Text>
          </>
        )}
        <Stack fills>
          <Button
            label={t(submission.nextSubmissionId ? 'submissions.saveAndNext' : 'submissions.saveMarks')}
            onPress={() => saveOutcome('evaluated')}
          />
        </Stack>
      </Row>
    </Footer>
  );
}

const useStyles = createStyles(() => ({
  feedback: { flex: 1, minHeight: 104, maxHeight: 128 },
  marks: { width: 80, textAlign: 'center' },
}));
