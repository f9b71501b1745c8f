import { useTranslate } from '../../i18n';
import { Tabs } from '../../ui';
import { useSelectedStudents, useSelectStudent } from './useSelectedStudents';
import { useSiblings } from './useSiblings';

/** A tab for each sibling who shares the login, for a `Screen`'s `tabs`. It renders nothing for one person. */
export function StudentSwitcher() {
  const t = useTranslate();
  const { siblings, findSibling } = useSiblings();
  const selectedSibling = findSibling(useSelectedStudents()[0]?.studentId);
  const selectStudent = useSelectStudent();
  if (!selectedSibling) return null;
  return (
    <Tabs
      label={t('students.switchStudent')}
      options={siblings.map(({ name, shortName }) => ({ value: name, label: shortName }))}
      value={selectedSibling.name}
      onChange={(name) => void selectStudent(name)}
    />
  );
}
