import { STORE_NAMES } from '@tuition/core/plans';
import { hasPlanFeature } from '@tuition/core/workspaces';
import { getCollection } from '../../access';
import { addId } from '../../db';
import { staffApi } from '../../http';
import { getVideoMinutesUsed } from '../live';
import { subscriptionCollection } from './store';
import { verifyPurchase } from './verifyPurchase';

export const plansRoutes = {
  get: staffApi.plans.get.handler(async ({ context }) => {
    const { planBilling, supportDesk = null } = context.runtime.services;
    const [videoMinutes, subscriptions] = await Promise.all([
      getVideoMinutesUsed(context),
      getCollection(context, subscriptionCollection).find({ state: { $ne: 'ended' } }),
    ]);
    return {
      usage: { ...context.workspace.usage, videoMinutes },
      subscriptions: subscriptions.map((subscription) => ({
        ...addId(subscription),
        store: subscription.storeReference?.store ?? null,
      })),
      stores: STORE_NAMES.filter((store) => planBilling?.[store]),
      prioritySupport: hasPlanFeature(context.workspace.plan, 'prioritySupport') ? supportDesk : null,
    };
  }),

  verifyPurchase: staffApi.plans.verifyPurchase.handler(({ context, input }) =>
    verifyPurchase(context, input.store, input.receipt),
  ),
};
