import type { StudentBatchParams, StudentParams } from '@tuition/core/common';
import type { StudentFields } from '@tuition/core/enrolments';
import { parsePersonalLinkToken } from '@tuition/core/students';
import type { Classroom, Institute } from './classroom';

/** Adds an active student who has no login. */
export async function addRollStudent(
  { owner, params }: Pick<Classroom, 'owner' | 'params'>,
  fields: Partial<StudentFields> = {},
): Promise<StudentBatchParams> {
  const { id: studentId } = await owner.api.enrolments.addStudent({
    ...params,
    name: 'Kabir Rao',
    ...fields,
  });
  return { ...params, studentId };
}

export async function createLinkToken(
  { owner }: Institute,
  { workspaceId, studentId }: StudentParams,
): Promise<string> {
  const { url } = await owner.api.students.createLink({ workspaceId, studentId });
  const token = parsePersonalLinkToken(url);
  if (!token) throw new Error(`URL "${url}" is not a personal link`);
  return token;
}
