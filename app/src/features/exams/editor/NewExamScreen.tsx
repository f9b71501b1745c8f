import { examFieldsSchema, MARKING_PRESETS, MAX_SECTION_COUNT } from '@tuition/core/exams';
import { addDays } from 'date-fns/addDays';
import { set as setTime } from 'date-fns/set';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { useApiWrite } from '../../../api';
import { CheckboxField, ChoiceField, FormBody, TextField, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, Divider, FieldFrame, Panel, ProgressBar, Screen, useFeedback } from '../../../ui';
import { AttachmentInput, useUploadFiles, type Attachment } from '../../files';
import { AddQuestionsStep } from './AddQuestionsStep';
import { ScheduleFields } from './ScheduleFields';
import { AnswerKeyField, BankQuestionsField, MarkingFields, type QuestionOrigin } from './SectionFields';

function getDefaultClosingTime(): string {
  return setTime(addDays(new Date(), 1), {
    hours: 21,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

export default function NewExamScreen({ params }: ScreenProps<'NewExam'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { confirmAction, showToast } = useFeedback();
  const createExam = useApiWrite('exams.create');
  const { uploadFiles, progress } = useUploadFiles(params.workspaceId);
  const [paperFiles, setPaperFiles] = useState<Attachment[]>([]);
  const [step, setStep] = useState<{ sectionIndex: number; origin: QuestionOrigin } | null>(null);

  function buildSection(number: number) {
    return {
      name: t('exams.sectionTitle', { number }),
      ...MARKING_PRESETS.jeeMain,
      questionIds: [],
      answerKey: '',
      digitMeaning: null,
    };
  }

  const form = useZodForm({
    schema: examFieldsSchema,
    defaultValues: {
      type: 'test',
      source: 'bank',
      title: '',
      opensAt: null,
      closesAt: getDefaultClosingTime(),
      durationMinutes: '60',
      releasesAtClose: true,
      shuffles: false,
      sections: [buildSection(1)],
    },
    async onSubmit(fields) {
      const paperFileIds = fields.source === 'pdf' ? await uploadFiles(paperFiles) : [];
      const { id } = await createExam({ ...params, ...fields, paperFileIds });
      showToast(t('content.savedMessages.published'));
      navigation.replace('Exam', { ...params, contentId: id });
    },
  });
  const sections = useFieldArray({ control: form.control, name: 'sections' });
  const sectionCount = sections.fields.length;
  const [type, source] = form.watch(['type', 'source']);

  async function confirmSectionRemoval(index: number) {
    const request = {
      title: t('exams.removeSection'),
      message: t('exams.removeSectionMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await confirmAction(request)) sections.remove(index);
  }

  function renderSection({ id }: { id: string }, sectionIndex: number) {
    const path = `sections.${sectionIndex}` as const;
    return (
      <Panel key={id}>
        <TextField form={form} name={`${path}.name`} label={t('exams.sectionName')} />
        {source === 'pdf' ? (
          <AnswerKeyField form={form} path={path} />
        ) : (
          <BankQuestionsField form={form} path={path} onAdd={(origin) => setStep({ sectionIndex, origin })} />
        )}
        <MarkingFields form={form} path={path} />
        {sectionCount > 1 && (
          <Button
            variant="text"
            label={t('exams.removeSection')}
            onPress={() => confirmSectionRemoval(sectionIndex)}
          />
        )}
      </Panel>
    );
  }

  if (step) {
    const path = `sections.${step.sectionIndex}.questionIds` as const;
    return (
      <AddQuestionsStep
        workspaceId={params.workspaceId}
        origin={step.origin}
        initialIds={form.getValues(path) ?? []}
        onDone={(questionIds) => {
          form.setValue(path, questionIds, { shouldDirty: true });
          setStep(null);
        }}
      />
    );
  }
  return (
    <Screen width="narrow" title={t('exams.create')}>
      <FormBody
        form={form}
        submitLabel={t('content.submitLabels.published')}
        hasOtherChanges={paperFiles.length > 0}
      >
        <ChoiceField
          form={form}
          name="type"
          label={t('content.type')}
          options={examFieldsSchema.shape.type.options.map((value) => ({
            value,
            label: t(`exams.types.${value}`),
          }))}
        />
        <TextField form={form} name="title" label={t('content.titleField')} />
        <ChoiceField
          form={form}
          name="source"
          label={t('exams.source')}
          options={examFieldsSchema.shape.source.options.map((value) => ({
            value,
            label: t(`exams.sources.${value}`),
          }))}
        />
        {source === 'pdf' && (
          <FieldFrame label={t('exams.paper')}>
            <AttachmentInput
              workspaceId={params.workspaceId}
              sources={['pdf']}
              maxCount={1}
              value={paperFiles}
              onChange={setPaperFiles}
            />
          </FieldFrame>
        )}
        {sections.fields.map(renderSection)}
        {sectionCount < MAX_SECTION_COUNT && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('exams.addSection')}
            onPress={() => sections.append(buildSection(sectionCount + 1))}
          />
        )}
        <Divider />
        <FormProvider {...form}>
          <ScheduleFields isTest={type === 'test'} />
        </FormProvider>
        {source === 'bank' && <CheckboxField form={form} name="shuffles" label={t('exams.shuffles')} />}
        {progress !== null && <ProgressBar label={t('files.uploading')} fraction={progress} />}
      </FormBody>
    </Screen>
  );
}
