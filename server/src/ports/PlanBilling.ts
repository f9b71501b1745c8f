import type { SubscriptionState } from '@tuition/core/plans';

export interface StoreSubscription {
  productId: string;
  /** The value that the app attached to the purchase. It names the workspace. */
  accountToken: string | null;
  state: SubscriptionState;
  /** The end of the paid period, or of the grace period. */
  expiresAt: Date | null;
  /** The subscription that this one upgrades or downgrades. */
  replacedSubscriptionId: string | null;
  /** Set while the store waits to hear that the purchase was delivered. It refunds the purchase otherwise. */
  acknowledgePurchase?: () => Promise<void>;
}

/** One app store. Each method rejects when the store cannot be reached or cannot answer. */
export interface PlanBilling {
  /** Returns the id that stays the same across renewals, or null when `receipt` is not this store's. */
  findSubscriptionId(receipt: string): Promise<string | null>;
  /** Returns the current state, or null when the store does not know `subscriptionId`. */
  findSubscription(subscriptionId: string): Promise<StoreSubscription | null>;
}
