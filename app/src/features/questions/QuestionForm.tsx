import {
  OPTION_LETTERS,
  QUESTION_KINDS,
  questionFieldsSchema,
  serializeAnswerKey,
} from '@tuition/core/questions';
import Plus from 'lucide-react-native/icons/plus';
import type { RouteInput, RouteOutput } from '../../api';
import { ChoiceField, FormBody, TextField, useEditedList, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { Button, Divider, FieldFrame, Panel, ProgressBar, Row } from '../../ui';
import { AttachmentInput, useUploadFiles, type Attachment } from '../files';
import { QuestionView } from './QuestionView';
import { TagInputs } from './TagInputs';

const BLANK_OPTIONS = ['', '', '', ''];

interface QuestionFormProps {
  workspaceId: string;
  /** The question being edited. */
  question?: RouteOutput<'questions.get'>;
  onSubmit: (input: RouteInput<'questions.create'>) => Promise<void>;
}

export function QuestionForm({ workspaceId, question, onSubmit }: QuestionFormProps) {
  const t = useTranslate();
  const { uploadFiles, progress } = useUploadFiles(workspaceId);
  const pictures = useEditedList<Attachment>(question?.pictures);
  const solutionPictures = useEditedList<Attachment>(question?.solutionPictures);
  const {
    kind: initialKind = 'single',
    text = '',
    solution = '',
    subject = '',
    chapter = '',
    key = [],
  } = question ?? {};
  const form = useZodForm({
    schema: questionFieldsSchema,
    editsRecord: question !== undefined,
    defaultValues: {
      kind: initialKind,
      text,
      solution,
      subject,
      chapter,
      options: question?.options.length ? question.options : BLANK_OPTIONS,
      answer: serializeAnswerKey(key),
    },
    linkedFields: ['kind', 'text', 'options', 'answer'],
    onSubmit: async (fields) =>
      onSubmit({
        ...fields,
        workspaceId,
        pictureIds: await uploadFiles(pictures.items),
        solutionPictureIds: await uploadFiles(solutionPictures.items),
      }),
  });
  const [kind, options = []] = form.watch(['kind', 'options']);
  const subjectBinding = useFieldBinding(form, 'subject');
  const chapterBinding = useFieldBinding(form, 'chapter');

  function renderPictureInput(label: string, { items, setItems }: typeof pictures) {
    return (
      <FieldFrame label={label} isOptional>
        <AttachmentInput
          workspaceId={workspaceId}
          sources={['camera', 'photos']}
          value={items}
          onChange={setItems}
        />
      </FieldFrame>
    );
  }

  return (
    <FormBody
      form={form}
      submitLabel={t('common.save')}
      hasOtherChanges={pictures.isEdited || solutionPictures.isEdited}
    >
      {question && (
        <Panel>
          <QuestionView workspaceId={workspaceId} question={question} />
        </Panel>
      )}
      <ChoiceField
        form={form}
        name="kind"
        label={t('questions.kind')}
        options={QUESTION_KINDS.map((value) => ({ value, label: t(`questions.kinds.${value}`) }))}
      />
      <TextField
        form={form}
        name="text"
        label={t('questions.text')}
        hint={t('richText.mathsHint')}
        multiline
      />
      {renderPictureInput(t('questions.pictures'), pictures)}
      {kind !== 'numerical' &&
        OPTION_LETTERS.slice(0, options.length).map((letter, index) => (
          <TextField
            key={letter}
            form={form}
            name={`options.${index}`}
            label={t('questions.option', { letter })}
          />
        ))}
      {kind !== 'numerical' && options.length < OPTION_LETTERS.length && (
        <Row>
          <Button
            variant="text"
            icon={Plus}
            label={t('questions.addOption')}
            onPress={() => form.setValue('options', [...options, ''])}
          />
        </Row>
      )}
      <TextField
        form={form}
        name="answer"
        label={t('questions.answer')}
        hint={t(`questions.answerHints.${kind}`)}
        autoCorrect={false}
      />
      <Divider />
      <TextField form={form} name="solution" label={t('questions.solution')} multiline isOptional />
      {renderPictureInput(t('questions.solutionPictures'), solutionPictures)}
      <Divider />
      <TagInputs workspaceId={workspaceId} subject={subjectBinding} chapter={chapterBinding} />
      {progress !== null && <ProgressBar label={t('files.uploading')} fraction={progress} />}
    </FormBody>
  );
}
