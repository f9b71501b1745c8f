import { focusManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { refreshQueries, useApiClient, type RouteName } from '../api';
import { useAdapters } from '../ports/DeviceAdapters';
import { useRequiredContext } from '../react/useRequiredContext';
import { useAccountStorage } from './accountStorage';
import { Outbox, type OutboxItem } from './Outbox';
import { useRepeatWhileOnline } from './useRepeatWhileOnline';

const OutboxContext = createContext<Outbox | null>(null);

export function OutboxProvider({ children }: { children: ReactNode }) {
  const { sessionStore } = useAdapters();
  const accountStorage = useAccountStorage();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const outbox = useMemo(
    () => new Outbox({ ...accountStorage, client, sessionStore, onSent: () => refreshQueries(queryClient) }),
    [accountStorage, client, sessionStore, queryClient],
  );

  useEffect(() => {
    void outbox.loadItems();
    // Another tab may have changed the queue while this one was hidden.
    return focusManager.subscribe(() => void outbox.loadItems());
  }, [outbox]);
  useRepeatWhileOnline(useCallback(() => outbox.sendWaitingItems(), [outbox]));

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}

/** Every unsent item, oldest first. */
export function useAllOutboxItems(): OutboxItem[] {
  return useStore(useOutbox().store, (state) => state.items);
}

/** The unsent items of one endpoint, oldest first. */
export function useOutboxItems<Name extends RouteName>(route: Name): OutboxItem<Name>[] {
  const items = useAllOutboxItems();
  return useMemo(
    () => items.filter((item) => item.route === route) as unknown as OutboxItem<Name>[],
    [items, route],
  );
}
