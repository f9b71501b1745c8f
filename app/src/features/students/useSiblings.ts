import { getShortName, normalizeName } from '@tuition/core/students';
import { uniqBy, without } from 'es-toolkit';
import { useAccount } from '../../session';

/** The people who share the login. `siblings` is empty, and no name is found, when there is only one. */
export function useSiblings() {
  const { students } = useAccount();
  const names = uniqBy(
    students.map((student) => student.name),
    normalizeName,
  );
  const siblings =
    names.length < 2
      ? []
      : names.map((name) => ({ name, shortName: getShortName(name, without(names, name)) }));

  function findSibling(studentId: string | null | undefined) {
    const student = students.find((candidate) => candidate.studentId === studentId);
    return student && siblings.find(({ name }) => normalizeName(name) === normalizeName(student.name));
  }
  return { siblings, findSibling };
}
