import type { MessageKey } from '@tuition/core/i18n';
import { isEntitledState, PAID_PLANS } from '@tuition/core/plans';
import { sortBy } from 'es-toolkit';
import { getCollection, workspaceCollection } from '../../access';
import { emitEvent } from '../../events';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { queueNotification } from '../notifications';
import { subscriptionCollection } from './store';

export function notifyOwner(scope: WorkspaceScope, key: MessageKey): Promise<void> {
  return queueNotification(scope, {
    kind: 'workspace',
    audience: { type: 'staff', permission: 'workspace.manage' },
    message: { key },
    path: '/plan',
  });
}

/**
 * Gives the workspace the highest plan among its subscriptions. It goes by their last confirmed state and not
 * by their dates, so a store outage downgrades nobody.
 */
export async function applyBestPlan(scope: WorkspaceScope): Promise<void> {
  const subscriptions = await getCollection(scope, subscriptionCollection).find({ state: { $ne: 'ended' } });
  const best = sortBy(
    subscriptions.filter(({ state }) => isEntitledState(state)),
    [({ plan }) => PAID_PLANS.indexOf(plan), ({ expiresAt }) => expiresAt?.getTime() ?? Infinity],
  ).at(-1);
  const plan = best?.plan ?? 'basic';

  const previous = await getCollection(scope, workspaceCollection).findOneAndUpdate(
    {},
    { $set: { plan, planExpiresAt: best?.expiresAt ?? null } },
    { returnDocument: 'before' },
  );
  publishChange(scope, [`staff:${scope.workspace._id}`], ['account', 'plans', 'home', 'analytics']);
  if (plan === previous?.plan) return;
  await emitEvent(scope, 'planChanged', {});
  await recordActivity(scope, [
    { category: 'money', studentId: null, message: { key: `plans.changed.${plan}` } },
  ]);
  await notifyOwner(scope, `plans.changed.${plan}`);
}
