import type { AuthorRole, DoubtParams } from '@tuition/core/doubts';
import { getCollection } from '../../access';
import { createForbiddenError, createNotFoundError } from '../../errors';
import type { CallerScope } from '../../scope';
import { doubtCollection, type DoubtDocument } from './store';

/** Loads a doubt that the caller may see, with the role in which `studentId` makes them take part. */
export async function loadDoubt(
  scope: CallerScope,
  { batchId, doubtId, studentId }: DoubtParams,
): Promise<{ doubt: DoubtDocument; role: AuthorRole }> {
  // The guard admits staff whatever `studentId` is, and a student who omits it.
  const holdsClaimedRole = studentId ? scope.enrolments.length > 0 : scope.member !== null;
  if (!holdsClaimedRole) throw createForbiddenError();

  const doubt = await getCollection(scope, doubtCollection).findOneOrThrow({ _id: doubtId, batchId });
  if (!studentId) return { doubt, role: 'staff' };
  if (studentId === doubt.studentId) return { doubt, role: 'asker' };
  if (doubt.isPrivate) throw createNotFoundError();
  return { doubt, role: 'classmate' };
}
