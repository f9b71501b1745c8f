import type { InfiniteData } from '@tanstack/react-query';

/** A list refetches its pages one after another, so only these are kept once it is closed, and persisted. */
export const MAX_KEPT_PAGE_COUNT = 4;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Returns the first `MAX_KEPT_PAGE_COUNT` pages of a paged query's `data`, and any other data as it is. */
export function trimPages(data: unknown): unknown {
  if (!isPagedData(data) || data.pages.length <= MAX_KEPT_PAGE_COUNT) return data;
  return {
    pages: data.pages.slice(0, MAX_KEPT_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_KEPT_PAGE_COUNT),
  };
}
