import { hasPlanFeature, PLAN_LIMITS, type PlanFeature } from '@tuition/core/workspaces';
import { getCollection, workspaceCollection, type WorkspaceDocument } from '../../access';
import { createError } from '../../errors';
import type { WorkspaceScope } from '../../scope';

type UsageCounter = keyof WorkspaceDocument['usage'];

/** Adds `amount` to a counter only if the result stays within the plan's limit. Otherwise throws PLAN_LIMIT. */
export async function reserveUsage(
  scope: WorkspaceScope,
  counter: UsageCounter,
  amount: number,
): Promise<void> {
  if (amount === 0) return;
  const limit = PLAN_LIMITS[scope.workspace.plan][counter];
  const { matchedCount } = await getCollection(scope, workspaceCollection).updateOne(
    { [`usage.${counter}`]: { $lte: limit - amount } },
    { $inc: { [`usage.${counter}`]: amount } },
  );
  if (matchedCount === 0) throw createError('PLAN_LIMIT', `workspaces.limits.${counter}`, { limit });
}

export async function releaseUsage(
  scope: WorkspaceScope,
  counter: UsageCounter,
  amount: number,
): Promise<void> {
  if (amount === 0) return;
  await getCollection(scope, workspaceCollection).updateOne({}, { $inc: { [`usage.${counter}`]: -amount } });
}

/** Reads how much of a limit is left. It is advisory: only `reserveUsage` enforces the limit. */
export async function getRemainingUsage(scope: WorkspaceScope, counter: UsageCounter): Promise<number> {
  const { usage } = await getCollection(scope, workspaceCollection).findOneOrThrow({}, { fields: ['usage'] });
  return Math.max(0, PLAN_LIMITS[scope.workspace.plan][counter] - usage[counter]);
}

export function requirePlanFeature(scope: WorkspaceScope, feature: PlanFeature): void {
  if (!hasPlanFeature(scope.workspace.plan, feature))
    throw createError('PLAN_LIMIT', 'workspaces.limits.feature');
}
