import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { buildQueryKey, useApiClient } from '../../api';
import { useAdapters } from '../../ports/DeviceAdapters';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Unlike `useApiQuery`, this also works outside a screen. */
export function useNotificationSummary() {
  const client = useApiClient();
  return useQuery({
    queryKey: buildQueryKey('notifications.getSummary', undefined),
    queryFn: () => client.callRoute('notifications.getSummary', undefined),
  });
}

/** `permission` is undefined while it loads, and where push is unavailable. It is read again on returning to the app. */
export function usePushPermission() {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const config = useNotificationSummary().data?.pushConfig;
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: config && push.isAvailable(config) ? () => push.getPermission() : skipToken,
    networkMode: 'always',
    meta: { isPersisted: false },
  });

  async function requestPermission() {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
  }
  return { config, permission, requestPermission };
}
