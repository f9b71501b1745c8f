import { MARKING_PRESETS, type ExamFields, type examFieldsSchema } from '@tuition/core/exams';
import { DIGIT_MEANINGS, parseKeyList, serializeAnswerKey } from '@tuition/core/questions';
import { isEqual } from 'es-toolkit';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Library from 'lucide-react-native/icons/library';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { CheckboxField, ChoiceField, TextField, useFieldBinding, type ZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { Button, ChoiceInput, EqualRow, FieldFrame, joinDetails, Notice, Stack } from '../../../ui';

type PresetName = keyof typeof MARKING_PRESETS;
const PRESET_NAMES = Object.keys(MARKING_PRESETS) as PresetName[];

export type QuestionOrigin = 'bank' | 'paste';

interface SectionProps {
  form: ZodForm<z.input<typeof examFieldsSchema>, ExamFields>;
  path: `sections.${number}`;
}

export function MarkingFields({ form, path }: SectionProps) {
  const t = useTranslate();
  const { correctMarks, penalty, hasPartialCredit } = useWatch({ control: form.control, name: path });
  const marking = { correctMarks: Number(correctMarks), penalty: Number(penalty), hasPartialCredit };

  function applyPreset(name: PresetName) {
    form.setValue(`${path}.correctMarks`, MARKING_PRESETS[name].correctMarks);
    form.setValue(`${path}.penalty`, MARKING_PRESETS[name].penalty);
    form.setValue(`${path}.hasPartialCredit`, MARKING_PRESETS[name].hasPartialCredit);
  }

  return (
    <>
      <ChoiceInput
        label={t('exams.marking')}
        options={PRESET_NAMES.map((value) => ({ value, label: t(`exams.presets.${value}`) }))}
        value={PRESET_NAMES.find((name) => isEqual(MARKING_PRESETS[name], marking)) ?? null}
        onChange={applyPreset}
      />
      <EqualRow>
        {(['correctMarks', 'penalty'] as const).map((name) => (
          <TextField
            key={name}
            form={form}
            name={`${path}.${name}`}
            label={t(`exams.${name}`)}
            inputMode="decimal"
          />
        ))}
      </EqualRow>
      <CheckboxField form={form} name={`${path}.hasPartialCredit`} label={t('exams.partialCredit')} />
    </>
  );
}

/** Shows how the key is read while it is typed. */
export function AnswerKeyField({ form, path }: SectionProps) {
  const t = useTranslate();
  const { answerKey = '', digitMeaning = null } = useWatch({ control: form.control, name: path });
  const { entries, hasBareDigits, problem } = parseKeyList(answerKey, digitMeaning);
  const answers = entries.map(({ number, key }) => `${number}.\u00A0${serializeAnswerKey(key)}`);
  return (
    <>
      <TextField
        form={form}
        name={`${path}.answerKey`}
        label={t('exams.answerKey')}
        hint={t('exams.answerKeyHint')}
        autoCorrect={false}
        multiline
      />
      {hasBareDigits && (
        <ChoiceField
          form={form}
          name={`${path}.digitMeaning`}
          label={t('exams.digitMeaning')}
          options={DIGIT_MEANINGS.map((value) => ({ value, label: t(`exams.digitMeanings.${value}`) }))}
        />
      )}
      {problem && answerKey !== '' && <Notice tone="warning" text={t(problem.key, problem.params)} />}
      {!problem && (
        <Notice
          tone="success"
          text={`${t('exams.questionCount', { count: entries.length })}\n${joinDetails(...answers)}`}
        />
      )}
    </>
  );
}

export function BankQuestionsField({
  form,
  path,
  onAdd,
}: SectionProps & { onAdd: (origin: QuestionOrigin) => void }) {
  const t = useTranslate();
  const { value = [], error } = useFieldBinding(form, `${path}.questionIds`);
  return (
    <FieldFrame
      label={t('exams.questionCount', { count: value.length })}
      error={value.length === 0 ? error : undefined}
    >
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('questions.paste')}
          onPress={() => onAdd('paste')}
        />
        <Button
          variant="secondary"
          icon={Library}
          label={t('exams.pickFromBank')}
          onPress={() => onAdd('bank')}
        />
      </Stack>
    </FieldFrame>
  );
}
