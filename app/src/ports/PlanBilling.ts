import type { StoreName } from '@tuition/core/plans';

export interface StorePurchase {
  /** What the server verifies: Play's purchase token or the App Store's signed transaction. */
  receipt: string;
  productId: string;
  accountToken: string | null;
  /** False until `finishPurchase` has run, also across restarts of the app. */
  isFinished: boolean;
  /** Tells the store that the purchase was delivered. Call it only after the server has verified the receipt. */
  finishPurchase(): Promise<void>;
}

export interface PurchaseRequest {
  productId: string;
  accountToken: string;
  /** The running subscription that this purchase upgrades or downgrades. */
  replacedPurchase?: StorePurchase;
}

/** The device's app store. Each method rejects when the store cannot be reached. */
export interface PlanBilling {
  store: StoreName;
  /** Returns the store's formatted monthly price of each product that it sells, keyed by product id. */
  getPrices(productIds: string[]): Promise<Partial<Record<string, string>>>;
  /** Resolves to `deferred` when the purchase awaits someone's approval. */
  buySubscription(request: PurchaseRequest): Promise<StorePurchase | 'cancelled' | 'deferred'>;
  /** Lists the store account's running and unfinished purchases, without a prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** As `listPurchases`, after syncing with the store, which may ask the user to sign in. */
  restorePurchases(): Promise<StorePurchase[]>;
  openSubscriptionSettings(): Promise<void>;
}
