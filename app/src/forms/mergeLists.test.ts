import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeLists } from './mergeLists';

const ITEMS = ['a', 'b', 'c', 'd', 'e'];
const listArbitrary = fc.shuffledSubarray(ITEMS);
const versionsArbitrary = fc.record({ base: listArbitrary, edited: listArbitrary, stored: listArbitrary });

test('the result has, once each, the items that one side added or both sides kept', () => {
  fc.assert(
    fc.property(versionsArbitrary, ({ base, edited, stored }) => {
      const expectedItems = ITEMS.filter((item) =>
        base.includes(item)
          ? edited.includes(item) && stored.includes(item)
          : edited.includes(item) || stored.includes(item),
      );
      expect(mergeLists({ base, edited, stored }).toSorted()).toEqual(expectedItems);
    }),
  );
});

test('the edited order stays, and items added elsewhere come last', () => {
  const versions = { base: ['a', 'b'], edited: ['b', 'a'], stored: ['c', 'a', 'b'] };
  expect(mergeLists(versions)).toEqual(['b', 'a', 'c']);
});

test('items are compared by value', () => {
  expect(mergeLists({ base: [{ id: 1 }], edited: [], stored: [{ id: 1 }] })).toEqual([]);
});
