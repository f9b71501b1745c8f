import { useIsFocused } from '@react-navigation/native';
import {
  CancelledError,
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Page, type PageRequest } from '@tuition/core/common';
import { useEffect } from 'react';
import { useApiClient } from './ApiClientContext';
import type { RouteInput, RouteName, RouteOutput } from './routes';
import { trimPages } from './trimPages';

/** Later pages are as large as the server allows, so that a long list takes few requests. */
const SMALL_PAGE_COUNT = 3;

interface QueryOptions {
  isEnabled?: boolean;
  /** Keeps showing the previous input's result while the new one loads, as a search needs. */
  keepsPreviousData?: boolean;
}

/** A key starts with the resource name, which is what a realtime change event invalidates. */
export function buildQueryKey<Name extends RouteName>(name: Name, input: RouteInput<Name>): unknown[] {
  return [...name.split('.'), input ?? null];
}

function useSharedOptions({ isEnabled = true, keepsPreviousData = false }: QueryOptions) {
  // A covered screen stops refetching, and catches up when it is focused again.
  return {
    subscribed: useIsFocused(),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: QueryOptions = {},
) {
  const client = useApiClient();
  return useQuery({
    ...useSharedOptions(options),
    queryKey: buildQueryKey(name, input),
    queryFn: (): Promise<unknown> => client.callRoute(name, input),
  }) as UseQueryResult<RouteOutput<Name>>;
}

/** Sends, together with a screen's own requests, a read of a child that mounts only after they have answered. */
export function usePreloadQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: Pick<QueryOptions, 'isEnabled'>,
): void {
  useApiQuery(name, input, options);
}

export type PageItem<Name extends RouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never;

function flattenPages({ pages }: { pages: Page<unknown>[] }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

function buildNextPageRequest(
  { nextCursor }: Page<unknown>,
  pages: Page<unknown>[],
): Partial<PageRequest> | null {
  if (nextCursor === null) return null;
  return pages.length < SMALL_PAGE_COUNT
    ? { cursor: nextCursor }
    : { cursor: nextCursor, limit: MAX_PAGE_SIZE };
}

function useTrimPagesOnClose(queryHash: string): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      const query = queryClient.getQueryCache().get(queryHash);
      const data = trimPages(query?.state.data);
      if (data !== query?.state.data) query?.setState({ data });
    },
    [queryClient, queryHash],
  );
}

/** Reads an endpoint that answers with a page. `data` is the first page, with the `items` of all loaded pages. */
export function usePagedQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: QueryOptions = {},
) {
  const client = useApiClient();
  const queryKey = [...buildQueryKey(name, input), 'pages'];
  useTrimPagesOnClose(hashKey(queryKey));
  return useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey,
    queryFn({ pageParam, signal }) {
      // Without a check of `signal`, a cancelled refetch would go on to request every remaining page.
      if (signal.aborted) throw new CancelledError();
      const pageInput = { ...(input as object), ...pageParam } as RouteInput<Name>;
      return client.callRoute(name, pageInput) as Promise<Page<unknown>>;
    },
    initialPageParam: { cursor: '' },
    getNextPageParam: buildNextPageRequest,
    select: flattenPages,
  }) as UseInfiniteQueryResult<RouteOutput<Name>>;
}
