import type { StudentFields } from '@tuition/core/enrolments';
import { normalizeName } from '@tuition/core/students';
import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import { buildSearchTerms } from './searchTerms';
import type { StudentDocument } from './store';

/** Returns a student's own fields, with null for the omitted ones, and the fields that derive from them. */
export function buildStoredFields({
  name,
  rollNumber = null,
  phone = null,
  email = null,
  guardianName = null,
  guardianPhone = null,
}: Pick<StudentFields, 'name'> & Partial<StudentFields>) {
  const fields = { name, rollNumber, phone, email, guardianName, guardianPhone };
  return { ...fields, sortName: normalizeName(name), searchTerms: buildSearchTerms(fields) };
}

export function buildStudent(
  scope: WorkspaceScope,
  fields: Pick<StudentDocument, 'name'> & Partial<StudentDocument>,
): StudentDocument {
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    userId: null,
    hasLinkLogin: false,
    personalLink: null,
    isApplicant: false,
    activeEnrolmentCount: 0,
    createdAt: scope.now,
    ...fields,
    ...buildStoredFields(fields),
  };
}
