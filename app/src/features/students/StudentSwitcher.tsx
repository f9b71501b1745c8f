import { normalizeName } from '@tuition/core/students';
import { uniqBy } from 'es-toolkit';
import { useTranslate } from '../../i18n';
import { useAccount } from '../../session';
import { Tabs } from '../../ui';
import { useSelectedStudents, useSelectStudent } from './useSelectedStudents';

/** A tab for each sibling who shares the login, for a `Screen`'s `tabs`. It renders nothing for one person. */
export function StudentSwitcher() {
  const t = useTranslate();
  const names = uniqBy(
    useAccount().students.map((student) => student.name),
    normalizeName,
  );
  const [selectedStudent] = useSelectedStudents();
  const selectStudent = useSelectStudent();
  if (!selectedStudent || names.length < 2) return null;
  return (
    <Tabs
      label={t('students.switchStudent')}
      options={names.map((name) => ({ value: name, label: name }))}
      value={selectedStudent.name}
      onChange={(name) => void selectStudent(name)}
    />
  );
}
