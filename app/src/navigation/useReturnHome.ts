import { NavigationContainerRefContext } from '@react-navigation/native';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import type { Account } from '@tuition/core/account';
import { useContext } from 'react';
import { buildQueryKey } from '../api';

/** Returns a function that opens the user's remaining home after their membership of a workspace has ended. */
export function useReturnHome(): (formerWorkspaceId: string) => void {
  // The container, because the calling screen is unmounted as soon as the membership is gone.
  const container = useContext(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  return (formerWorkspaceId) => {
    queryClient.setQueryData<Account>(
      buildQueryKey('account.get', undefined),
      (account) =>
        account && {
          ...account,
          memberships: account.memberships.filter(({ workspaceId }) => workspaceId !== formerWorkspaceId),
        },
    );
    // Queries notify their observers in a later task, and Start must not see the old memberships.
    notifyManager.schedule(() => container?.reset({ routes: [{ name: 'Start' }] }));
  };
}
