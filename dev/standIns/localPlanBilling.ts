import { buildAccountToken, PRODUCT_IDS } from '@tuition/core/plans';
import { addMonths } from 'date-fns/addMonths';
import type { Clock } from '../../server/src/ports/Clock';
import type { PlanBilling } from '../../server/src/ports/PlanBilling';
import { parseLocalReceipt } from './localReceipt';

/** A store that grants whichever plan a receipt names, and renews it for ever. */
export function createLocalPlanBilling(clock: Clock): PlanBilling {
  return {
    findSubscriptionId: async (receipt) => receipt,
    async findSubscription(subscriptionId) {
      const purchase = parseLocalReceipt(subscriptionId);
      if (!purchase) return null;
      return {
        productId: PRODUCT_IDS[purchase.plan],
        accountToken: buildAccountToken(purchase.workspaceId),
        state: 'active',
        expiresAt: addMonths(clock.now(), 1),
        replacedSubscriptionId: purchase.replacedReceipt,
      };
    },
  };
}
