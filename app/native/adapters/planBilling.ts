import { uniqBy } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import {
  deepLinkToSubscriptionsIOS,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'react-native-iap';
import type { PlanBilling, PurchaseRequest, StorePurchase } from '../../src/ports/PlanBilling';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const isIos = Platform.OS === 'ios';

/** Connecting again is harmless, and Play drops the connection whenever it updates itself. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('The store refused the billing connection');
}

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  await connectToStore();
  return ((await fetchProducts({ skus, type: 'subs' })) ?? []).filter((product) => product.type === 'subs');
}

/** Play lists trials and discounts beside the base plan, which is the offer with a single pricing phase. */
function findBaseOffer(product: ProductSubscription | undefined) {
  if (product?.platform !== 'android') return undefined;
  return product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function getAccountToken(purchase: Purchase): string | null {
  if ('appAccountToken' in purchase && purchase.appAccountToken) return purchase.appAccountToken;
  return ('obfuscatedAccountIdAndroid' in purchase && purchase.obfuscatedAccountIdAndroid) || null;
}

function toStorePurchase(purchase: Purchase, isFinished: boolean): StorePurchase {
  return {
    receipt: purchase.purchaseToken ?? '',
    productId: purchase.productId,
    accountToken: getAccountToken(purchase),
    isFinished,
    finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

async function listPurchases(): Promise<StorePurchase[]> {
  await connectToStore();
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
  if (!isIos) {
    return purchases.map((purchase) =>
      toStorePurchase(
        purchase,
        'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true,
      ),
    );
  }
  const unfinished: Purchase[] = await getPendingTransactionsIOS();
  return uniqBy([...unfinished, ...purchases], ({ id }) => id).map((purchase) =>
    toStorePurchase(purchase, !unfinished.includes(purchase)),
  );
}

async function buildStoreRequest({
  productId,
  accountToken,
  replacedPurchase,
}: PurchaseRequest): Promise<RequestSubscriptionPropsByPlatforms> {
  const [product] = await fetchSubscriptions([productId]);
  const offerToken = findBaseOffer(product)?.offerTokenAndroid;
  return {
    // Both products are in one subscription group, so the App Store replaces the running one by itself.
    apple: { sku: productId, appAccountToken: accountToken },
    google: {
      skus: [productId],
      obfuscatedAccountId: accountToken,
      ...(offerToken && { subscriptionOffers: [{ sku: productId, offerToken }] }),
      ...(replacedPurchase && {
        purchaseToken: replacedPurchase.receipt,
        subscriptionProductReplacementParams: {
          oldProductId: replacedPurchase.productId,
          replacementMode: 'with-time-proration',
        },
      }),
    },
  };
}

export const planBilling: PlanBilling = {
  store: isIos ? 'appStore' : 'play',
  listPurchases,

  async getPrices(productIds) {
    const products = await fetchSubscriptions(productIds);
    return Object.fromEntries(
      products.map((product) => [product.id, (findBaseOffer(product) ?? product).displayPrice]),
    );
  },

  async buySubscription(purchaseRequest) {
    const request = await buildStoreRequest(purchaseRequest);
    const listeners: EventSubscription[] = [];
    try {
      // The outcome arrives as an event. `requestPurchase` rejects only when it cannot start.
      const purchase = await new Promise<Purchase>((resolve, reject) => {
        // A downgrade on iOS answers with the running transaction, which the library would drop as a duplicate.
        listeners.push(
          purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
          purchaseErrorListener(reject),
        );
        requestPurchase({ type: 'subs', request }).catch(reject);
      });
      return toStorePurchase(purchase, false);
    } catch (error) {
      const { code } = error as { code?: ErrorCode };
      if (code === ErrorCode.UserCancelled) return 'cancelled';
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'deferred';
      throw error;
    } finally {
      for (const listener of listeners) listener.remove();
    }
  },

  async restorePurchases() {
    await connectToStore();
    await restorePurchases();
    return listPurchases();
  },

  async openSubscriptionSettings() {
    await (isIos ? deepLinkToSubscriptionsIOS() : Linking.openURL(PLAY_SUBSCRIPTIONS_URL));
  },
};
