import {
  contentFieldsSchema,
  contentTypeSchema,
  type Content,
  type ContentFields,
} from '@tuition/core/classwork';
import type { BatchParams } from '@tuition/core/common';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useRef, useState, type ReactNode } from 'react';
import {
  ChoiceField,
  DateTimeField,
  FormBody,
  TextField,
  useEditedList,
  useFieldBinding,
  useZodForm,
} from '../../../forms';
import { useTranslate } from '../../../i18n';
import { Button, Divider, FieldFrame, Notice, ProgressBar } from '../../../ui';
import { AttachmentInput, useUploadFiles, type Attachment } from '../../files';
import { RichTextInput } from '../../richText';
import { OtherBatchesField, TopicField, VideoLinksField } from './contentInputs';
import type { ContentFormValues } from './formValues';

const ANSWER_MODES = ['upload', 'paper'] as const;
const STATES = ['published', 'scheduled', 'draft'] as const;
const DEFAULT_PUBLISH_TIME = '07:00';

export type SavedContentFields = ContentFields & { attachmentIds: string[] };

interface ContentFormProps {
  params: BatchParams;
  defaultValues: ContentFormValues;
  /** The item being edited. */
  content?: Content;
  header?: ReactNode;
  /** `addsNextDay` is true when the tutor asked to go on to the next day's item. */
  onSubmit: (fields: SavedContentFields, addsNextDay: boolean) => Promise<void>;
}

export function ContentForm({ params, defaultValues, content, header, onSubmit }: ContentFormProps) {
  const t = useTranslate();
  const { uploadFiles, progress } = useUploadFiles(params.workspaceId);
  const attachments = useEditedList<Attachment>(content?.attachments);
  const addsNextDay = useRef(false);
  const form = useZodForm({
    schema: contentFieldsSchema,
    editsRecord: content !== undefined,
    defaultValues,
    linkedFields: ['state', 'publishAt'],
    listFields: ['videoUrls'],
    onSubmit: async (fields) =>
      onSubmit({ ...fields, attachmentIds: await uploadFiles(attachments.items) }, addsNextDay.current),
  });
  const bodyBinding = useFieldBinding(form, 'body');
  // The editor reads its value once, so it is remounted when the field takes a newer stored body.
  const [editorKey, setEditorKey] = useState(content?.body);
  if (content && bodyBinding.value === content.body && editorKey !== content.body) setEditorKey(content.body);
  const [type, answerMode, state = 'published'] = form.watch(['type', 'answerMode', 'state']);
  const isPublished = content?.state === 'published';

  async function submitAndAddNextDay() {
    addsNextDay.current = true;
    await form.submitForm();
    addsNextDay.current = false;
  }

  return (
    <FormBody
      form={form}
      submitLabel={t(isPublished ? 'common.save' : `content.submitLabels.${state}`)}
      hasOtherChanges={attachments.isEdited}
    >
      {header}
      <ChoiceField
        form={form}
        name="type"
        label={t('content.type')}
        options={contentTypeSchema.options.map((value) => ({ value, label: t(`content.types.${value}`) }))}
      />
      <TextField form={form} name="title" label={t('content.titleField')} />
      <TopicField form={form} params={params} />
      <RichTextInput key={editorKey} {...bodyBinding} label={t('content.body')} isOptional />
      <FieldFrame label={t('content.attachments')} isOptional>
        <AttachmentInput
          workspaceId={params.workspaceId}
          value={attachments.items}
          onChange={attachments.setItems}
        />
      </FieldFrame>
      <VideoLinksField form={form} />
      {type !== 'material' && (
        <>
          <Divider />
          <ChoiceField
            form={form}
            name="answerMode"
            label={t('content.answerMode')}
            options={ANSWER_MODES.map((value) => ({ value, label: t(`content.answerModes.${value}`) }))}
          />
          {answerMode === 'upload' && (
            <DateTimeField form={form} name="dueAt" label={t('content.dueDate')} isOptional />
          )}
          <TextField
            form={form}
            name="maxMarks"
            label={t('content.maxMarks')}
            inputMode="numeric"
            isOptional={answerMode === 'upload'}
          />
        </>
      )}
      {!isPublished && (
        <>
          <Divider />
          <ChoiceField
            form={form}
            name="state"
            label={t('content.when')}
            options={STATES.map((value) => ({ value, label: t(`content.whenOptions.${value}`) }))}
          />
          {state === 'scheduled' && (
            <DateTimeField
              form={form}
              name="publishAt"
              label={t('content.publishDate')}
              defaultTime={DEFAULT_PUBLISH_TIME}
            />
          )}
        </>
      )}
      <OtherBatchesField form={form} params={params} />
      {progress !== null && <ProgressBar label={t('files.uploading')} fraction={progress} />}
      {/* The editor cannot be focused on an error, and it is out of sight from the end of the form. */}
      {bodyBinding.error !== undefined && <Notice tone="warning" text={t('content.checkBody')} />}
      {state === 'scheduled' && !content && (
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('content.scheduleAndContinue')}
          onPress={submitAndAddNextDay}
        />
      )}
    </FormBody>
  );
}
