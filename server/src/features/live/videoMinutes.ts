import { getMonthOfDate, MINUTE_MS } from '@tuition/core/common';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { liveSessionCollection } from './store';

/** Returns the room time of the sessions that started in the current month, running ones included. */
export async function getVideoMinutesUsed(scope: WorkspaceScope): Promise<number> {
  const durationMs = { $subtract: [{ $ifNull: ['$endedAt', scope.now] }, '$startedAt'] };
  const [total] = await getCollection(scope, liveSessionCollection).aggregate<{ durationMs: number }>([
    { $match: { month: getMonthOfDate(scope.today) } },
    { $group: { _id: null, durationMs: { $sum: durationMs } } },
  ]);
  return Math.round((total?.durationMs ?? 0) / MINUTE_MS);
}
