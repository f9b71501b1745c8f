import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { refreshQueries, useApiClient } from '../../api';
import type { PlanBilling, StorePurchase } from '../../ports/PlanBilling';

/** Returns a function that has the server verify and grant a purchase, and then finishes it with the store. */
export function useDeliverPurchase({ store }: PlanBilling) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useCallback(
    async (workspaceId: string, purchase: StorePurchase) => {
      const result = await client.callRoute('plans.verifyPurchase', {
        workspaceId,
        store,
        receipt: purchase.receipt,
      });
      void refreshQueries(queryClient);
      // The plan is granted either way. A purchase that stays unfinished is delivered again on the next start.
      if (result.state !== 'pending' && !purchase.isFinished) await purchase.finishPurchase().catch(noop);
      return result;
    },
    [client, queryClient, store],
  );
}
