import { hasPermission } from '@tuition/core/access';
import type { ApiInputs } from '@tuition/core/contract';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import { addId, findPage } from '../../db';
import type { StaffScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { findRollMatches } from '../students';

export async function listEnrolments(scope: StaffScope, input: ApiInputs['enrolments']['list']) {
  const batchFilter = input.batchId ? { batchId: input.batchId } : buildBatchAccessFilter(scope.member);
  const page = await findPage(
    getCollection(scope, enrolmentCollection),
    { filter: { status: input.status, ...batchFilter }, sortField: 'studentSortName', direction: 1 },
    input,
  );
  const offersMatches = input.status === 'pending' && hasPermission(scope.member.role, 'students.manage');
  const [enrolments, matchesByStudentId] = await Promise.all([
    addBatchTitles(scope, page.items),
    findRollMatches(scope, offersMatches ? page.items.map((enrolment) => enrolment.studentId) : []),
  ]);
  const items = enrolments.map((enrolment) => ({
    ...addId(enrolment),
    status: getEffectiveStatus(enrolment, scope.today),
    matchingStudentIds: (matchesByStudentId.get(enrolment.studentId) ?? []).map((student) => student._id),
  }));
  return { ...page, items };
}
