import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { refreshQueries, useApiClient, useIsOnline, type RouteName } from '../api';
import { useAdapters } from '../ports/DeviceAdapters';
import { useRequiredContext } from '../react/useRequiredContext';
import { useSession } from '../session';
import { Outbox, type OutboxItem } from './Outbox';

const RETRY_INTERVAL_MS = 20_000;
const OutboxContext = createContext<Outbox | null>(null);

export function OutboxProvider({ children }: { children: ReactNode }) {
  const { storage, fileStorage } = useAdapters();
  const { userId } = useSession();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const outbox = useMemo(
    () => new Outbox({ userId, client, storage, fileStorage, onSent: () => refreshQueries(queryClient) }),
    [userId, client, storage, fileStorage, queryClient],
  );

  useEffect(() => {
    void outbox.loadItems();
    if (!isOnline) return undefined;
    void outbox.sendWaitingItems();
    const timer = setInterval(() => void outbox.sendWaitingItems(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [outbox, isOnline]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}

/** The unsent items of one endpoint, oldest first. */
export function useOutboxItems<Name extends RouteName>(route: Name): OutboxItem<Name>[] {
  const items = useStore(useOutbox().store, (state) => state.items);
  return useMemo(
    () => items.filter((item) => item.route === route) as unknown as OutboxItem<Name>[],
    [items, route],
  );
}
