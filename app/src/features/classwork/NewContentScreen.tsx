import { contentFieldsSchema, contentTypeSchema } from '@tuition/core/classwork';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { ChoiceField, DateTimeField, FormBody, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { FieldFrame, ProgressBar, Screen, useFeedback } from '../../ui';
import { AttachmentInput, useUploadFiles, type Attachment } from '../files';

export default function NewContentScreen({ params }: ScreenProps<'NewContent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const createContent = useApiWrite('content.create');
  const { uploadFiles, progress } = useUploadFiles(params.workspaceId);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const form = useZodForm({
    schema: contentFieldsSchema,
    defaultValues: { type: 'assignment', title: '', body: '', dueAt: null, maxMarks: '10' },
    async onSubmit(fields) {
      await createContent({ ...params, ...fields, attachmentIds: await uploadFiles(attachments) });
      showToast(t('content.savedMessages.published'));
      navigation.goBack();
    },
  });

  return (
    <Screen width="narrow" title={t('content.create')}>
      <FormBody
        form={form}
        submitLabel={t('content.submitLabels.published')}
        hasOtherChanges={attachments.length > 0}
      >
        <ChoiceField
          form={form}
          name="type"
          label={t('content.type')}
          options={contentTypeSchema.options.map((value) => ({ value, label: t(`content.types.${value}`) }))}
        />
        <TextField form={form} name="title" label={t('content.titleField')} />
        <TextField form={form} name="body" label={t('content.body')} multiline isOptional />
        <FieldFrame label={t('content.attachments')} isOptional>
          <AttachmentInput workspaceId={params.workspaceId} value={attachments} onChange={setAttachments} />
        </FieldFrame>
        {progress !== null && <ProgressBar label={t('files.uploading')} fraction={progress} />}
        {form.watch('type') !== 'material' && (
          <>
            <DateTimeField form={form} name="dueAt" label={t('content.dueDate')} isOptional />
            <TextField
              form={form}
              name="maxMarks"
              label={t('content.maxMarks')}
              inputMode="numeric"
              isOptional
            />
          </>
        )}
      </FormBody>
    </Screen>
  );
}
