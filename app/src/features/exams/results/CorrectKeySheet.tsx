import {
  keyCorrectionSchema,
  questionStatusSchema,
  type ExamParams,
  type ExamQuestion,
} from '@tuition/core/exams';
import { serializeAnswerKey } from '@tuition/core/questions';
import { useApiQuery, useApiWrite } from '../../../api';
import { ChoiceField, SubmitButton, TextField, useAssertUnchanged, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { QueryView, Sheet, useFeedback } from '../../../ui';
import { QuestionView } from '../../questions';

interface CorrectKeySheetProps {
  params: ExamParams;
  question: ExamQuestion;
  /** False when the question is printed on a PDF paper. */
  hasBody: boolean;
  onClose: () => void;
}

function toFormValues({ key, status }: ExamQuestion) {
  return { answer: serializeAnswerKey(key), status };
}

export function CorrectKeySheet({ params, question, hasBody, onClose }: CorrectKeySheetProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const questionParams = { ...params, index: question.index };
  const bodyQuery = useApiQuery('exams.getQuestion', questionParams, { isEnabled: hasBody });
  const assertUnchanged = useAssertUnchanged('exams.get', params, ({ questions }) => {
    const storedQuestion = questions.find(({ index }) => index === question.index);
    return storedQuestion && toFormValues(storedQuestion);
  });
  const correctKey = useApiWrite('exams.correctKey');
  const defaultValues = toFormValues(question);
  const form = useZodForm({
    schema: keyCorrectionSchema,
    editsRecord: true,
    defaultValues,
    async onSubmit(fields) {
      await assertUnchanged(defaultValues);
      await correctKey({ ...questionParams, ...fields });
      onClose();
      showToast(t('exams.markedAgain'));
    },
  });
  return (
    <Sheet
      title={t('exams.correctKeyFor', { number: question.number })}
      onClose={onClose}
      footer={<SubmitButton form={form} submitLabel={t('exams.saveAndMark')} />}
    >
      <TextField
        form={form}
        name="answer"
        label={t('questions.answer')}
        hint={t(`questions.answerHints.${question.kind}`)}
        autoCorrect={false}
      />
      <ChoiceField
        form={form}
        name="status"
        label={t('exams.status')}
        options={questionStatusSchema.options.map((value) => ({
          value,
          label: t(`exams.statuses.${value}`),
        }))}
      />
      {hasBody && (
        <QueryView query={bodyQuery}>
          {(body) => <QuestionView workspaceId={params.workspaceId} question={{ ...question, ...body }} />}
        </QueryView>
      )}
    </Sheet>
  );
}
