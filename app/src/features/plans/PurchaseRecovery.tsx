import { parseAccountToken } from '@tuition/core/plans';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../api';
import { useAdapters } from '../../ports/DeviceAdapters';
import type { PlanBilling } from '../../ports/PlanBilling';
import { useAccount } from '../../session';
import { useDeliverPurchase } from './useDeliverPurchase';

function UnfinishedPurchaseWatcher({
  billing,
  workspaceIds,
}: {
  billing: PlanBilling;
  workspaceIds: string[];
}) {
  const deliverPurchase = useDeliverPurchase(billing);

  async function deliverUnfinishedPurchases() {
    for (const purchase of await billing.listPurchases()) {
      const workspaceId = workspaceIds.find((id) => id === parseAccountToken(purchase.accountToken));
      if (workspaceId && !purchase.isFinished) await deliverPurchase(workspaceId, purchase).catch(noop);
    }
  }

  // A failure needs no message: the purchase stays unfinished, and the next attempt finds it again.
  const attemptDelivery = useEffectEvent(() => void deliverUnfinishedPurchases().catch(noop));

  useEffect(() => {
    attemptDelivery();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') attemptDelivery();
    });
    return () => subscription.remove();
  }, []);
  return null;
}

/** Delivers a purchase that was paid for while the app was closed, killed or offline. */
export function PurchaseRecovery() {
  const { planBilling } = useAdapters();
  const isOnline = useIsOnline();
  const ownedWorkspaceIds = useAccount()
    .memberships.filter(({ role }) => role === 'owner')
    .map(({ workspaceId }) => workspaceId);
  if (!planBilling || !isOnline || ownedWorkspaceIds.length === 0) return null;
  return <UnfinishedPurchaseWatcher billing={planBilling} workspaceIds={ownedWorkspaceIds} />;
}
