import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@tuition/core/common';
import { useApiClient } from './ApiClientContext';
import type { RouteInput, RouteName, RouteOutput } from './routes';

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

export type PageItem<Name extends RouteName> = RouteOutput<Name> extends Page<infer Item> ? Item : never;

function flattenPages({ pages }: { pages: Page<unknown>[] }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads an endpoint that answers with a page. `data` is the first page, with the `items` of all loaded pages. */
export function usePagedQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: QueryOptions = {},
) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey: [...buildQueryKey(name, input), 'pages'],
    queryFn: ({ pageParam }) =>
      client.callRoute(name, { ...(input as object), cursor: pageParam } as RouteInput<Name>) as Promise<
        Page<unknown>
      >,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  }) as UseInfiniteQueryResult<RouteOutput<Name>>;
}
