import { subDays } from 'date-fns/subDays';
import type { WorkspaceScope } from '../../scope';
import { findContentWithSubmissions } from './listContent';
import { isWorkOutstanding } from './views';

const OVERDUE_WINDOW_DAYS = 14;
const MAX_CANDIDATE_COUNT = 500;

/** Lists the work with a due date that the student has still to submit or correct, soonest first. */
export async function listDueWork(scope: WorkspaceScope, studentId: string, batchIds: string[]) {
  if (batchIds.length === 0) return [];
  const items = await findContentWithSubmissions(scope, studentId, {
    filter: {
      batchId: { $in: batchIds },
      dueAt: { $gte: subDays(scope.now, OVERDUE_WINDOW_DAYS) },
      state: 'published',
    },
    sort: { dueAt: 1 },
    limit: MAX_CANDIDATE_COUNT,
  });
  return items.filter(({ submission }) => isWorkOutstanding(submission));
}
