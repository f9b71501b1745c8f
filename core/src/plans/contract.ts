import * as z from 'zod';
import { defineRoute, instantSchema, WORKSPACE_PATH, workspaceParamsSchema } from '../common';
import { planSchema } from '../workspaces';

const storeNameSchema = z.enum(['play', 'appStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

/**
 * - `active`: paid, and renews. `cancelled`: paid, and does not renew. `grace`: the store is retrying a renewal.
 * - `pending`: the first payment has not arrived. `suspended`: on hold or paused. `ended`: expired or refunded.
 */
const subscriptionStateSchema = z.enum(['active', 'cancelled', 'grace', 'pending', 'suspended', 'ended']);
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export function isEntitledState(state: SubscriptionState): boolean {
  return state === 'active' || state === 'cancelled' || state === 'grace';
}

const subscriptionSchema = z.object({
  id: z.string(),
  /** Null for a plan that the server's operator has set. */
  store: storeNameSchema.nullable(),
  plan: planSchema,
  state: subscriptionStateSchema,
  expiresAt: instantSchema.nullable(),
});

const planOverviewSchema = z.object({
  usage: z.object({
    batches: z.number(),
    students: z.number(),
    storageBytes: z.number(),
    videoMinutes: z.number(),
    teamMembers: z.number(),
  }),
  /** Those that have not ended. */
  subscriptions: z.array(subscriptionSchema),
  /** The stores whose purchases this server can verify. */
  stores: z.array(storeNameSchema),
  /** Null below Enterprise, and on a server with no support contact. */
  prioritySupport: z.object({ email: z.string(), phone: z.string().nullable() }).nullable(),
});
export type PlanOverview = z.output<typeof planOverviewSchema>;
export type LimitName = keyof PlanOverview['usage'];

export const LIMIT_NAMES = planOverviewSchema.shape.usage.keyof().options;
export const STORE_NAMES = storeNameSchema.options;

export const plansContract = {
  get: defineRoute('GET', `${WORKSPACE_PATH}/plan`, { access: { staff: 'workspace.manage' } })
    .input(workspaceParamsSchema)
    .output(planOverviewSchema),
  /** `receipt` is Play's purchase token or the App Store's signed transaction. */
  verifyPurchase: defineRoute('POST', `${WORKSPACE_PATH}/plan/purchases`, {
    access: { staff: 'workspace.manage' },
    write: 'idempotent',
    timeoutMs: 30_000,
  })
    .input(workspaceParamsSchema.extend({ store: storeNameSchema, receipt: z.string().min(1).max(20_000) }))
    .output(z.object({ plan: planSchema, state: subscriptionStateSchema })),
};
