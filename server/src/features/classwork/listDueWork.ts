import { isClosedTest } from '@tuition/core/classwork';
import { subDays } from 'date-fns/subDays';
import type { WorkspaceScope } from '../../scope';
import { findContentWithSubmissions } from './listContent';
import { isWorkOutstanding } from './views';

const WINDOW_DAYS = 14;
const MAX_CANDIDATE_COUNT = 500;

/**
 * Lists the work that the student can still submit or correct, until `WINDOW_DAYS` after its due date,
 * or after its publication when it has no due date.
 */
export async function listDueWork(scope: WorkspaceScope, studentId: string, batchIds: string[]) {
  if (batchIds.length === 0) return [];
  const batchId = { $in: batchIds };
  const withinWindow = { $gte: subDays(scope.now, WINDOW_DAYS) };
  const items = await findContentWithSubmissions(scope, studentId, {
    filter: {
      state: 'published',
      $or: [
        { batchId, dueAt: withinWindow },
        { batchId, publishedAt: withinWindow, dueAt: null, answerMode: { $in: ['upload', 'questions'] } },
      ],
    },
    sort: { dueAt: 1 },
    limit: MAX_CANDIDATE_COUNT,
  });
  return items.filter((item) => isWorkOutstanding(item.submission) && !isClosedTest(item, scope.now));
}
