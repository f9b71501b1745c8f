import type { PaidPlan, StoreName, SubscriptionState } from '@tuition/core/plans';
import { defineTenantCollection, type TenantDocument } from '../../db';

/**
 * One source of a paid plan, as last confirmed. For a purchase, `_id` is a hash of `storeReference`, so one
 * purchase is stored for one workspace. For the operator's grant it is the workspace's id.
 */
export interface SubscriptionDocument extends TenantDocument {
  /** Null for the operator's grant. */
  storeReference: StoreReference | null;
  plan: PaidPlan;
  state: SubscriptionState;
  expiresAt: Date | null;
  /** Set once a paid successor exists. The store may report both as active for a while. */
  isReplaced?: boolean;
  /** Null when nothing more can change. */
  nextCheckAt: Date | null;
}

export interface StoreReference {
  store: StoreName;
  subscriptionId: string;
}

export const subscriptionCollection = defineTenantCollection<SubscriptionDocument>('planSubscriptions', {
  indexes: [{ key: { state: 1 } }],
  crossWorkspaceIndexes: [{ key: { nextCheckAt: 1 } }],
});
