import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { refreshQueries, useApiClient } from '../../api';
import { useNotificationSummary } from './queries';

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Marks the notifications that open `path` as read while the user is looking at that screen. */
export function useMarkPathRead(path: string): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppFocused;
  const latestUnreadId = useNotificationSummary().data?.latestUnread?.id;
  const { mutate: markPathRead } = useMutation({
    mutationFn: (input: { path: string }) => client.callRoute('notifications.markPathRead', input),
    async onSuccess({ markedCount }) {
      if (markedCount > 0) await refreshQueries(queryClient, 'notifications');
    },
  });

  useEffect(() => {
    if (isVisible && latestUnreadId) markPathRead({ path });
  }, [isVisible, latestUnreadId, markPathRead, path]);
}
