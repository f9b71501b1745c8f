import { PAID_PLANS, type PaidPlan } from '@tuition/core/plans';

/** A receipt of the local store is the workspace's id followed by each plan bought so far, so it needs no storage. */
export function buildLocalReceipt(workspaceId: string, plan: PaidPlan, replacedReceipt?: string): string {
  return `${replacedReceipt ?? workspaceId}/${plan}`;
}

export function parseLocalReceipt(receipt: string) {
  const [workspaceId = '', ...plans] = receipt.split('/');
  const plan = PAID_PLANS.find((candidate) => candidate === plans.at(-1));
  if (!plan) return null;
  return {
    workspaceId,
    plan,
    replacedReceipt: plans.length > 1 ? receipt.slice(0, receipt.lastIndexOf('/')) : null,
  };
}
