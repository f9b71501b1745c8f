import { createHash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import { isEntitledState, type PaidPlan, type SubscriptionState } from '@tuition/core/plans';
import { getCollection, workspaceCollection } from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import type { StoreSubscription } from '../../ports/PlanBilling';
import type { Scope, WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { applyBestPlan, notifyOwner } from './applyBestPlan';
import { subscriptionCollection, type StoreReference, type SubscriptionDocument } from './store';

export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

type VerifiedSubscription = StoreSubscription & { plan: PaidPlan };

function buildDocumentId({ store, subscriptionId }: StoreReference): string {
  return createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
}

function getEffectiveState({ state, expiresAt }: StoreSubscription, now: Date): SubscriptionState {
  const hasPaidTimeLeft = expiresAt !== null && expiresAt > now;
  return state === 'cancelled' && !hasPaidTimeLeft ? 'ended' : state;
}

/** Daily and at expiry, or sooner while a payment or an acknowledgement is outstanding. */
function getNextCheckTime(state: SubscriptionState, subscription: StoreSubscription, now: Date): Date | null {
  if (state === 'ended') return null;
  if (state === 'pending' || subscription.acknowledgePurchase)
    return new Date(now.getTime() + RETRY_INTERVAL_MS);
  const { expiresAt } = subscription;
  const tomorrow = new Date(now.getTime() + DAY_MS);
  return expiresAt && expiresAt > now && expiresAt < tomorrow ? expiresAt : tomorrow;
}

/** Apple keeps a subscription's id when its buyer subscribes again for another workspace. */
async function removeFromPreviousWorkspace(scope: Scope, stored: SubscriptionDocument): Promise<void> {
  await getUnscopedCollection(scope, subscriptionCollection).deleteOne({ _id: stored._id });
  const workspace = await getUnscopedCollection(scope, workspaceCollection).findOne({
    _id: stored.workspaceId,
  });
  if (workspace) await applyBestPlan(createWorkspaceScope({ ...scope, userId: null }, workspace));
}

async function storeSubscription(
  scope: WorkspaceScope,
  storeReference: StoreReference,
  subscription: VerifiedSubscription,
): Promise<SubscriptionState> {
  const _id = buildDocumentId(storeReference);
  const stored = await getUnscopedCollection(scope, subscriptionCollection).findOne({ _id });
  if (stored?.isReplaced) return 'ended';
  if (stored && stored.workspaceId !== scope.workspace._id) await removeFromPreviousWorkspace(scope, stored);

  const subscriptions = getCollection(scope, subscriptionCollection);
  const { plan, expiresAt, replacedSubscriptionId } = subscription;
  const state = getEffectiveState(subscription, scope.now);
  const nextCheckAt = getNextCheckTime(state, subscription, scope.now);
  await subscriptions.updateOne(
    { _id },
    { $set: { storeReference, plan, state, expiresAt, nextCheckAt } },
    { upsert: true },
  );
  if (replacedSubscriptionId && isEntitledState(state)) {
    await subscriptions.updateOne(
      { _id: buildDocumentId({ ...storeReference, subscriptionId: replacedSubscriptionId }) },
      { $set: { isReplaced: true, state: 'ended', nextCheckAt: null } },
    );
  }
  if (state === 'grace' && stored?.state !== 'grace') await notifyOwner(scope, 'plans.renewalFailed');
  await applyBestPlan(scope);
  return state;
}

/** Records what the store reported, updates the workspace's plan, and only then acknowledges the purchase. */
export async function saveSubscription(
  scope: WorkspaceScope,
  storeReference: StoreReference,
  subscription: VerifiedSubscription,
): Promise<SubscriptionState> {
  const state = await runSerialTransaction(scope, (transactionScope) =>
    storeSubscription(transactionScope, storeReference, subscription),
  );
  if (isEntitledState(state)) {
    await subscription.acknowledgePurchase?.().catch((error: unknown) => {
      scope.runtime.logger.warn({ err: error }, 'Purchase acknowledgement failed. The next check repeats it');
    });
  }
  return state;
}
