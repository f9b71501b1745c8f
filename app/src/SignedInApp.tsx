import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { buildQueryKey, useApiClient } from './api';
import { ApiClientContext } from './api/ApiClientContext';
import { createApiClient } from './api/createApiClient';
import { useRealtimeUpdates } from './api/useRealtimeUpdates';
import { AccountLoadingScreen } from './features/auth';
import { UnsentWorkBanner } from './features/offline';
import { features } from './features/registry';
import { AppNavigator } from './navigation/AppNavigator';
import { CachedContentLock } from './offline/CachedContentLock';
import { OutboxProvider } from './offline/OutboxProvider';
import { QueryCacheProvider } from './offline/QueryCacheProvider';
import { useAdapters } from './ports/DeviceAdapters';
import { AccountContext, SessionContext, useSession, type ActiveSession } from './session';
import { TabBannerContext } from './ui/Screen';

const TAB_BANNER = <UnsentWorkBanner />;

function AccountGate({ initialUrl }: { initialUrl: string | null }) {
  const client = useApiClient();
  const query = useQuery({
    queryKey: buildQueryKey('account.get', undefined),
    queryFn: () => client.callRoute('account.get', undefined),
  });
  useRealtimeUpdates(client.serverUrl, useSession().token);

  if (!query.data) return <AccountLoadingScreen query={query} />;
  return (
    <AccountContext value={query.data}>
      <CachedContentLock />
      <TabBannerContext value={TAB_BANNER}>
        <AppNavigator features={features} initialUrl={initialUrl} />
      </TabBannerContext>
    </AccountContext>
  );
}

/** Everything that belongs to one account. It is mounted anew for each session. */
export default function SignedInApp({
  session,
  initialUrl,
}: {
  session: ActiveSession;
  initialUrl: string | null;
}) {
  const { serverUrl } = useAdapters();
  const [client] = useState(() =>
    createApiClient(serverUrl, { token: session.token, onExpired: () => void session.endSession() }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <SessionContext value={session}>
      <ApiClientContext value={client}>
        <QueryCacheProvider>
          <OutboxProvider>
            <AccountGate initialUrl={initialUrl} />
          </OutboxProvider>
        </QueryCacheProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
