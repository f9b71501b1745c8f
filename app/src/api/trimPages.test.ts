import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MAX_KEPT_PAGE_COUNT, trimPages } from './trimPages';

function buildPagedData(pageCount) {
  return { pages: range(pageCount).map((index) => ({ items: [index] })), pageParams: range(pageCount) };
}

test('a long list keeps its first pages', () => {
  expect(trimPages(buildPagedData(30))).toEqual(buildPagedData(MAX_KEPT_PAGE_COUNT));
});

test.each([[buildPagedData(MAX_KEPT_PAGE_COUNT)], [{ pages: range(30) }], [null]])(
  'a short list or other data is returned as it is (%#)',
  (data) => {
    expect(trimPages(data)).toBe(data);
  },
);
