import { findPlanOfProduct, parseAccountToken } from '@tuition/core/plans';
import { getCollection } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { applyBestPlan } from './applyBestPlan';
import { RETRY_INTERVAL_MS, saveSubscription } from './saveSubscription';
import { subscriptionCollection, type StoreReference, type SubscriptionDocument } from './store';

function endSubscription(
  workspaceScope: WorkspaceScope,
  { _id, nextCheckAt }: SubscriptionDocument,
): Promise<void> {
  return runSerialTransaction(workspaceScope, async (scope) => {
    // A changed `nextCheckAt` means that the subscription was renewed since the job read it.
    await getCollection(scope, subscriptionCollection).updateOne(
      { _id, nextCheckAt },
      { $set: { state: 'ended', nextCheckAt: null } },
    );
    await applyBestPlan(scope);
  });
}

async function checkWithStore(
  scope: WorkspaceScope,
  stored: SubscriptionDocument,
  reference: StoreReference,
): Promise<void> {
  const billing = scope.runtime.services.planBilling?.[reference.store];
  if (!billing) throw new Error(`Store "${reference.store}" has no settings`);
  const subscription = await billing.findSubscription(reference.subscriptionId);
  // A store forgets only long-expired purchases, so before expiry this points to wrong settings.
  if (!subscription && stored.expiresAt && stored.expiresAt > scope.now)
    throw new Error(`Store "${reference.store}" does not know subscription ${stored._id}`);

  const plan = subscription && findPlanOfProduct(subscription.productId);
  if (plan && parseAccountToken(subscription.accountToken) === scope.workspace._id)
    await saveSubscription(scope, reference, { ...subscription, plan });
  else await endSubscription(scope, stored);
}

async function checkDueSubscriptions(scope: WorkspaceScope): Promise<void> {
  const subscriptions = getCollection(scope, subscriptionCollection);
  for (const stored of await subscriptions.find({ nextCheckAt: { $lte: scope.now } })) {
    try {
      // The operator's grant is due only when it expires.
      await (stored.storeReference
        ? checkWithStore(scope, stored, stored.storeReference)
        : endSubscription(scope, stored));
    } catch (error) {
      scope.runtime.logger.warn({ err: error, workspaceId: stored.workspaceId }, 'Subscription check failed');
      const nextCheckAt = new Date(scope.now.getTime() + RETRY_INTERVAL_MS);
      await subscriptions.updateOne(
        { _id: stored._id, nextCheckAt: stored.nextCheckAt },
        { $set: { nextCheckAt } },
      );
    }
  }
}

/** Applies renewals, grace periods, refunds and expiries. Each subscription is due at least once a day. */
export const checkSubscriptionsJob: Job = {
  name: 'check-subscriptions',
  intervalSeconds: 600,
  async run(scope) {
    const due = await getUnscopedCollection(scope, subscriptionCollection).find(
      { nextCheckAt: { $lte: scope.now } },
      { fields: ['workspaceId'] },
    );
    await runInEachWorkspace(
      scope.runtime,
      due.map((subscription) => subscription.workspaceId),
      checkDueSubscriptions,
    );
  },
};
