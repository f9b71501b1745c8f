import type { MessageKey } from '@tuition/core/i18n';
import {
  buildAccountToken,
  isEntitledState,
  parseAccountToken,
  PRODUCT_IDS,
  type PaidPlan,
} from '@tuition/core/plans';
import { isTransientError, UserFacingError, type RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import type { PlanBilling, StorePurchase } from '../../ports/PlanBilling';
import { useWorkspace } from '../../session';
import { useFeedback } from '../../ui';
import { useDeliverPurchase } from './useDeliverPurchase';

function throwUserError(key: MessageKey): never {
  throw new UserFacingError({ key });
}

function describeOutcome(
  { plan, state }: RouteOutput<'plans.verifyPurchase'>,
  chosenPlan = plan,
): MessageKey {
  if (state === 'pending') return 'plans.paymentPending';
  if (!isEntitledState(state)) return 'plans.nothingToRestore';
  return plan === chosenPlan ? `plans.changed.${plan}` : 'plans.changesAtRenewal';
}

export function usePlanPurchases(billing: PlanBilling) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { showToast } = useFeedback();
  const deliverPurchase = useDeliverPurchase(billing);

  /** A store account has one subscription. Buying for a second workspace would take it from the first. */
  async function findOwnPurchase(listing: Promise<StorePurchase[]>): Promise<StorePurchase | undefined> {
    const purchases = await listing.catch(() => throwUserError('plans.storeUnavailable'));
    const ownPurchase = purchases.find(({ accountToken }) => parseAccountToken(accountToken) === workspaceId);
    if (!ownPurchase && purchases.length > 0) throwUserError('plans.otherWorkspace');
    return ownPurchase;
  }

  async function deliverAndReport(purchase: StorePurchase, chosenPlan?: PaidPlan): Promise<void> {
    try {
      showToast(t(describeOutcome(await deliverPurchase(workspaceId, purchase), chosenPlan)));
    } catch (error) {
      if (isTransientError(error)) throwUserError('plans.verificationDelayed');
      throw error;
    }
  }

  async function buyPlan(plan: PaidPlan): Promise<void> {
    const productId = PRODUCT_IDS[plan];
    const runningPurchase = await findOwnPurchase(billing.listPurchases());
    // It is already paid for, but the server has not heard of it.
    if (runningPurchase?.productId === productId) return deliverAndReport(runningPurchase);

    const outcome = await billing
      .buySubscription({
        productId,
        accountToken: buildAccountToken(workspaceId),
        replacedPurchase: runningPurchase,
      })
      .catch(() => throwUserError('plans.purchaseFailed'));
    if (outcome === 'deferred') showToast(t('plans.paymentPending'));
    else if (outcome !== 'cancelled') await deliverAndReport(outcome, plan);
  }

  async function restorePlan(): Promise<void> {
    const purchase = await findOwnPurchase(billing.restorePurchases());
    if (purchase) await deliverAndReport(purchase);
    else showToast(t('plans.nothingToRestore'));
  }

  return { buyPlan, restorePlan };
}
