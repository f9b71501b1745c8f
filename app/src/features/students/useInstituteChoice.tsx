import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { Chips } from '../../ui';
import { useSelectedStudents } from './useSelectedStudents';

/** The selected person's Student in one workspace, and the chips that choose it when there are several. */
export function useInstituteChoice() {
  const t = useTranslate();
  const students = useSelectedStudents();
  const [chosenStudentId, setChosenStudentId] = useState<string | null>(null);
  const student = students.find(({ studentId }) => studentId === chosenStudentId) ?? students[0];
  const instituteChips = students.length > 1 && (
    <Chips
      label={t('marks.tuition')}
      options={students.map(({ studentId, workspaceName }) => ({ value: studentId, label: workspaceName }))}
      value={student?.studentId ?? null}
      onChange={setChosenStudentId}
    />
  );
  return { student, instituteChips };
}
