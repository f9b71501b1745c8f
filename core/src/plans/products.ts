import type { Plan } from '../workspaces';

export const PAID_PLANS = ['growth', 'enterprise'] as const satisfies Plan[];
export type PaidPlan = (typeof PAID_PLANS)[number];

/** The ids of the monthly subscriptions, in both stores. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  growth: 'tuition_growth_monthly',
  enterprise: 'tuition_enterprise_monthly',
};

export function findPlanOfProduct(productId: string): PaidPlan | null {
  return PAID_PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}

/** Encodes a workspace id as the version 8 UUID that a store keeps with a purchase. Apple accepts only a UUID. */
export function buildAccountToken(workspaceId: string): string {
  return workspaceId.replace(/^(.{8})(.{4})(.{3})(.{3})(.{6})$/, '$1-$2-8$3-8$4-$5').padEnd(36, '0');
}

/** Returns the workspace id in `accountToken`, or null when `buildAccountToken` did not make it. */
export function parseAccountToken(accountToken: string | null | undefined): string | null {
  const match = /^([\da-f]{8})-([\da-f]{4})-8([\da-f]{3})-8([\da-f]{3})-([\da-f]{6})0{6}$/.exec(
    accountToken?.toLowerCase() ?? '',
  );
  return match ? match.slice(1).join('') : null;
}
