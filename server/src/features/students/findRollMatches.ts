import { compact } from 'es-toolkit';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { buildEmailTerm, listLookupTerms, splitWords } from './searchTerms';
import { studentCollection, type StudentDocument } from './store';

const MAX_MATCHES = 8;

/** Each element lists the terms that one word of the name matches. */
function addWordTerms(student: StudentDocument) {
  return { ...student, wordTerms: splitWords(student.name).map(listLookupTerms) };
}
type ComparableStudent = ReturnType<typeof addWordTerms>;

function isNameContained(student: ComparableStudent, other: ComparableStudent): boolean {
  return (
    student.wordTerms.length > 0 &&
    student.wordTerms.every((terms) => terms.some((term) => other.searchTerms.includes(term)))
  );
}

function getMatchScore(applicant: ComparableStudent, entry: ComparableStudent): number {
  const hasSameEmail = applicant.email !== null && applicant.email === entry.email;
  return compact([hasSameEmail, isNameContained(applicant, entry), isNameContained(entry, applicant)]).length;
}

/** True when an applicant may be merged into `student`, who has no account of their own. */
export function isUnclaimed(student: StudentDocument): boolean {
  return !student.isApplicant && (student.userId === null || student.hasLinkLogin);
}

/**
 * Maps each applicant among `studentIds` to the unclaimed roll entries that may be the same person, best first:
 * those with the same email, or where one name has every word of the other, in any script.
 */
export async function findRollMatches(
  scope: WorkspaceScope,
  studentIds: string[],
): Promise<Map<string, StudentDocument[]>> {
  if (studentIds.length === 0) return new Map();
  const students = getCollection(scope, studentCollection);
  const applicants = (await students.find({ _id: { $in: studentIds }, isApplicant: true })).map(addWordTerms);
  const lookupTerms = applicants.flatMap(({ wordTerms: [firstWordTerms = []], email }) =>
    email ? [...firstWordTerms, buildEmailTerm(email)] : firstWordTerms,
  );
  const entries = (await students.find({ searchTerms: { $in: lookupTerms } }))
    .filter(isUnclaimed)
    .map(addWordTerms);
  return new Map(
    applicants.map((applicant) => [
      applicant._id,
      entries
        .filter((entry) => getMatchScore(applicant, entry) > 0)
        .sort((first, second) => getMatchScore(applicant, second) - getMatchScore(applicant, first))
        .slice(0, MAX_MATCHES),
    ]),
  );
}
