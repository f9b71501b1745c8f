import { buildAccountToken, findPlanOfProduct, parseAccountToken, PRODUCT_IDS } from '@tuition/core/plans';
import type { KeyValueStore } from '../../app/src/ports/KeyValueStore';
import type { PlanBilling, StorePurchase } from '../../app/src/ports/PlanBilling';
import { buildLocalReceipt, parseLocalReceipt } from '../standIns/localReceipt';

const RECEIPT_KEY = 'localStore.receipt';
const FINISHED_RECEIPT_KEY = 'localStore.finishedReceipt';

/** A store that charges nothing. Like a real one, it remembers its purchase whoever is signed in to the app. */
export function createLocalPlanBilling(
  storage: KeyValueStore,
  showAlert: (message: string) => void,
): PlanBilling {
  async function toStorePurchase(receipt: string): Promise<StorePurchase> {
    const purchase = parseLocalReceipt(receipt);
    if (!purchase) throw new Error(`Receipt "${receipt}" names no plan`);
    return {
      receipt,
      productId: PRODUCT_IDS[purchase.plan],
      accountToken: buildAccountToken(purchase.workspaceId),
      isFinished: (await storage.getItem(FINISHED_RECEIPT_KEY)) === receipt,
      finishPurchase: () => storage.setItem(FINISHED_RECEIPT_KEY, receipt),
    };
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    const receipt = await storage.getItem(RECEIPT_KEY);
    return receipt ? [await toStorePurchase(receipt)] : [];
  }

  return {
    store: 'play',
    getPrices: async () => ({ [PRODUCT_IDS.growth]: '₹499', [PRODUCT_IDS.enterprise]: '₹1,999' }),
    async buySubscription({ productId, accountToken, replacedPurchase }) {
      const plan = findPlanOfProduct(productId);
      const workspaceId = parseAccountToken(accountToken);
      if (!plan || !workspaceId)
        throw new Error(`Invalid productId "${productId}" or accountToken "${accountToken}"`);
      const receipt = buildLocalReceipt(workspaceId, plan, replacedPurchase?.receipt);
      await storage.setItem(RECEIPT_KEY, receipt);
      return toStorePurchase(receipt);
    },
    listPurchases,
    restorePurchases: listPurchases,
    openSubscriptionSettings: async () =>
      showAlert('On a phone this opens the store’s subscription settings.'),
  };
}
