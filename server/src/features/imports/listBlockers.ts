import { formatBatchTitle } from '@tuition/core/batches';
import type { ImportPreview } from '@tuition/core/imports';
import type { WorkspaceScope } from '../../scope';
import { getRemainingUsage } from '../workspaces';
import type { ImportPlan } from './planImport';

/** Lists every plan limit and batch capacity that `plan` would exceed. */
export async function listBlockers(
  scope: WorkspaceScope,
  plan: ImportPlan,
): Promise<ImportPreview['blockers']> {
  const uncountedPeople = plan.additions
    .filter(({ person, batch }) => batch && !person.existing?.activeEnrolmentCount)
    .map((addition) => addition.person);
  const neededCounts = { students: new Set(uncountedPeople).size, batches: plan.summary.newBatchCount };

  const blockers: ImportPreview['blockers'] = [];
  for (const counter of ['students', 'batches'] as const) {
    const params = { needed: neededCounts[counter], remaining: await getRemainingUsage(scope, counter) };
    if (params.needed > params.remaining)
      blockers.push({ isPlanLimit: true, message: { key: `imports.limits.${counter}`, params } });
  }
  for (const {
    target: { existing },
    additions,
  } of plan.batches) {
    if (!existing) continue;
    const params = {
      batch: formatBatchTitle(existing),
      needed: additions.length,
      remaining: existing.capacity - existing.activeCount,
    };
    if (params.needed > params.remaining)
      blockers.push({ isPlanLimit: false, message: { key: 'imports.limits.capacity', params } });
  }
  return blockers;
}
