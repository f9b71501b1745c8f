import { findPlanOfProduct, parseAccountToken, type StoreName } from '@tuition/core/plans';
import { createError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import type { PlanBilling } from '../../ports/PlanBilling';
import type { StaffScope } from '../../scope';
import { saveSubscription } from './saveSubscription';

// Each attempt spends the quota that the stores give the whole server.
const VERIFICATION_RATE_LIMIT: RateLimit = { name: 'purchases', maxAttempts: 60, windowSeconds: 3_600 };

async function findPurchase(billing: PlanBilling, receipt: string) {
  const subscriptionId = await billing.findSubscriptionId(receipt);
  if (!subscriptionId) return null;
  const subscription = await billing.findSubscription(subscriptionId);
  const plan = subscription && findPlanOfProduct(subscription.productId);
  return plan ? { subscriptionId, subscription: { ...subscription, plan } } : null;
}

export async function verifyPurchase(scope: StaffScope, store: StoreName, receipt: string) {
  const billing = scope.runtime.services.planBilling?.[store];
  if (!billing) throw createError('NOT_FOUND', 'plans.storeNotConfigured');
  await getRateCounter(scope, VERIFICATION_RATE_LIMIT, scope.userId).consumeAttempt();

  const purchase = await findPurchase(billing, receipt).catch((error: unknown) => {
    scope.runtime.logger.warn({ err: error, store }, 'Purchase verification failed');
    throw createError('BAD_GATEWAY', 'plans.verificationDelayed');
  });
  if (!purchase) throw createError('BAD_REQUEST', 'plans.invalidPurchase');
  const { subscriptionId, subscription } = purchase;
  if (parseAccountToken(subscription.accountToken) !== scope.workspace._id)
    throw createError('CONFLICT', 'plans.otherWorkspace');
  return {
    plan: subscription.plan,
    state: await saveSubscription(scope, { store, subscriptionId }, subscription),
  };
}
