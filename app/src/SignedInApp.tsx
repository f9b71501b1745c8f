import { focusManager, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { buildQueryKey, useApiClient } from './api';
import { ApiClientContext } from './api/ApiClientContext';
import { createApiClient } from './api/createApiClient';
import { useRealtimeUpdates } from './api/useRealtimeUpdates';
import { AccountLoadingScreen } from './features/auth';
import { features } from './features/registry';
import { AppNavigator } from './navigation/AppNavigator';
import { OutboxProvider } from './offline/OutboxProvider';
import { createPersistOptions, createQueryClient } from './offline/queryCache';
import { useAdapters } from './ports/DeviceAdapters';
import { AccountContext, SessionContext, useSession, type ActiveSession } from './session';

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
      <AppNavigator features={features} initialUrl={initialUrl} />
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
  const { serverUrl, storage } = useAdapters();
  const [client] = useState(() =>
    createApiClient(serverUrl, { token: session.token, onExpired: () => void session.endSession() }),
  );
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, session.userId));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <SessionContext value={session}>
      <ApiClientContext value={client}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <OutboxProvider>
            <AccountGate initialUrl={initialUrl} />
          </OutboxProvider>
        </PersistQueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
