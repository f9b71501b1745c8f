import { usePreventRemove } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import { Screen } from '../../../ui';
import { ImportQuestions, QuestionList } from '../../questions';
import type { QuestionOrigin } from './SectionFields';

interface AddQuestionsStepProps {
  workspaceId: string;
  origin: QuestionOrigin;
  initialIds: string[];
  /** Receives the section's questions, in the order in which they were chosen. */
  onDone: (questionIds: string[]) => void;
}

/** Replaces the form while a section's questions are chosen. Going back returns to the form. */
export function AddQuestionsStep({ workspaceId, origin, initialIds, onDone }: AddQuestionsStepProps) {
  const t = useTranslate();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  usePreventRemove(true, () => onDone(selectedIds));

  if (origin === 'paste')
    return (
      <Screen width="narrow" title={t('questions.paste')}>
        <ImportQuestions workspaceId={workspaceId} onImported={(ids) => onDone([...selectedIds, ...ids])} />
      </Screen>
    );
  return (
    <Screen
      title={t('exams.pickFromBank')}
      subtitle={t('exams.questionCount', { count: selectedIds.length })}
      mainAction={{ label: t('common.done'), onPress: () => onDone(selectedIds) }}
    >
      <QuestionList
        workspaceId={workspaceId}
        selectedIds={selectedIds}
        onPressQuestion={(id) => setSelectedIds((ids) => xor(ids, [id]))}
      />
    </Screen>
  );
}
